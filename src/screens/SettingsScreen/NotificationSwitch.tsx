import type { NotificationKind } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useSnackbar } from '../../components/SnackbarProvider';
import { SwitchRow } from '../../components/SwitchRow';
import { useProfileUpdate } from '../../hooks/profile';

const ICONS: Record<NotificationKind, IconName> = {
  booking: 'calendar-clock-outline',
  message: 'chat-outline',
  form_completed: 'clipboard-check-outline',
};

/** Shows a change at once, and returns to `savedValue` when saving it fails. */
export function NotificationSwitch({ kind, savedValue }: { kind: NotificationKind; savedValue: boolean }) {
  const { t } = useTranslation('settings');
  const { showError } = useSnackbar();
  const profileUpdate = useProfileUpdate();
  // The mutation's own state arrives a tick later, by which time the native switch has moved back.
  const [pendingValue, setPendingValue] = useState<boolean>();

  function saveValue(value: boolean) {
    setPendingValue(value);
    profileUpdate
      .mutateAsync({ notificationSettings: { [kind]: value } }, { onSettled: () => setPendingValue(undefined) })
      .catch(showError);
  }

  return (
    <SwitchRow
      icon={ICONS[kind]}
      title={t(`notifications.kinds.${kind}`)}
      value={pendingValue ?? savedValue}
      onChange={saveValue}
    />
  );
}
