import { checkPrerequisites, listEmulatorPorts } from '../backend/checkPrerequisites';
import { runUntilInterrupted } from '../backend/runUntilInterrupted';
import { formatTestLogins, startDevBackend } from '../backend/startDevBackend';
import {
  buildPreviewUrl,
  PHONE_METRO_PORT,
  PREVIEW_PORT,
  startPhoneMetro,
  startPreviewMetro,
} from '../metro/startMetro';

void runUntilInterrupted(async (registerStop) => {
  await checkPrerequisites([...listEmulatorPorts(), PHONE_METRO_PORT, PREVIEW_PORT]);
  console.log('Starting Metro…');
  registerStop(await startPreviewMetro(PREVIEW_PORT));
  registerStop(await startPhoneMetro());
  await startDevBackend(registerStop);

  console.log(`
Sorrel is ready.

  Browser preview   ${buildPreviewUrl(PREVIEW_PORT)}
  Phone             npm run android, or npm run ios (Metro is on port ${PHONE_METRO_PORT})
  Patient activity  npm run simulate -- booking | message | form | payment

Test logins (emailed codes are printed here):
${formatTestLogins()}

Ctrl-C stops everything.`);
});
