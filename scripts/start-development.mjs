import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
// Expo's CLI otherwise contacts its own services and downloads DevTools at start.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function findLanAddress() {
  return Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

if (!existsSync('server/node_modules/tsx')) {
  console.error('The server’s packages are missing. Run: npm ci --prefix server');
  process.exit(1);
}

const isLoopbackOnly = process.env.HOUSEWARM_LISTEN_ADDRESS === '127.0.0.1';
const metroHostname = isLoopbackOnly ? 'localhost' : (findLanAddress() ?? 'localhost');

console.log(`
Housewarm

  Browser preview    http://localhost:${PREVIEW_PORT}
  Metro for a phone  http://${metroHostname}:${METRO_PORT}  (open it in a development build)
  API                http://${metroHostname}:4000
  Mail               http://localhost:4000/dev/mail

In the preview, tap a test login. On a phone, enter a test address or any other:
its sign-in code is printed here. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev --prefix server' },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT} --host ${isLoopbackOnly ? 'localhost' : 'lan'}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `expo start dev --port ${PREVIEW_PORT} --host localhost`,
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'], padPrefix: true },
);
result.catch(() => (process.exitCode = 1));
