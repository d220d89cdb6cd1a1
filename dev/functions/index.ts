import { systemClock } from '@sorrel/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createFunctions } from '../../functions/src/createFunctions';
import { createFirestorePushGateway } from '../../functions/src/notifications/createFirestorePushGateway';
import { createSmtpMailer } from '../../functions/src/signIn/createSmtpMailer';
import { getEmulatorFirestore } from '../backend/getEmulatorFirestore';
import { LOOPBACK_HOST } from '../emulatorSettings';

const app = initializeApp();
const firestore = getEmulatorFirestore(app);

export = createFunctions({
  firestore,
  auth: getAuth(app),
  clock: systemClock,
  mailer: createSmtpMailer(() => ({
    url: `smtp://${LOOPBACK_HOST}:${process.env.LOCAL_SMTP_PORT}`,
    sender: 'Sorrel <no-reply@sorrel.test>',
  })),
  pushGateway: createFirestorePushGateway(firestore),
  getSigningKey: () => 'local-signing-key',
});
