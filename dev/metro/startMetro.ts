import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { ROOT_DIRECTORY } from '../backend/paths';
import { LOOPBACK_HOST } from '../emulatorSettings';

export const PHONE_METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;

/** Resolves to the stop function once Metro accepts requests. */
function startMetro(metroArguments: string[]): Promise<() => void> {
  const metroProcess = spawn('react-native', ['start', '--no-interactive', ...metroArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    let isReady = false;
    createInterface({ input: metroProcess.stdout }).on('line', (line) => {
      if (isReady && !/ (BUNDLE|INFO) /.test(line)) console.log(line);
      if (!line.includes('Dev server ready')) return;
      isReady = true;
      resolve(() => metroProcess.kill());
    });
    metroProcess.on('error', reject);
    metroProcess.on('exit', (exitCode) => reject(new Error(`Metro exited with code ${exitCode} during start-up`)));
  });
}

export function startPhoneMetro(): Promise<() => void> {
  return startMetro([`--port=${PHONE_METRO_PORT}`]);
}

export async function startPreviewMetro(port: number): Promise<() => void> {
  const stopMetro = await startMetro([
    '--config=dev/preview/metro.config.js',
    `--host=${LOOPBACK_HOST}`,
    `--port=${port}`,
  ]);
  // Builds the bundle while the emulators start. Metro itself prints a build error.
  fetch(`http://${LOOPBACK_HOST}:${port}/dev/preview/index.bundle?platform=web&dev=true`, { method: 'HEAD' }).catch(
    () => {},
  );
  return stopMetro;
}
