/** Runs `main`. A failure prints its message, with no stack trace, and sets the exit code to 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
