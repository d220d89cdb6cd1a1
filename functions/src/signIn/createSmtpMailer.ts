import type { Mailer } from './Mailer';

interface SmtpSettings {
  /** A connection URL, such as `smtps://user:password@smtp.example.com`. */
  url: string;
  /** The `From` header. */
  sender: string;
}

/** Nodemailer's defaults exceed the app's 15-second request timeout. */
const SMTP_TIMEOUTS_MS = { dnsTimeout: 3_000, connectionTimeout: 5_000, greetingTimeout: 5_000, socketTimeout: 8_000 };

/** `getSettings` is called for each mail, because secrets are readable only while a function runs. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail(mail) {
      // Loaded on demand to keep it out of every other function's cold start.
      const { createTransport } = await import('nodemailer');
      const { url, sender } = getSettings();
      await createTransport({ url, ...SMTP_TIMEOUTS_MS }).sendMail({ ...mail, from: sender });
    },
  };
}
