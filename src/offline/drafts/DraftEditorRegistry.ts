import type { Consultation } from '@sorrel/domain';
import { DraftEditor, type DraftServices } from './DraftEditor';
import type { DraftIdentity } from './DraftIdentity';

/**
 * Shares one editor per consultation between the screens of a session. An editor's text is newer than the outbox's
 * until its writes settle, so a second editor would load older text and save over the newer.
 */
export class DraftEditorRegistry {
  /** One reference per `openEditor` call. */
  private readonly references = new Set<{ editor: DraftEditor }>();

  constructor(private readonly services: DraftServices) {}

  /**
   * Returns the editor of `identity` that is open or has a pending write, or else a new one that has `serverDraft`.
   * Has no side effect, so a render may call it.
   */
  getEditor(identity: DraftIdentity, serverDraft?: Consultation | null): DraftEditor {
    for (const { editor } of this.references) {
      if (editor.identity.consultationId === identity.consultationId) return editor;
    }
    const newEditor = new DraftEditor(this.services, identity);
    if (serverDraft) newEditor.setServerDraft(serverDraft);
    return newEditor;
  }

  /** Opens `editor`. The returned function closes it, and releases it once its writes have settled. */
  openEditor(editor: DraftEditor): () => void {
    const reference = { editor };
    const closeEditor = editor.open();
    this.references.add(reference);
    return () => {
      closeEditor();
      void editor.waitForWrites().then(() => this.references.delete(reference));
    };
  }
}
