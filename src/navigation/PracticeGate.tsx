import type { Membership } from '@sorrel/domain';
import { useCallback, useEffect, useMemo, type PropsWithChildren } from 'react';
import { PracticeContext, type ActivePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { evictOwnMembership, useOwnMemberships } from '../auth/useOwnMemberships';
import { USER_STORAGE_NAMES } from '../constants/storageNames';
import { useMembershipPractice } from '../hooks/practices';
import { useLocalFileCleanup } from '../hooks/useLocalFileCleanup';
import { TimeZoneContext } from '../i18n/useFormatters';
import { useStoredValue } from '../offline/useStoredValue';
import { NoPracticeScreen } from '../screens/NoPracticeScreen';
import { PracticeLoadingScreen } from '../screens/PracticeLoadingScreen';
import { PracticePickerScreen } from '../screens/PracticePickerScreen';
import { NavigationShell } from './NavigationShell';

function findActiveMembership(memberships: Membership[], practiceId?: string | null): Membership | undefined {
  return memberships.length === 1
    ? memberships[0]
    : memberships.find((membership) => membership.practiceId === practiceId);
}

/** Renders `children` once a practice is active, and until then the screen that says why none is. */
export function PracticeGate({ children }: PropsWithChildren) {
  const membershipsQuery = useOwnMemberships();
  useLocalFileCleanup(membershipsQuery.data);
  const [practiceId, storePracticeId] = useStoredValue<string>(
    useSession().storage,
    USER_STORAGE_NAMES.activePracticeId,
  );
  // A failed write only means that the picker appears again at the next launch.
  const selectPractice = useCallback((id: string) => void storePracticeId(id).catch(console.warn), [storePracticeId]);
  const memberships = membershipsQuery.data;
  const membership = memberships && findActiveMembership(memberships, practiceId);

  // Storing a sole practice keeps its screens mounted when the user joins another.
  useEffect(() => {
    if (membership && practiceId !== undefined && practiceId !== membership.practiceId) {
      selectPractice(membership.practiceId);
    }
  }, [membership, practiceId, selectPractice]);

  if (practiceId === undefined) return null;
  if (!membership) {
    return (
      <NavigationShell>
        {!memberships && <PracticeLoadingScreen query={membershipsQuery} />}
        {memberships?.length === 0 && <NoPracticeScreen />}
        {memberships && memberships.length > 1 && (
          <PracticePickerScreen memberships={memberships} onSelect={selectPractice} />
        )}
      </NavigationShell>
    );
  }
  return (
    <PracticeProvider
      key={membership.practiceId}
      membership={membership}
      memberships={memberships}
      selectPractice={selectPractice}
    >
      {children}
    </PracticeProvider>
  );
}

function PracticeProvider({
  membership,
  memberships,
  selectPractice,
  children,
}: PropsWithChildren<Omit<ActivePractice, 'practice'>>) {
  const { cache } = useSession();
  const practiceQuery = useMembershipPractice(membership);
  const practice = practiceQuery.data;
  const activePractice = useMemo(
    () => practice && { practice, membership, memberships, selectPractice },
    [practice, membership, memberships, selectPractice],
  );

  // Every member may read the practice. The denial can precede the memberships update, which a lost connection delays.
  const isDenied = practiceQuery.error?.reason === 'not_allowed';
  useEffect(() => {
    if (isDenied) evictOwnMembership(cache, membership);
  }, [cache, isDenied, membership]);

  if (!activePractice) {
    return (
      <NavigationShell>
        <PracticeLoadingScreen query={practiceQuery} />
      </NavigationShell>
    );
  }
  return (
    <PracticeContext value={activePractice}>
      <TimeZoneContext value={activePractice.practice.timezone}>{children}</TimeZoneContext>
    </PracticeContext>
  );
}
