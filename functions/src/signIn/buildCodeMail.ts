import { SIGN_IN_CODE_LIFETIME_MINUTES, type Language } from '@sorrel/domain';
import type { Mail } from './Mailer';

const MAIL_TEXTS: Record<Language, { subject: string; instructions: string; warning: string }> = {
  en: {
    subject: 'Your Sorrel sign-in code',
    instructions: `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
    warning: 'Don’t share it with anyone. If you didn’t ask for it, you can ignore this email.',
  },
  es: {
    subject: 'Tu código de acceso a Sorrel',
    instructions: `Escríbelo en la aplicación en los próximos ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos. Solo sirve una vez.`,
    warning: 'No lo compartas con nadie. Si no lo has pedido, puedes ignorar este correo.',
  },
  pt: {
    subject: 'Seu código de acesso ao Sorrel',
    instructions: `Digite-o no aplicativo em até ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos. Ele só funciona uma vez.`,
    warning: 'Não o compartilhe com ninguém. Se você não o pediu, pode ignorar este e-mail.',
  },
};

export function buildCodeMail(email: string, code: string, language: Language): Mail {
  const { subject, instructions, warning } = MAIL_TEXTS[language];
  return { to: email, subject, text: `${subject}: ${code}\n\n${instructions}\n\n${warning}\n` };
}
