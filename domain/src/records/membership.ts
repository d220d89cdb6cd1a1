import { object, type InferType } from 'yup';
import { requiredText, textList, textOrEmpty } from './recordFields';

export const ROLES = ['owner', 'assistant', 'associate'] as const;
export type Role = (typeof ROLES)[number];

export const PERMISSIONS = [
  'schedule.view',
  'schedule.edit',
  'clinical.view',
  'clinical.edit',
  'payments.view',
  'chat',
  'community',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** The permissions that a new membership starts with. Access checks read only `Membership.permissions`. */
export const DEFAULT_PERMISSIONS: Record<Role, readonly Permission[]> = {
  owner: PERMISSIONS,
  assistant: ['schedule.view', 'schedule.edit', 'chat', 'payments.view'],
  associate: PERMISSIONS.filter((permission) => permission !== 'payments.view'),
};

export const membershipSchema = object({
  id: requiredText,
  practiceId: requiredText,
  userId: requiredText,
  role: requiredText.oneOf(ROLES),
  permissions: textList,
  /** Derived from the user's document. */
  displayName: textOrEmpty,
});
export type Membership = InferType<typeof membershipSchema>;
