import { hasPermission, type Membership, type Permission, type Practice } from '@sorrel/domain';
import { createRequiredContext } from '../dependencies/createRequiredContext';

export interface ActivePractice {
  practice: Practice;
  membership: Membership;
  /** All of the user's memberships, the active one included. */
  memberships: Membership[];
  /** Remounts the navigator on the first tab of `practiceId`. */
  selectPractice(practiceId: string): void;
}

export const [PracticeContext, usePractice] = createRequiredContext<ActivePractice>('PracticeGate');

export function usePermission(permission: Permission): boolean {
  return hasPermission(usePractice().membership, permission);
}
