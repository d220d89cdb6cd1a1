import { parseMeasurementInputs, type Consultation } from '@sorrel/domain';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import type { Session } from '../auth/openSession';
import { useSession } from '../auth/SessionProvider';
import type { AppDependencies } from '../dependencies/AppDependencies';
import { useDependencies } from '../dependencies/DependenciesContext';
import { replaceDraftFields, updateCachedConsultation } from '../offline/drafts/consultationCache';
import { discardDraft, sendDraft, signDraft } from '../offline/drafts/draftActions';
import type { DraftEditor } from '../offline/drafts/DraftEditor';
import type { DraftIdentity } from '../offline/drafts/DraftIdentity';
import { findDraftItem } from '../offline/drafts/draftItems';
import type { OutboxItem } from '../offline/outbox/OutboxItem';
import { useOutboxSelector } from './outbox';

/** Selects a value of the consultation's unsent save. `selectValue` must return a primitive or an existing object. */
export function useDraftItem<Value>(
  consultationId: string,
  selectValue: (item: OutboxItem<'draft'>) => Value,
): Value | undefined {
  return useOutboxSelector((items) => {
    const item = findDraftItem(items, consultationId);
    return item && selectValue(item);
  });
}

/**
 * Returns an editor that sends its draft when the app leaves the foreground and when the component unmounts.
 * `serverDraft` is undefined while it is unknown.
 */
export function useDraftEditor(
  identity: DraftIdentity,
  serverDraft: Consultation | null | undefined,
  patientName: string,
): DraftEditor {
  const { device } = useDependencies();
  const { draftEditors } = useSession();
  const [editor] = useState(() => draftEditors.getEditor(identity, serverDraft));

  useLayoutEffect(() => {
    editor.patientName = patientName;
  }, [editor, patientName]);
  useLayoutEffect(() => {
    if (serverDraft !== undefined) editor.setServerDraft(serverDraft);
  }, [editor, serverDraft]);
  useEffect(() => draftEditors.openEditor(editor), [draftEditors, editor]);
  useEffect(() => device.lifecycle.subscribe(() => editor.startSend()), [device, editor]);

  return editor;
}

function createDraftActions(editor: DraftEditor, session: Session, { clock, device, mediaStore }: AppDependencies) {
  function updateCache(applyChange: (cached: Consultation) => Consultation | null) {
    return updateCachedConsultation(session, editor.identity, (cached) => cached && applyChange(cached));
  }

  return {
    sendDraft: () => sendDraft(editor),

    async signDraft() {
      const fields = editor.fields.get();
      await signDraft(editor);
      const measurementValues = parseMeasurementInputs(fields).values;
      await updateCache((cached) =>
        cached.state === 'signed'
          ? cached
          : { ...replaceDraftFields(cached, fields), measurementValues, state: 'signed', signedAt: clock.getNow() },
      );
    },

    async discardDraft() {
      await discardDraft(editor);
      await updateCache(() => null);
    },

    async deleteClip(key: string) {
      await device.player.stop();
      if (session.outbox.store.findItem(key)) {
        await session.outbox.discard(key);
        // The upload may have completed with its response lost. If this fails the clip is listed again.
        mediaStore.remove(key).catch(() => {});
      } else {
        await mediaStore.remove(key);
      }
      await updateCache((cached) => ({ ...cached, audioKeys: cached.audioKeys.filter((other) => other !== key) }));
    },
  };
}

/** Returns the actions on the draft of `editor`. Each updates the cache without waiting for a listener. */
export function useDraftActions(editor: DraftEditor) {
  const dependencies = useDependencies();
  const session = useSession();
  return useMemo(() => createDraftActions(editor, session, dependencies), [editor, session, dependencies]);
}
