import type { SignInErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const signInErrors = defineTranslations<Record<SignInErrorReason, string>>({
  en: {
    code_expired: 'Code expired',
    code_invalid: 'That code isn’t right. Check the latest email and try again.',
    code_format_invalid: 'Enter the six digits from the email.',
    too_many_attempts: 'Too many attempts. Ask for a new code to sign in.',
    code_requested_too_soon: 'You just asked for a code. You can ask for another in {{retryAfterSeconds, number}} s.',
    too_many_code_requests:
      'Too many codes requested. Try again in {{retryAfterMinutes, number}} min, or use your password.',
    wrong_password: 'Wrong email or password. Check both and try again.',
    account_disabled: 'This account is disabled. Contact your practice’s owner.',
  },
  es: {
    code_expired: 'Código caducado',
    code_invalid: 'El código no es correcto. Revisa el último correo e inténtalo de nuevo.',
    code_format_invalid: 'Escribe los seis dígitos del correo.',
    too_many_attempts: 'Demasiados intentos. Pide un código nuevo para iniciar sesión.',
    code_requested_too_soon: 'Acabas de pedir un código. Podrás pedir otro en {{retryAfterSeconds, number}} s.',
    too_many_code_requests:
      'Has pedido demasiados códigos. Inténtalo en {{retryAfterMinutes, number}} min o usa tu contraseña.',
    wrong_password: 'Correo o contraseña incorrectos. Revísalos e inténtalo de nuevo.',
    account_disabled: 'Esta cuenta está desactivada. Habla con el titular de tu clínica.',
  },
  pt: {
    code_expired: 'Código expirado',
    code_invalid: 'O código não está correto. Confira o e-mail mais recente e tente de novo.',
    code_format_invalid: 'Digite os seis dígitos do e-mail.',
    too_many_attempts: 'Muitas tentativas. Peça um novo código para entrar.',
    code_requested_too_soon: 'Você acabou de pedir um código. Poderá pedir outro em {{retryAfterSeconds, number}} s.',
    too_many_code_requests:
      'Você pediu códigos demais. Tente de novo em {{retryAfterMinutes, number}} min ou use sua senha.',
    wrong_password: 'E-mail ou senha incorretos. Confira e tente de novo.',
    account_disabled: 'Esta conta está desativada. Fale com o responsável pelo consultório.',
  },
});
