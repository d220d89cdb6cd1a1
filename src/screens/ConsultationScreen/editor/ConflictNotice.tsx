import { DRAFT_FIELDS, MEASUREMENT_FIELDS } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictSheet } from '../../../components/ConflictSheet';
import { Notice } from '../../../components/Notice';
import type { DraftConflict, DraftEditor } from '../../../offline/drafts/DraftEditor';
import { useFieldLabels } from '../useFieldLabels';
import { useObservable } from '../useObservable';

interface DraftConflictSheetProps {
  editor: DraftEditor;
  conflict: DraftConflict;
  onClose(): void;
}

function DraftConflictSheet({ editor, conflict, onClose }: DraftConflictSheetProps) {
  const labels = useFieldLabels();
  const localFields = useObservable(editor.fields);
  const fields = DRAFT_FIELDS.map((name) => ({
    name,
    label: labels[name],
    localText: localFields[name],
    storedText: conflict.fields[name],
    isSingleLine: name === 'reason' || MEASUREMENT_FIELDS.some((field) => field === name),
  }));
  return (
    <ConflictSheet fields={fields} onResolve={(texts) => editor.resolveConflict(conflict, texts)} onClose={onClose} />
  );
}

/** Opens the conflict sheet once per conflicting revision. If the user closes it, the notice opens it again. */
export function ConflictNotice({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation('consultation');
  const conflict = useObservable(editor.conflict);
  const [dismissedRevision, setDismissedRevision] = useState<number | null>(null);

  if (!conflict) return null;
  return (
    <>
      <Notice
        icon="compare-horizontal"
        tone="warning"
        message={t('conflictNotice')}
        onPress={() => setDismissedRevision(null)}
      />
      {conflict.revision !== dismissedRevision && (
        <DraftConflictSheet
          editor={editor}
          conflict={conflict}
          onClose={() => setDismissedRevision(conflict.revision)}
        />
      )}
    </>
  );
}
