import { checkPrerequisites, listEmulatorPorts } from '../backend/checkPrerequisites';
import { runUntilInterrupted } from '../backend/runUntilInterrupted';
import { formatTestLogins, startDevBackend } from '../backend/startDevBackend';
import { DEV_PORTS } from '../emulatorSettings';

void runUntilInterrupted(async (registerStop) => {
  await checkPrerequisites(listEmulatorPorts());
  await startDevBackend(registerStop);
  console.log(`
The backend is ready: Auth on port ${DEV_PORTS.auth}, Firestore on ${DEV_PORTS.firestore}, Functions on ${DEV_PORTS.functions}.

Test logins:
${formatTestLogins()}

Ctrl-C stops it.`);
});
