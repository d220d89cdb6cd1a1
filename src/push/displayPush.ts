import { NOTIFICATION_KINDS } from '@sorrel/domain';
import { DEVICE_PREFIX, DEVICE_STORAGE_NAMES } from '../constants/storageNames';
import { resolveLocale } from '../i18n/resolveLocale';
import { notifications } from '../i18n/translations/notifications';
import { EncryptedStorage } from '../offline/EncryptedStorage';
import type { Device } from '../platform/Device';
import type { NotificationData } from '../platform/Notifier';
import type { Preferences } from '../preferences/PreferencesProvider';

/** Displays the generic text of `kind`. The language is read from storage, because there may be no React tree. */
export async function displayPush(device: Device, { kind, opaqueId }: NotificationData): Promise<void> {
  const preferences = await new EncryptedStorage(device, DEVICE_PREFIX)
    .read<Preferences>(DEVICE_STORAGE_NAMES.preferences)
    .catch(() => null);
  const { language } = resolveLocale(preferences?.language ?? null, device.settings.getLanguageTags());
  const { kinds, otherKind, channelName } = notifications[language];
  const knownKind = NOTIFICATION_KINDS.find((notificationKind) => notificationKind === kind);

  await device.notifier.display({
    id: opaqueId,
    title: knownKind ? kinds[knownKind] : otherKind,
    channelName,
    data: { kind, opaqueId },
  });
}
