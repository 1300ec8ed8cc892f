import type { Context } from '@hair/api';
import { Command } from 'commander';

/** Runs an operator's command against a test server, without the cost of a process. */
export async function runOperator({ context }: { context: Context }, ...args: string[]): Promise<void> {
  const program = new Command().exitOverride();
  for (const module of context.modules) module.commands?.(program, (action) => action(context));
  await program.parseAsync(args, { from: 'user' });
}
