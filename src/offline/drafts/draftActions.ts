import { toAppError } from '../../api/runRequest';
import type { DraftEditor } from './DraftEditor';
import { listQueueItems } from './draftItems';

// An action that rejects with `revision_conflict` also sets the editor's `conflict`.

async function runAction(editor: DraftEditor, action: () => Promise<unknown>): Promise<void> {
  try {
    await action();
  } catch (error) {
    editor.detectConflict(toAppError(error));
    throw error;
  }
}

/** Resolves when the server has the draft's text and clips. Refused items are sent again. */
export function sendDraft(editor: DraftEditor): Promise<void> {
  const { outbox } = editor.services;
  return runAction(editor, async () => {
    editor.ensureDraftExists();
    await editor.storeChanges();
    const storeError = editor.storeError.get();
    if (storeError) throw storeError;

    for (const item of listQueueItems(outbox, editor.identity)) {
      if (item.refusal) await outbox.retry(item.id);
    }
    await outbox.flush(editor.identity.consultationId);
  });
}

/** Signs exactly the text in `editor`: any other stored text is a `revision_conflict`. */
export function signDraft(editor: DraftEditor): Promise<void> {
  const { services, chain } = editor;
  return runAction(editor, async () => {
    const { consultationId, baseRevision } = chain.getHead();
    await sendDraft(editor);
    // Repeating an accepted save changes nothing and returns the revision that it produced.
    const lastSave = chain.getLastSave();
    const revision = lastSave ? (await services.callFunction('saveDraft', lastSave)).revision : baseRevision;
    await services.callFunction('signConsultation', { consultationId, revision });
  });
}

/** Deletes the draft and its clips. A draft that is known to be on the server requires a connection. */
export async function discardDraft(editor: DraftEditor): Promise<void> {
  const { services, chain } = editor;
  await editor.storeChanges();
  const request = chain.getHead();
  const { isOnServer } = editor;
  const deleteServerDraft = () => services.callFunction('discardDraft', request);

  if (isOnServer) await runAction(editor, deleteServerDraft);
  await editor.clearContent();
  // Clips go first, so that an interruption leaves no clip without its draft.
  for (const item of listQueueItems(services.outbox, editor.identity).reverse()) await services.outbox.discard(item.id);

  if (!isOnServer && request.unacknowledgedSaveIds.length > 0) {
    // A save in flight, or one whose response was lost, may have created the draft. If this fails it is listed again.
    services.outbox
      .flush(request.consultationId)
      .then(deleteServerDraft)
      .catch(() => {});
  }
}
