import { systemClock } from '@sorrel/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createFirestorePushGateway } from './notifications/createFirestorePushGateway';
import { createSmtpMailer } from './signIn/createSmtpMailer';

const smtpUrl = defineSecret('SMTP_URL');
const signingKey = defineSecret('SIGNING_KEY');
const mailSender = defineString('MAIL_SENDER');

const app = initializeApp();
const firestore = getFirestore(app);

export = createFunctions({
  firestore,
  auth: getAuth(app),
  clock: systemClock,
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), sender: mailSender.value() })),
  pushGateway: createFirestorePushGateway(firestore),
  getSigningKey: () => signingKey.value(),
});
