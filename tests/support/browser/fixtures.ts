import { expect, test as baseTest } from '@playwright/test';

import { ConsoleErrorLog } from './console-errors';
import { assertAccessibility, saveScreenshots } from './screen-capture';
import { installTapClock } from './tap-clock';
import { TestServer } from './test-server';

const API_URL_STORAGE_KEY = 'housewarm.dev.apiUrl';
const SESSION_STORAGE_KEY = 'housewarm.dev.session';
const HOT_RELOAD_PATHS = ['/hot', '/message'];
const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Try again.';

/** The storage is written once, so a sign-out persists across reloads. */
function createStorageState(appUrl, apiUrl, user) {
  const localStorage = [{ name: API_URL_STORAGE_KEY, value: apiUrl }];
  if (user) {
    const { token, userId } = user;
    localStorage.push({ name: SESSION_STORAGE_KEY, value: JSON.stringify({ token, userId }) });
  }
  return { cookies: [], origins: [{ origin: new URL(appUrl).origin, localStorage }] };
}

function matchApiPath(server, apiPath) {
  return (url) => url.origin === server.url && url.pathname === apiPath;
}

export const test = baseTest.extend({
  hasSampleData: [false, { option: true }],
  shouldSaveScreenshots: [false, { option: true }],

  server: async ({ hasSampleData }, provideFixture) => {
    const server = await TestServer.start({ hasSampleData });
    await provideFixture(server);
    await server.stop();
  },

  consoleErrors: [
    async ({ server }, provideFixture) => {
      const consoleErrors = new ConsoleErrorLog(server.url);
      await provideFixture(consoleErrors);
      expect(consoleErrors.listUnexpectedMessages(), 'console and page errors').toEqual([]);
    },
    { auto: true },
  ],

  /** Returns a page in a new browser context. A null appPath leaves the page blank. */
  openApp: async ({ browser, server, consoleErrors }, provideFixture) => {
    const appUrl = process.env.HOUSEWARM_TEST_APP_URL;
    const contexts = [];
    await provideFixture(async (user?, appPath = '/', contextOptions = {}) => {
      const storageState = createStorageState(appUrl, server.url, user);
      const context = await browser.newContext({
        baseURL: appUrl,
        storageState,
        ...contextOptions,
      });
      contexts.push(context);
      consoleErrors.observeContext(context);
      await installTapClock(context);
      if (process.env.HOUSEWARM_PREVIEW_URL) {
        // The handler never connects to Metro, so a file change cannot reload the page.
        await context.routeWebSocket(
          (url) => HOT_RELOAD_PATHS.includes(url.pathname),
          () => {},
        );
      }
      const page = await context.newPage();
      if (appPath !== null) await page.goto(appPath);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** failRequests(page, apiPath) responds with 500 until page.unrouteAll() is called. */
  failRequests: async ({ server, consoleErrors }, provideFixture) => {
    await provideFixture((page, apiPath) => {
      consoleErrors.allowPattern(/^Failed to load resource: .* status of 500/);
      return page.route(matchApiPath(server, apiPath), (route) =>
        route.fulfill({
          status: 500,
          json: { code: 'INTERNAL_ERROR', message: SERVER_ERROR_MESSAGE },
        }),
      );
    });
  },

  /** suspendRequests(page, apiPath) accepts the requests and never responds. */
  suspendRequests: async ({ server }, provideFixture) => {
    await provideFixture((page, apiPath) => page.route(matchApiPath(server, apiPath), () => {}));
  },

  captureScreen: async ({ shouldSaveScreenshots }, provideFixture) => {
    await provideFixture(shouldSaveScreenshots ? saveScreenshots : assertAccessibility);
  },

  /**
   * Captures "<name>-loading" and "<name>-error" for the screen at appPath, and returns its page.
   * Requests to apiPath keep failing until page.unrouteAll() is called.
   */
  captureLoadingAndError: async (
    { server, openApp, captureScreen, failRequests, suspendRequests },
    provideFixture,
  ) => {
    await provideFixture(async (name, { user, appPath, apiPath = appPath }) => {
      const page = await openApp(user ?? (await server.createUser()), null);
      await suspendRequests(page, apiPath);
      await page.goto(appPath);
      // The startup screen has no button, so this waits for the screen itself.
      await expect(page.getByRole('button').first()).toBeVisible();
      await captureScreen(page, `${name}-loading`);

      await failRequests(page, apiPath);
      await page.reload();
      await expect(page.getByText(SERVER_ERROR_MESSAGE)).toBeVisible();
      await captureScreen(page, `${name}-error`);
      return page;
    });
  },
});

export { expect };
