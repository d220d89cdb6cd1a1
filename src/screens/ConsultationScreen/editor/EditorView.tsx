import { applyNoteTemplate, type Consultation, type ConsultationTextField, type Instant } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AllergyNotice } from '../../../components/clinical/AllergyNotice';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import type { SheetOption } from '../../../components/OptionSheet';
import { OverflowMenu } from '../../../components/OverflowMenu';
import { ScreenContent } from '../../../components/ScreenContent';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDraftActions, useDraftEditor } from '../../../hooks/drafts';
import { useIsOnline } from '../../../offline/connectivity';
import type { DraftIdentity } from '../../../offline/drafts/DraftIdentity';
import { ClipList } from '../clips/ClipList';
import { useClipRecorder } from '../clips/useClipRecorder';
import { MicrophoneNotice, type MicrophoneError } from '../dictation/MicrophoneNotice';
import { useDictation } from '../dictation/useDictation';
import { useStyles } from '../styles';
import { ConflictNotice } from './ConflictNotice';
import { DraftFormFields } from './DraftFormFields';
import { RecordingTimer } from './RecordingTimer';
import { SaveFailureNotice } from './SaveFailureNotice';
import { SaveStatus } from './SaveStatus';
import { TemplateSheet } from './TemplateSheet';
import { useDraftCompletion } from './useDraftCompletion';
import { useDraftForm } from './useDraftForm';

interface EditorViewProps extends DraftIdentity {
  /** Null when the server has no draft, and undefined while that is unknown. */
  serverDraft: Consultation | null | undefined;
  patientName: string;
  /** The instant that signing gives the measurements. Undefined means the time of signing. */
  takenAt: Instant | undefined;
  onSigned(): void;
}

export function EditorView({ serverDraft, patientName, takenAt, onSigned, ...identity }: EditorViewProps) {
  const { consultationId, patientId } = identity;
  const { t } = useTranslation(['consultation', 'templates']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const editor = useDraftEditor(identity, serverDraft, patientName);
  const { sendDraft, deleteClip } = useDraftActions(editor);
  const form = useDraftForm(editor);
  const [microphoneError, setMicrophoneError] = useState<MicrophoneError | null>(null);
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  // Decided once, so that the first keystroke does not move the fields.
  const [hasTemplateButton] = useState(() => editor.isEmpty());

  const dictation = useDictation<ConsultationTextField>({
    onPartial: (field, text) => editor.setPartialSegment(field, text),
    onSegment: (field, text) => editor.appendSegment(field, text),
    onError: setMicrophoneError,
  });
  const { stopDictation } = dictation;
  const recording = useClipRecorder({ editor, stopDictation, onError: setMicrophoneError });
  const { isRecording } = recording;
  const { pendingAction, requestSignOff, requestDiscard } = useDraftCompletion({
    editor,
    form,
    takenAt,
    recording,
    stopDictation,
    onSigned,
  });

  const openTemplateSheet = () => setIsTemplateSheetOpen(true);
  const menuOptions: SheetOption[] = [
    { title: t('templates:use'), icon: 'text-box-plus-outline', onPress: openTemplateSheet },
    { title: t('discard.action'), icon: 'trash-can-outline', color: 'danger', onPress: requestDiscard },
  ];

  const footer = (
    <>
      {microphoneError && <MicrophoneNotice error={microphoneError} onClose={() => setMicrophoneError(null)} />}
      {isRecording && <RecordingTimer elapsedSeconds={recording.elapsedSeconds} />}
      <ButtonRow>
        <Button
          label={t(isRecording ? 'recording.stop' : 'recording.start')}
          icon={isRecording ? 'stop-circle-outline' : 'record-circle-outline'}
          variant={isRecording ? 'danger' : 'secondary'}
          isDisabled={pendingAction !== null}
          onPress={isRecording ? recording.stopRecording : recording.startRecording}
        />
        <Button
          label={t('sign.action')}
          icon="lock-outline"
          variant={isOnline ? 'primary' : 'secondary'}
          isDisabled={!isOnline || pendingAction === 'discard'}
          onPress={requestSignOff}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <ScreenHeader
        title={t('title')}
        subtitle={<SaveStatus editor={editor} serverDraft={serverDraft} patientName={patientName} />}
        accessory={<OverflowMenu title={t('title')} options={pendingAction ? [] : menuOptions} />}
      />
      <View style={styles.pinnedNotices}>
        <AllergyNotice patientId={patientId} isCompact />
        <SaveFailureNotice editor={editor} />
        <ConflictNotice editor={editor} />
      </View>
      <ScreenContent footer={footer}>
        <View style={[styles.fields, pendingAction && styles.lockedFields]}>
          {hasTemplateButton && (
            <Button
              label={t('templates:use')}
              icon="text-box-plus-outline"
              variant="secondary"
              isCompact
              onPress={openTemplateSheet}
            />
          )}
          <DraftFormFields
            form={form}
            patientId={patientId}
            takenAt={takenAt}
            dictation={dictation}
            canDictate={!isRecording}
          />
          <ClipList
            consultationId={consultationId}
            consultation={serverDraft}
            isPlaybackDisabled={isRecording || dictation.activeField !== null}
            onDelete={deleteClip}
            onRetry={sendDraft}
          />
        </View>
      </ScreenContent>
      <TemplateSheet
        patientId={patientId}
        isOpen={isTemplateSheetOpen}
        onSelect={(template) => editor.changeFields(applyNoteTemplate(editor.fields.get(), template))}
        onClose={() => setIsTemplateSheetOpen(false)}
      />
    </>
  );
}
