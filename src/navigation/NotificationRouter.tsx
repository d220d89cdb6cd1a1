import { getErrorReason, isNetworkError, type NotificationEvent } from '@sorrel/domain';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { useSnackbar } from '../components/SnackbarProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useIsAppCovered } from '../hooks/appLock';
import { useReadNotificationRemoval } from '../hooks/notifications';
import { useEventOpener } from '../hooks/useEventOpener';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { loadTappedEvent } from '../push/loadTappedEvent';
import { getPendingTap } from '../push/pendingTap';

/** Registers the device for pushes and opens the target of a tapped notification once the app is unlocked. */
export function NotificationRouter() {
  const { t } = useTranslation('notifications');
  const dependencies = useDependencies();
  const { backend, pushGateway } = dependencies;
  const { cache } = useSession();
  const { practice } = usePractice();
  const { showSnackbar, showError } = useSnackbar();
  const openEvent = useEventOpener();
  const isAppCovered = useIsAppCovered();
  const pendingTap = getPendingTap(dependencies);
  const tap = useSyncExternalStore(pendingTap.subscribe, pendingTap.get);

  const handleEvent = useEffectEvent((event: NotificationEvent) => {
    pendingTap.set(null);
    if (!openEvent(event)) showSnackbar(t('openErrors.notPermitted'));
  });

  const handleError = useEffectEvent((error: unknown) => {
    // The tap stays pending until the user has signed in again.
    if (getErrorReason(error) === 'unauthenticated') return;
    pendingTap.set(null);
    if (getErrorReason(error) === 'not_allowed') showSnackbar(t('openErrors.otherAccount'));
    else if (isNetworkError(error)) showSnackbar(t('openErrors.noConnection'));
    else showError(error);
  });

  usePushRegistration();
  useReadNotificationRemoval();
  useEffect(
    () => pushGateway.onOpen(({ opaqueId }) => pendingTap.set({ eventId: opaqueId })),
    [pendingTap, pushGateway],
  );

  useEffect(() => {
    if (!tap || isAppCovered) return;
    // The router of the event's practice handles it after the switch.
    if ('event' in tap && tap.event.practiceId !== practice.id) return;

    let isCurrent = true;
    const loadedEvent = 'event' in tap ? Promise.resolve(tap.event) : loadTappedEvent(backend, cache, tap.eventId);
    loadedEvent.then(
      (event) => isCurrent && handleEvent(event),
      (error) => isCurrent && handleError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [backend, cache, isAppCovered, practice.id, tap]);

  return null;
}
