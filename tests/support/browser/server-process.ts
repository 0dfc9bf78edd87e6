import { fork } from 'node:child_process';
import { once } from 'node:events';

import { SERVER_DIRECTORY } from './project-paths';

// Loading the server's modules costs far more than starting it, so a worker reuses its process.
const idleProcesses = [];

function forkProcess() {
  const child = fork('dev/browser-test-server.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--require', 'tsx/cjs'],
  });
  const exitPromise = once(child, 'exit');

  return {
    async sendCommand(command) {
      child.send(command);
      const [reply] = await Promise.race([once(child, 'message'), exitPromise]);
      if (!reply?.port)
        throw new Error(`server exited on "${command.type}" with code ${child.exitCode}`);
      return reply;
    },
    async kill() {
      child.kill();
      await exitPromise;
    },
  };
}

/** Starts a new instance of the real server in a child process, and resolves once it listens. */
export async function startServerProcess({ dataDirectory, hasSampleData = false, port = 0 }) {
  const serverProcess = idleProcesses.pop() ?? forkProcess();
  const command = { type: 'start', dataDirectory, hasSampleData, port };

  return {
    port: (await serverProcess.sendCommand(command)).port,
    /** Stops the instance and keeps the process for the next one. */
    async stop() {
      await serverProcess.sendCommand({ type: 'stop' });
      idleProcesses.push(serverProcess);
    },
    kill: serverProcess.kill,
  };
}
