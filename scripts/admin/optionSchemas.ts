import { emailField, idField, LIMITS, PERMISSIONS, ROLES } from '@sorrel/domain';
import { array, object, string, type InferType } from 'yup';

/** Returns the canonical spelling of `name`. Returns null for an unknown name and for an abbreviation, such as IST. */
function resolveTimeZone(name: string): string | null {
  if (!/\/|^UTC$/i.test(name)) return null;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

function splitPermissions(text: string): string[] {
  return [...new Set(text.toLowerCase().split(/[\s,]+/))].filter(Boolean);
}

/** The expected value of each option, for the usage text and error messages. */
export const OPTION_DESCRIPTIONS: Record<string, string> = {
  project: 'a Firebase project id',
  practice: 'a practice id',
  name: `a name of at most ${LIMITS.nameLength} characters`,
  timezone: 'an IANA time zone, such as Europe/Madrid',
  currency: 'an ISO 4217 code, such as EUR',
  email: 'the email address of a Firebase Authentication account',
  'display-name': `a name of at most ${LIMITS.nameLength} characters`,
  role: `one of ${ROLES.join(', ')}`,
  permissions: `a comma-separated list of ${PERMISSIONS.join(', ')}`,
};

const optionalNameField = string().trim().max(LIMITS.nameLength);
const roleField = string().trim().lowercase().oneOf(ROLES);

export const createPracticeSchema = object({
  name: optionalNameField.required(),
  timezone: string().trim().transform(resolveTimeZone).required(),
  currency: string().trim().uppercase().required().oneOf(Intl.supportedValuesOf('currency')),
  email: emailField.required(),
  'display-name': optionalNameField,
});
export type CreatePracticeOptions = InferType<typeof createPracticeSchema>;

export const removeMemberSchema = object({ practice: idField, email: emailField.required() });
export type RemoveMemberOptions = InferType<typeof removeMemberSchema>;

export const updateMemberSchema = removeMemberSchema.shape({
  role: roleField,
  permissions: array(string().required().oneOf(PERMISSIONS)).transform(splitPermissions),
});
export type UpdateMemberOptions = InferType<typeof updateMemberSchema>;

export const addMemberSchema = updateMemberSchema.shape({
  role: roleField.required(),
  'display-name': optionalNameField,
});
export type AddMemberOptions = InferType<typeof addMemberSchema>;
