import { readdirSync, readFileSync } from 'node:fs';

const FEATURES = new URL('../../../apps/mobile/src/features/', import.meta.url);

/** Every screen that a feature declares. The tables are read as text, since Node cannot load React Native. */
export const screens = readdirSync(FEATURES).flatMap((feature) => {
  const table = readFileSync(new URL(`${feature}/index.ts`, FEATURES), 'utf8');
  return table.match(/\{[^{}]*path: '[^{}]*\}/g).map((entry) => {
    const words = [...entry.matchAll(/(path|title|stage): '([^']+)'/g)].map(([, key, value]) => [key, value]);
    return { feature, stage: 'member', ...Object.fromEntries(words) };
  });
});
