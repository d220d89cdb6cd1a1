import { readFileSync } from 'node:fs';
import { testBackend } from './testBackend';

/** Returns the mail that the local SMTP server has received for `address`, oldest first. */
export function listMail(address) {
  const lines = readFileSync(testBackend.mailFilePath, 'utf8').split('\n').filter(Boolean);
  return lines.map((line) => JSON.parse(line)).filter((mail) => mail.to === address);
}

export function extractCode(mail) {
  return mail.text.match(/\b\d{6}\b/)[0];
}
