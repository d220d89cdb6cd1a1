import { once } from 'node:events';

type StopFunction = () => unknown;

/** Runs `startServices`, waits for Ctrl-C, then calls every registered stop function, also after a failed start. */
export async function runUntilInterrupted(
  startServices: (registerStop: (stop: StopFunction) => void) => Promise<void>,
): Promise<void> {
  const stopFunctions: StopFunction[] = [];
  const interruption = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => interruption.abort());

  try {
    await startServices((stop) => {
      stopFunctions.push(stop);
      interruption.signal.throwIfAborted();
    });
    if (!interruption.signal.aborted) await once(interruption.signal, 'abort');
  } catch (error) {
    if (!interruption.signal.aborted) {
      console.error(error);
      process.exitCode = 1;
    }
  }
  await Promise.all(stopFunctions.map((stop) => stop()));
  process.exit();
}
