import { stripVTControlCharacters } from 'node:util';
import { DEV_PORTS } from '../emulatorSettings';
import { seedAll } from '../seed/seedAll';
import { TEST_LOGINS } from '../seed/testLogins';
import { connectAdmin } from './connectAdmin';
import { ROOT_DIRECTORY } from './paths';
import { startBackend } from './startBackend';
import { waitForTriggers } from './waitForTriggers';

/** Matches the CLI's informational lines and the functions' debug entries. */
const ROUTINE_LINE_PATTERN = /^i {2}|"severity":"DEBUG"/;

/** Starts and seeds the backend on the ports of firebase.dev.json. It prints mail, warnings and function logs. */
export async function startDevBackend(registerStop: (stop: () => unknown) => void): Promise<void> {
  let isReady = false;
  console.log('Starting the Auth, Firestore and Functions emulators…');
  const stopBackend = await startBackend(ROOT_DIRECTORY, {
    onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`),
    onLogLine(line) {
      if (isReady && !ROUTINE_LINE_PATTERN.test(stripVTControlCharacters(line))) console.log(line);
    },
  });
  registerStop(stopBackend);

  console.log('Seeding the sample practice…');
  const admin = connectAdmin(DEV_PORTS);
  await seedAll(admin);
  isReady = true;
  await waitForTriggers(admin.firestore);
}

export function formatTestLogins(): string {
  return TEST_LOGINS.map(({ email, password }) => `  ${email.padEnd(24)}${password}`).join('\n');
}
