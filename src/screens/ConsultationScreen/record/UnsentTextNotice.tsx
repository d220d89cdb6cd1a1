import { DRAFT_FIELDS, getDraftFields, type Consultation } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../auth/SessionProvider';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useDraftItem } from '../../../hooks/drafts';
import { useFieldLabels } from '../useFieldLabels';

interface UnsentTextNoticeProps {
  consultation: Consultation;
  /** Absent when the user may not add an addendum. */
  onUseAsAddendum?(text: string): void;
}

/** Shows the text that was still in this phone's outbox when the consultation was signed elsewhere. */
export function UnsentTextNotice({ consultation, onUseAsAddendum }: UnsentTextNoticeProps) {
  const { t } = useTranslation(['consultation', 'common']);
  const { outbox } = useSession();
  const labels = useFieldLabels();
  const requestConfirmation = useConfirmation();
  const { showError } = useSnackbar();
  const unsentFields = useDraftItem(consultation.id, (item) => item.payload.fields);
  if (!unsentFields) return null;

  const signedFields = getDraftFields(consultation);
  const unsentText = DRAFT_FIELDS.filter(
    (field) => unsentFields[field].trim() !== '' && unsentFields[field] !== signedFields[field],
  )
    .map((field) => `${labels[field]}: ${unsentFields[field]}`)
    .join('\n\n');
  if (unsentText === '') return null;

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('common:unsavedChanges.title'),
      message: t('unsentText.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(consultation.id).catch(showError);
  }

  return (
    <Card stripeTone="warning">
      <AppText variant="bodyStrong" color="warning">
        {t('unsentText.title')}
      </AppText>
      <AppText variant="secondary">{t('unsentText.message')}</AppText>
      <AppText selectable>{unsentText}</AppText>
      <ButtonRow>
        {onUseAsAddendum && (
          <Button label={t('unsentText.use')} isCompact onPress={() => onUseAsAddendum(unsentText)} />
        )}
        <Button label={t('common:actions.discard')} variant="danger" isCompact onPress={confirmDiscard} />
      </ButtonRow>
    </Card>
  );
}
