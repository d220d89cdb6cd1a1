import { object, string, type InferType } from 'yup';
import { LANGUAGES } from '../records/user';
import { emailField, toMessage } from '../requestFields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 30;

const requiredEmailField = emailField.required(toMessage('required'));

/** Accepts a pasted code with separators, such as `012 345` or `012-345`. */
const codeField = string()
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
  .required(toMessage('code_format_invalid'))
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), toMessage('code_format_invalid'));

export const passwordSignInFormSchema = object({
  email: requiredEmailField,
  password: string().required(toMessage('required')),
});
export const signInEmailFormSchema = object({ email: requiredEmailField });
export const signInCodeFormSchema = object({ code: codeField });

export const requestCodeSchema = signInEmailFormSchema.shape({
  /** The mail's language, unless the user's profile sets one. */
  language: string().oneOf(LANGUAGES),
});
export type RequestCodeRequest = InferType<typeof requestCodeSchema>;

export const verifyCodeSchema = signInEmailFormSchema.concat(signInCodeFormSchema);
export type VerifyCodeRequest = InferType<typeof verifyCodeSchema>;
