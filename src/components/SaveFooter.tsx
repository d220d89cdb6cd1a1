import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../offline/connectivity';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';

interface SaveFooterProps {
  /** The error of the latest save, if it failed. */
  error: unknown;
  /** Defaults to "Save". */
  label?: string;
  /** Not needed when `onSave` returns a promise that settles with the save. */
  isSaving?: boolean;
  isDisabled?: boolean;
  onSave(): unknown;
}

/** The `footer` of a form's `ScreenContent` or `Sheet`. Offline, it says before the user types that a save would fail. */
export function SaveFooter({ error, label, isSaving, isDisabled, onSave }: SaveFooterProps) {
  const { t } = useTranslation(['common', 'errors']);
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && !error && <Notice icon="cloud-off-outline" tone="warning" message={t('errors:offline')} />}
      <ErrorNotice error={error} />
      <Button label={label ?? t('actions.save')} isBusy={isSaving} isDisabled={isDisabled} onPress={onSave} />
    </>
  );
}
