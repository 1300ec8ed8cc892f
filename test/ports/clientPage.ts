import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Client } from '@hair/client';
import { chromium } from '@playwright/test';
import { build } from 'vite';
import { chromiumPath } from '../../tools/chromium';
import { startTestApi } from '../support/api';

declare global {
  interface Window {
    startClient(): Promise<Client>;
    client: Client;
  }
}

/** Chromium, and a server whose only page is the client on the browser's real ports. */
export async function startClientPage() {
  const webRoot = await mkdtemp(path.join(tmpdir(), 'hair-client-'));
  const root = path.join(import.meta.dirname, 'page');
  await build({ configFile: false, root, logLevel: 'error', build: { outDir: webRoot } });
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const api = await startTestApi({ webRoot });
  return {
    api,
    browser,
    close: async () => {
      await browser.close();
      await api.close();
      await rm(webRoot, { recursive: true });
    },
  };
}
