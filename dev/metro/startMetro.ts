import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { ROOT_DIRECTORY } from '../backend/paths';
import { LOOPBACK_HOST } from '../emulatorSettings';

export const PHONE_METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;

const POLL_INTERVAL_MS = 250;

function isMetroReady(port: number): Promise<boolean> {
  return fetch(`http://${LOOPBACK_HOST}:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Resolves to the stop function once Metro accepts requests on `port`. */
async function startMetro(port: number, metroArguments: string[] = []): Promise<() => void> {
  const metroProcess = spawn('react-native', ['start', '--no-interactive', `--port=${port}`, ...metroArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let isReady = false;
  createInterface({ input: metroProcess.stdout }).on('line', (line) => {
    if (isReady && line.trim() && !/BUNDLE | INFO /.test(line)) console.log(line);
  });

  while (!(await isMetroReady(port))) {
    const exitStatus = metroProcess.exitCode ?? metroProcess.signalCode;
    if (exitStatus !== null) throw new Error(`Metro on port ${port} exited with ${exitStatus} during start-up`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  isReady = true;
  return () => metroProcess.kill();
}

export function startPhoneMetro(): Promise<() => void> {
  return startMetro(PHONE_METRO_PORT);
}

export async function startPreviewMetro(port: number): Promise<() => void> {
  const stopMetro = await startMetro(port, ['--config=dev/preview/metro.config.js', `--host=${LOOPBACK_HOST}`]);
  // Builds the bundle while the emulators start. Metro itself prints a build error.
  fetch(`http://${LOOPBACK_HOST}:${port}/dev/preview/index.bundle?platform=web&dev=true`, { method: 'HEAD' }).catch(
    () => {},
  );
  return stopMetro;
}

export function buildPreviewUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}/preview`;
}
