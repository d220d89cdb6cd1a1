import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import firebaseConfig from '../../firebase.dev.json';
import type { Mail } from '../../functions/src/signIn/Mailer';
import { PROJECT_ID } from '../emulatorSettings';
import { startMailServer } from './startMailServer';
import { watchFunctions } from './watchFunctions';

export interface BackendListeners {
  onMail: (mail: Mail) => void;
  onLogLine: (line: string) => void;
}

const EMULATOR_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  // The Functions emulator starts one process per concurrent invocation; its default of 50 exhausts memory.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // In a run of a few minutes, the JVM's optimizing compiler uses more CPU time than it saves.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
};

/**
 * Starts the emulators of `projectDirectory`/firebase.dev.json and an SMTP server.
 * Resolves to the stop function once they accept requests.
 */
export async function startBackend(
  projectDirectory: string,
  listeners: BackendListeners,
): Promise<() => Promise<void>> {
  const mailServer = await startMailServer(listeners.onMail);
  const stopWatching = await watchFunctions(
    path.join(projectDirectory, firebaseConfig.functions.source),
    mailServer.port,
  );
  const emulatorProcess = spawn(
    'firebase',
    ['emulators:start', '--only=auth,firestore,functions', '--config=firebase.dev.json', `--project=${PROJECT_ID}`],
    // Detached, so that Ctrl-C reaches the CLI only once: a second signal makes it skip stopping the Firestore process.
    { cwd: projectDirectory, env: { ...process.env, ...EMULATOR_ENVIRONMENT }, detached: true },
  );
  const processExit = once(emulatorProcess, 'exit');

  async function stopBackend() {
    if (!emulatorProcess.killed) emulatorProcess.kill('SIGINT');
    await Promise.allSettled([processExit, stopWatching()]);
    mailServer.stop();
  }

  let recentLines: string[] = [];
  const readiness = new Promise<void>((resolve, reject) => {
    for (const input of [emulatorProcess.stdout, emulatorProcess.stderr]) {
      createInterface({ input }).on('line', (line) => {
        recentLines = [...recentLines.slice(-20), line];
        listeners.onLogLine(line);
        if (line.includes('Failed to load function definition')) reject(new Error(recentLines.join('\n')));
        if (line.includes('All emulators ready')) resolve();
      });
    }
    processExit.then(
      () => reject(new Error(`The emulators exited during start-up:\n${recentLines.join('\n')}`)),
      reject,
    );
  });

  try {
    await readiness;
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return stopBackend;
}
