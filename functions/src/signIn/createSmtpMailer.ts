import type { Mailer } from './Mailer';

interface SmtpSettings {
  /** A connection URL, such as `smtps://user:password@smtp.example.com`. */
  url: string;
  /** The `From` header. */
  sender: string;
}

/** `getSettings` is called for each mail, because secrets are readable only while a function runs. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail(mail) {
      // Loaded on demand to keep it out of every other function's cold start.
      const { createTransport } = await import('nodemailer');
      const { url, sender } = getSettings();
      await createTransport(url).sendMail({ ...mail, from: sender });
    },
  };
}
