import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const TABLE_DIRECTORY = path.join(__dirname, 'tables');
const loadModule = createRequire(__filename);

/**
 * Lists the rows that the files in tables/ export as WRITE_CONTROLS. Both suites run each row.
 *
 * - name: the control, unique in its file.
 * - request: the write that it sends, such as 'PUT /notes/{userId}'. Omit it for a control that
 *   must write nothing, such as one that closes a sheet above a Save button.
 * - arrange({ server, openApp }): opens the screen. It returns { page, ...anything }, which the
 *   other functions receive together with server.
 * - getControl: returns the control's locator.
 * - expectServer: asserts the single effect on the server. It is retried until it passes.
 * - expectScreen: asserts what the screen shows at the end.
 * - expectUnconfirmed (optional): asserts what the screen shows between the lost response and the
 *   reconnection. The default expects "Not confirmed yet", which a queued write does not show.
 * - expectReconnected (optional): replaces expectScreen after a lost response.
 * - recover (optional): what the user does after reconnecting, for a write that is not resent.
 */
export function listWriteControls() {
  return readdirSync(TABLE_DIRECTORY).flatMap((fileName) =>
    loadModule(path.join(TABLE_DIRECTORY, fileName)).WRITE_CONTROLS.map((row) => ({
      ...row,
      title: `${path.parse(fileName).name}: ${row.name}`,
    })),
  );
}

/** pattern is a method and a path, in which {name} matches one segment. */
export function matchesRequest(request, pattern) {
  const expression = new RegExp(`^${pattern.replace(/\{\w+\}/g, '[^/]+')}$`);
  return expression.test(describeRequest(request));
}

export function describeRequest(request) {
  return `${request.method()} ${new URL(request.url()).pathname}`;
}

/** Returns an array that receives each later write request of page. */
export function recordWrites(page) {
  const requests = [];
  page.on('request', (request) => {
    if (request.method() !== 'GET') requests.push(request);
  });
  return requests;
}

/** Suspends the first request that matches pattern. routePromise resolves to its route. */
export async function suspendFirstRequest(page, server, pattern) {
  let resolveRoute;
  let isSuspended = false;
  const routePromise = new Promise((resolve) => (resolveRoute = resolve));
  await page.route(`${server.url}/**`, (route) => {
    if (isSuspended || !matchesRequest(route.request(), pattern)) return route.fallback();
    isSuspended = true;
    resolveRoute(route);
  });
  // waitForRequest supplies the timeout for a request that is never sent.
  const requestPromise = page.waitForRequest((request) => matchesRequest(request, pattern));
  return { routePromise: requestPromise.then(() => routePromise) };
}
