import { isDiskFullError } from './storage-errors';

/** Runs an entry point. A failure prints its message and its cause, and exits with status 1. */
export function runCommand(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: Error) => {
      console.error(error.message);
      if (error.cause instanceof Error) console.error(error.cause.message);
      if (isDiskFullError(error)) console.error('The disk is full.');
      process.exit(1);
    });
}
