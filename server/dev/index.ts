import path from 'node:path';

import { runCommand } from '../src/lib/run-command';
import type { ReceivedMail } from './dev-smtp-server';
import { prepareSeedData, startSeedDataRefresh } from './seed/seed-data';
import { startDevServer } from './start-dev-server';
import { TEST_LOGINS } from './test-logins';

const API_PORT = 4000;
const DATA_DIRECTORY = path.join(__dirname, '../.dev-data');

function printMail({ to, subject, signInCode }: ReceivedMail): void {
  console.log(signInCode ? `Sign-in code for ${to}: ${signInCode}` : `Mail to ${to}: ${subject}`);
}

runCommand(async () => {
  // The default, every interface, lets a phone on the same network connect.
  const listenAddress = process.env.HOUSEWARM_LISTEN_ADDRESS ?? '0.0.0.0';
  const server = await startDevServer({
    dataDirectory: DATA_DIRECTORY,
    listenAddress,
    port: API_PORT,
    publicUrl: process.env.HOUSEWARM_PUBLIC_URL,
    onMail: printMail,
  });
  await prepareSeedData(server.context);
  startSeedDataRefresh(server.context);

  console.log(`Listening on ${listenAddress}:${server.port} with sample data. Test logins:`);
  for (const { label, email } of TEST_LOGINS) console.log(`  ${label.padEnd(12)} ${email}`);
});
