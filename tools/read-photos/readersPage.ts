import { chromium, type Page } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview, type InlineConfig } from 'vite';
import { chromiumPath } from '../chromium';

const HEADERS = {
  // No photo can leave the page, and no reader can reach for a CDN.
  'Content-Security-Policy': "default-src 'self' blob:; script-src 'self' 'wasm-unsafe-eval'",
  // As the API serves the app. An isolated page may read labels on several threads.
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
};

/** Builds a page around the web app's own readers and opens it in Chromium for as long as `use` runs. */
export async function withReadersPage(use: (page: Page) => Promise<void>): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const outDir = await mkdtemp(path.join(tmpdir(), 'read-photos-'));
  const config: InlineConfig = {
    configFile: false,
    root: path.join(import.meta.dirname, 'page'),
    logLevel: 'error',
    worker: { format: 'es' },
    build: { outDir, reportCompressedSize: false },
    preview: { host: '127.0.0.1', port: 0, headers: HEADERS },
  };
  let server;
  try {
    await build(config);
    server = await preview(config);
    const page = await browser.newPage({ baseURL: server.resolvedUrls?.local[0] });
    await page.goto('/');
    await use(page);
  } finally {
    await browser.close();
    await server?.close();
    await rm(outDir, { recursive: true });
  }
}
