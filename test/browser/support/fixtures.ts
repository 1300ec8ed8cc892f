import { createClient } from '@hair/client';
import { test as base, expect } from '@playwright/test';
import { startTestApi } from '../../support/api';
import { memoryPorts } from '../../support/memoryPorts';
import { sample } from '../../support/samples';
import { WEB_ROOT } from './build';

export { expect };

export const test = base.extend({
  api: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const api = await startTestApi({ webRoot: WEB_ROOT });
      await use(api);
      await api.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ api }, use) => use(api.url),

  /** Fails the test on a console error or a request to another origin. */
  watch: async ({ api }, use) => {
    const faults = [];
    let requestsMayFail = false;
    await use({
      /** For a test that goes offline or is refused on purpose: Chromium itself logs each such request. */
      expectFailedRequests: () => (requestsMayFail = true),
      context(context) {
        context.on('weberror', (error) => faults.push(error.error().stack));
        context.on('console', (message) => {
          const expected =
            requestsMayFail && /^(Failed to load resource|WebSocket connection to)/.test(message.text());
          if (message.type() === 'error' && !expected)
            faults.push(`${message.text()} ${message.location().url}`);
        });
        context.on('request', (request) => {
          const { protocol, origin } = new URL(request.url());
          if (protocol.startsWith('http') && origin !== api.url) faults.push(`Request to ${origin}`);
        });
        return context;
      },
    });
    // A worker's tests share one server, so its clock and catalogue are put back.
    api.clock.set(Date.now());
    await api.context.pool.query(`
      delete from catalog_products where source <> 'open_beauty_facts';
      delete from ingredients`);
    expect(faults).toEqual([]);
  },

  context: ({ context, watch }, use) => use(watch.context(context)),

  /** Opens a page in a browser profile of its own. */
  newDevice: async ({ browser, watch }, use) => {
    const contexts = [];
    await use(async () => {
      const context = watch.context(await browser.newContext());
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Makes a member past onboarding, with `records` (from `sample`) already on the server. */
  newMember: ({ api }, use) =>
    use(async ({ profile = {}, records = [], ...account } = {}) => {
      const member = await api.signUp(account);
      const client = await createClient(memoryPorts({ serverUrl: api.url, fetch }));
      await client.signIn({ email: member.email, password: member.password });
      const opened = client.account.get();
      await Promise.all(
        [sample('profile', profile), ...records].map(({ kind, id, data }) =>
          opened.records.put(kind, id, data),
        ),
      );
      expect(await opened.sync.now()).toMatchObject({ waiting: 0, refused: [] });
      client.close();
      return member;
    }),
});

/** Text on the screen that she can see. Screens lower in the stack stay in the page, hidden. */
export const seen = (page, text, options?) => page.getByText(text, options).filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Signs in through the real screen, and waits for Home. */
export async function signIn(page, { email, password }) {
  await page.goto('/sign-in');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}
