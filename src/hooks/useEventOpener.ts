import { useNavigation } from '@react-navigation/native';
import { canReceiveNotification, type Membership, type NotificationEvent } from '@sorrel/domain';
import { useCallback } from 'react';
import { markEventsRead } from '../api/notifications';
import { usePractice } from '../auth/PracticeContext';
import { useDependencies } from '../dependencies/DependenciesContext';
import { getPendingTap } from '../push/pendingTap';

/** Returns the membership that permits opening the target of `event`, or undefined when the user has none. */
export function findEventMembership(memberships: Membership[], event: NotificationEvent): Membership | undefined {
  return memberships.find(
    (membership) =>
      membership.userId === event.userId &&
      membership.practiceId === event.practiceId &&
      canReceiveNotification(membership, event.kind),
  );
}

/**
 * Returns a function that marks an event read and opens its target, switching practice first if necessary.
 * That function returns false when no membership permits the target. The target's screen reports a deleted record.
 */
export function useEventOpener(): (event: NotificationEvent) => boolean {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const { practice, memberships, selectPractice } = usePractice();

  return useCallback(
    (event) => {
      const { practiceId, targetType, targetId } = event;
      const isPermitted = findEventMembership(memberships, event) !== undefined;
      if (isPermitted && practiceId !== practice.id) {
        getPendingTap(dependencies).set({ event });
        selectPractice(practiceId);
        return true;
      }

      // Offline, the target still opens and the event stays unread.
      if (!event.read) markEventsRead(dependencies.backend, [event]).catch(() => {});
      if (!isPermitted) return false;

      if (targetType === 'appointment') navigation.navigate('Appointment', { appointmentId: targetId });
      if (targetType === 'conversation') navigation.navigate('Conversation', { conversationId: targetId });
      if (targetType === 'formResponse') navigation.navigate('FormResponse', { responseId: targetId });
      return true;
    },
    [dependencies, memberships, navigation, practice.id, selectPractice],
  );
}
