import { systemClock } from '@sorrel/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createFirestorePushGateway } from './notifications/createFirestorePushGateway';
import { createSmtpMailer } from './signIn/createSmtpMailer';

const smtpUrl = defineSecret('SMTP_URL');
const signingKey = defineSecret('SIGNING_KEY');
const mailSender = defineString('MAIL_SENDER', {
  description: 'The From header of sign-in mail, such as Sorrel <no-reply@example.com>',
});
const region = defineString('REGION', {
  description: 'The Cloud Functions region nearest the Firestore database, such as europe-west1',
});

// The defaults, 80 concurrent requests in 256 MiB, leave too little memory for concurrent media chunks.
setGlobalOptions({ region, memory: '512MiB', concurrency: 40, maxInstances: 10 });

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
