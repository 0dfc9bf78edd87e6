/** Runs an entry point. A failure prints its message and its cause, and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    if (error.cause instanceof Error) console.error(error.cause.message);
    process.exit(1);
  });
}
