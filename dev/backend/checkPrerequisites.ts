import getPort from 'get-port';
import which from 'which';
import firebaseConfig from '../../firebase.dev.json';

const REQUIRED_PROGRAMS = {
  java: 'Java 21 (17 is enough for Firebase CLI 14)',
  firebase: 'the Firebase CLI (npm install --global firebase-tools)',
};

export function listEmulatorPorts(): number[] {
  const settings = Object.values(firebaseConfig.emulators).flatMap((emulator) => Object.values(emulator));
  return settings.filter((value) => typeof value === 'number');
}

/** Exits the process with a list of the required programs that are missing and the `ports` that are in use. */
export async function checkPrerequisites(ports: number[] = []): Promise<void> {
  const errorMessages: string[] = [];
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
