import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface SaveFooterProps {
  /** The error of the latest save, if it failed. */
  error: unknown;
  isSaving: boolean;
  onSave(): unknown;
}

/** The `footer` of a form's `ScreenContent` or `Sheet`. */
export function SaveFooter({ error, isSaving, onSave }: SaveFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={error} />
      <Button label={t('actions.save')} isBusy={isSaving} onPress={onSave} />
    </>
  );
}
