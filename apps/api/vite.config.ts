import { defineConfig } from 'vite';

// Our own TypeScript is bundled, so that plain Node runs it. Packages stay in node_modules.
export default defineConfig({
  root: import.meta.dirname,
  ssr: { noExternal: ['@hair/core'] },
  build: {
    ssr: true,
    target: 'node20',
    rolldownOptions: { input: { main: 'src/main.ts', operator: 'src/operator.ts' } },
  },
});
