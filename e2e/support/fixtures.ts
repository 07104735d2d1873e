import { test as base, expect } from '@playwright/test';
import { controlNetwork } from './network';
import { createPhone } from './phone';
import { startServerProcess } from './serverProcess';

/** Chromium itself logs these for a request that fails or is refused. */
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend({
  /** One server process and one preview server per Playwright worker. */
  servers: [
    async ({}, use) => {
      const server = startServerProcess();
      const serverUrl = await server.run('reset', process.env.E2E_TEMPLATE_URL);
      const { preview } = await import('vite');
      const proxy = {
        '/api': { target: serverUrl, ws: true, rewrite: path => path.slice('/api'.length) },
      };
      const previewServer = await preview({
        configFile: false,
        logLevel: 'silent',
        build: { outDir: 'build/preview' },
        preview: { host: '127.0.0.1', port: 0, proxy },
      });
      await use({ ...server, serverUrl, appUrl: `${previewServer.resolvedUrls.local[0]}app.html` });
      await previewServer.close();
      await server.run('dispose');
      server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** The server, on a fresh copy of the sample ministry. */
  server: async ({ servers }, use) => {
    await use(servers);
    await servers.run('reset', process.env.E2E_TEMPLATE_URL);
  },

  /** `openPhone('member')` opens the app on a new phone and signs in. Console errors fail the test. */
  openPhone: async ({ browser, server }, use) => {
    const contexts = [];
    const consoleErrors = [];
    await use(
      async (
        login = undefined,
        { language = 'en', displayName = undefined, ...contextOptions } = {},
      ) => {
        const context = await browser.newContext({ locale: language, ...contextOptions });
        contexts.push(context);
        const setNetwork = await controlNetwork(context);
        const page = await context.newPage();
        page.on('pageerror', error => consoleErrors.push(error.stack));
        page.on(
          'console',
          message =>
            message.type() === 'error' &&
            !NETWORK_LOG.test(message.text()) &&
            consoleErrors.push(message.text()),
        );
        await page.goto(server.appUrl);
        const phone = { ...createPhone(page, server, language), setNetwork };
        if (login) await phone.signIn(login, displayName);
        return phone;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors).toEqual([]);
  },

  /** `connectApi('admin')` returns `call(method, path, body)`, with paths under that user's organisation. */
  connectApi: async ({ server }, use) => {
    await use(async login => {
      const token = await server.run('createSession', `${login}@example.la`);
      async function call(method, path, body = undefined) {
        const isFile = body instanceof Uint8Array;
        const contentType = body && {
          'content-type': isFile ? 'application/octet-stream' : 'application/json',
        };
        const response = await fetch(`${server.serverUrl}${path}`, {
          method,
          headers: { authorization: `Bearer ${token}`, ...contentType },
          body: isFile ? body : JSON.stringify(body),
        });
        if (!response.ok)
          throw new Error(`${method} ${path} answered ${response.status} ${await response.text()}`);
        return response.json();
      }
      const { user, memberships } = await call('GET', '/me');
      return {
        token,
        userId: user.id,
        orgId: memberships[0].orgId,
        call: (method, path, body) => call(method, `/orgs/${memberships[0].orgId}${path}`, body),
      };
    });
  },
});

export { expect };
