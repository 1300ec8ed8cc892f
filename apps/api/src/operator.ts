import { Command } from 'commander';
import { createContext } from './context';
import { migrate } from './database';
import { exitWith } from './lifecycle';
import type { WithContext } from './module';
import { modules } from './modules';
import { productionDependencies } from './production';

const withContext: WithContext = async (action) => {
  const dependencies = await productionDependencies({ statementTimeout: 0 });
  try {
    // A restored backup, or a database that no server has used yet, may be behind this code.
    for (const name of await migrate(dependencies.settings.databaseUrl)) console.log(`Applied ${name}.`);
    await action(createContext(dependencies, console));
  } finally {
    await dependencies.database.close();
  }
};

const program = new Command('operator').description('Looks after a Natural Hair Care Tracker server.');

program
  .command('migrate')
  .description('bring the database up to date, as the server and every other command do first')
  .action(async () => {
    await withContext(() => Promise.resolve());
    console.log('The database is up to date.');
  });
for (const module of modules) module.commands?.(program, withContext);

await program.parseAsync().catch(exitWith);
