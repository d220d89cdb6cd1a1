import getPort from 'get-port';
import which from 'which';
import firebaseConfig from '../../firebase.dev.json';
import manifest from '../../package.json';

const MIN_NODE_VERSION = manifest.engines.node.replace('>=', '');
const REQUIRED_PROGRAMS = {
  java: 'Java 21 (17 is enough for Firebase CLI 14)',
  firebase: 'the Firebase CLI (npm install --global firebase-tools)',
};

export function listEmulatorPorts(): number[] {
  const settings = Object.values(firebaseConfig.emulators).flatMap((emulator) => Object.values(emulator));
  return settings.filter((value) => typeof value === 'number');
}

/** Exits the process with a list of the required programs that are missing or too old and the `ports` in use. */
export async function checkPrerequisites(ports: number[] = []): Promise<void> {
  const errorMessages: string[] = [];
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0)
    errorMessages.push(`Node ${process.versions.node} is too old. Install Node ${MIN_NODE_VERSION} or later.`);
  for (const [command, description] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!which.sync(command, { nothrow: true }))
      errorMessages.push(`"${command}" is not on PATH. Install ${description}.`);
  }
  for (const port of ports) {
    if ((await getPort({ port })) !== port)
      errorMessages.push(`Port ${port} is in use. Stop the process that listens on it.`);
  }
  if (errorMessages.length === 0) return;
  console.error(errorMessages.join('\n'));
  process.exit(1);
}
