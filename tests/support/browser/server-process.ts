import { fork } from 'node:child_process';
import { once } from 'node:events';

import { SERVER_DIRECTORY } from './project-paths';

/** Starts the real server in a child process, and resolves once it accepts requests. */
export async function startServerProcess({ dataDirectory, hasSampleData = false, port = 0 }) {
  const serverArguments = ['--data-directory', dataDirectory, '--port', String(port)];
  if (hasSampleData) serverArguments.push('--sample-data');
  const child = fork('dev/browser-test-server.ts', serverArguments, {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--require', 'tsx/cjs'],
  });

  const exitPromise = once(child, 'exit');
  const [readyMessage] = await Promise.race([once(child, 'message'), exitPromise]);
  if (!readyMessage?.port) throw new Error(`server exited at start with code ${child.exitCode}`);

  return {
    port: readyMessage.port,
    async stop() {
      child.kill();
      await exitPromise;
    },
  };
}
