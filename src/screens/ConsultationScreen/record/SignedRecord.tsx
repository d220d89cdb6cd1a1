import { useNavigation } from '@react-navigation/native';
import type { Consultation } from '@sorrel/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../auth/PracticeContext';
import { useSession } from '../../../auth/SessionProvider';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { ScreenContent } from '../../../components/ScreenContent';
import { TextField } from '../../../components/TextField';
import { useMemberNames } from '../../../hooks/practices';
import { useFormatters } from '../../../i18n/useFormatters';
import { ClipList } from '../clips/ClipList';
import { MicrophoneNotice, type MicrophoneError } from '../dictation/MicrophoneNotice';
import { useDictation } from '../dictation/useDictation';
import { useDictationProps } from '../dictation/useDictationProps';
import { NoteSections } from './NoteSections';
import { UnsentTextNotice } from './UnsentTextNotice';
import { useAddendum } from './useAddendum';

interface SignedRecordProps {
  consultation: Consultation;
  /** True offers to book the follow-up. */
  isNewlySigned: boolean;
}

export function SignedRecord({ consultation, isNewlySigned }: SignedRecordProps) {
  const { id: consultationId, patientId, authorId, authorName, signedAt } = consultation;
  const { t } = useTranslation(['consultation', 'common']);
  const navigation = useNavigation();
  const { outbox } = useSession();
  const { formatDateTime } = useFormatters();
  const getMemberName = useMemberNames();
  const canEdit = usePermission('clinical.edit');
  const canBook = usePermission('schedule.edit');
  const addendum = useAddendum(consultationId);
  const [microphoneError, setMicrophoneError] = useState<MicrophoneError | null>(null);
  const dictation = useDictation<'addendum'>({
    onSegment: (_field, segment) => addendum.appendSegment(segment),
    onError: setMicrophoneError,
  });
  const dictationProps = useDictationProps(dictation, 'addendum', t('addendum.label'));
  const discardUnsentClip = useCallback((clipKey: string) => outbox.discard(clipKey), [outbox]);

  const isDictating = dictation.activeField !== null;
  const signature = [authorName || getMemberName(authorId), signedAt !== null && formatDateTime(signedAt)];

  const footer = addendum.isOpen ? (
    <>
      {microphoneError && <MicrophoneNotice error={microphoneError} onClose={() => setMicrophoneError(null)} />}
      <ErrorNotice error={addendum.saveError} />
      {isDictating ? (
        <Button label={t('dictation.finish')} icon="microphone-off" onPress={dictation.stopDictation} />
      ) : (
        <ButtonRow>
          <Button
            label={t('common:actions.cancel')}
            variant="secondary"
            isDisabled={addendum.isPending}
            onPress={addendum.cancelAddendum}
          />
          <Button label={t('addendum.save')} onPress={addendum.submitAddendum} />
        </ButtonRow>
      )}
    </>
  ) : (
    <Button label={t('addendum.add')} icon="text-box-plus-outline" variant="secondary" onPress={addendum.openForm} />
  );

  return (
    <ScreenContent footer={canEdit && footer}>
      <Notice
        icon="lock-check-outline"
        tone="info"
        title={t('signed.title')}
        message={signature.filter(Boolean).join(' · ')}
      />
      {isNewlySigned && canBook && (
        <Button
          label={t('signed.bookFollowUp')}
          icon="calendar-plus"
          onPress={() => navigation.navigate('Booking', { patientId })}
        />
      )}
      <UnsentTextNotice
        consultation={consultation}
        onUseAsAddendum={canEdit ? addendum.appendUnsentDraft : undefined}
      />
      <NoteSections texts={consultation} measurementValues={consultation.measurementValues} />
      <ClipList
        consultationId={consultationId}
        consultation={consultation}
        isPlaybackDisabled={isDictating}
        onDelete={discardUnsentClip}
      />
      {canEdit && addendum.isOpen && (
        <TextField
          {...dictationProps}
          labelAccessory={!addendum.isPending && dictationProps.labelAccessory}
          value={addendum.text}
          onChangeText={addendum.changeText}
          error={addendum.validationMessage}
          hint={t('addendum.hint')}
          editable={!addendum.isPending}
          multiline
          scrollEnabled={false}
          autoFocus
        />
      )}
    </ScreenContent>
  );
}
