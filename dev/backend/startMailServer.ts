import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../functions/src/signIn/Mailer';
import { LOOPBACK_HOST } from '../emulatorSettings';

interface MailServer {
  port: number;
  stop(): void;
}

/** Starts an SMTP server on a free port. It passes each mail to `onMail` and relays none. */
export async function startMailServer(onMail: (mail: Mail) => void): Promise<MailServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const recipient of session.envelope.rcptTo) onMail({ to: recipient.address, subject, text });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  return { port: (listener.address() as AddressInfo).port, stop: () => smtpServer.close() };
}
