import { parsePathArgument } from './backups/path-argument';
import { loadDataDirectory } from './config';
import { systemClock } from './lib/clock';
import { runCommand } from './lib/run-command';
import { runStatusChecks } from './status-checks';

runCommand(() => {
  const checks = runStatusChecks({
    backupDirectory: parsePathArgument('npm run status -- BACKUP_DIRECTORY'),
    dataDirectory: loadDataDirectory(),
    clock: systemClock,
  });
  for (const { name, summary, needsAttention } of checks) {
    console.log(`${needsAttention ? 'ATTENTION' : 'ok       '}  ${name}: ${summary}`);
    if (needsAttention) process.exitCode = 1;
  }
});
