import {getErrorMessage} from '../../src/domain/UserError';

/** Runs a command-line entry point. A failure prints its message and sets the exit code to 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
