import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { ROOT_DIRECTORY } from '../backend/paths';
import { LOOPBACK_HOST } from '../emulatorSettings';

export const PHONE_METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;

/** Resolves once Metro accepts requests. */
function startMetro(metroArguments: string[], onLogLine: (line: string) => void): Promise<ChildProcess> {
  const metroProcess = spawn('react-native', ['start', '--no-interactive', ...metroArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    let isReady = false;
    createInterface({ input: metroProcess.stdout }).on('line', (line) => {
      if (isReady) onLogLine(line);
      if (!line.includes('Dev server ready')) return;
      isReady = true;
      resolve(metroProcess);
    });
    metroProcess.on('error', reject);
    metroProcess.on('exit', (exitCode) => reject(new Error(`Metro exited with code ${exitCode} during start-up`)));
  });
}

export function startPhoneMetro(onLogLine: (line: string) => void): Promise<ChildProcess> {
  return startMetro([`--port=${PHONE_METRO_PORT}`], onLogLine);
}

export function startPreviewMetro(port: number, onLogLine: (line: string) => void): Promise<ChildProcess> {
  return startMetro(['--config=dev/preview/metro.config.js', `--host=${LOOPBACK_HOST}`, `--port=${port}`], onLogLine);
}
