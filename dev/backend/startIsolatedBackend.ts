import { appendFileSync } from 'node:fs';
import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import firebaseConfig from '../../firebase.dev.json';
import { getBackendPorts, type BackendPorts } from '../emulatorSettings';
import { checkPrerequisites } from './checkPrerequisites';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { startBackend } from './startBackend';

export interface IsolatedBackend {
  ports: BackendPorts;
  /** Receives each mail as one line of JSON. */
  mailFilePath: string;
  /** Receives the output of the emulators and functions. */
  logFilePath: string;
  stop: () => Promise<void>;
}

async function createConfigWithFreePorts(): Promise<typeof firebaseConfig> {
  const config = structuredClone(firebaseConfig);
  for (const emulator of Object.values(config.emulators)) {
    if ('port' in emulator) emulator.port = await getPort({ host: emulator.host });
    if ('websocketPort' in emulator) emulator.websocketPort = await getPort({ host: emulator.host });
  }
  return config;
}

/** Starts an empty backend on free ports in a temporary directory, so that it can run beside `npm run dev`. */
export async function startIsolatedBackend(): Promise<IsolatedBackend> {
  await checkPrerequisites();
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  const projectDirectory = await mkdtemp(path.join(BUILD_DIRECTORY, 'backend-'));
  const mailFilePath = path.join(projectDirectory, 'mail.jsonl');
  const logFilePath = path.join(projectDirectory, 'emulators.log');

  const config = await createConfigWithFreePorts();
  await writeFile(path.join(projectDirectory, 'firebase.dev.json'), JSON.stringify(config));
  await symlink(path.join(ROOT_DIRECTORY, config.firestore.rules), path.join(projectDirectory, config.firestore.rules));
  await writeFile(mailFilePath, '');

  const stopBackend = await startBackend(projectDirectory, {
    onMail: (mail) => appendFileSync(mailFilePath, `${JSON.stringify(mail)}\n`),
    onLogLine: (line) => appendFileSync(logFilePath, `${line}\n`),
  });

  return {
    ports: getBackendPorts(config),
    mailFilePath,
    logFilePath,
    async stop() {
      await stopBackend();
      await rm(projectDirectory, { recursive: true, force: true });
    },
  };
}
