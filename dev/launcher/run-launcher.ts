import { SetupError } from '../setup-error';

/** Exits when `launch` settles, since a startup step may still be waiting for a stopped process. */
export function runLauncher(launch: () => Promise<void>): void {
  launch().then(
    () => process.exit(0),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    },
  );
}
