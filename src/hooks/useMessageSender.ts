import { AppError, LIMITS, messageTextField, type ErrorReason, type Message } from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';
import type { ValidationError } from 'yup';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import type { MediaUpload } from '../platform/MediaStore';
import { validateMediaFile } from '../platform/validateMediaFile';

export interface MessageTarget {
  conversationId: string;
  /** The patient or group name that identifies the message among the unsent items. */
  label: string;
}

interface MessageFile extends Pick<MediaUpload, 'key' | 'localName' | 'sizeBytes'> {
  /** The name that the conversation shows. */
  fileName: string;
}

type MessageContent = Pick<Message, 'kind' | 'text' | 'fileKey' | 'fileName'>;

/** File systems allow longer names than the rules do. The end is kept because it holds the extension. */
function truncateFileName(fileName: string): string {
  return fileName.slice(-LIMITS.nameLength).replace(/^[\udc00-\udfff]/, '');
}

/** Each returned function resolves once the message is in the outbox, and otherwise rejects with an `AppError`. */
export function useMessageSender() {
  const { clock, device } = useDependencies();
  const { outbox, userId } = useSession();
  const practiceId = usePractice().practice.id;

  function enqueueMessage(
    { conversationId, label }: MessageTarget,
    content: MessageContent,
    upload: MediaUpload | null,
  ): Promise<void> {
    const message = { ...content, id: createUuid(), senderId: userId, createdAt: clock.getNow() };
    const payload = { conversationId, message, upload };
    return outbox.enqueue({ id: message.id, kind: 'message', queueId: conversationId, practiceId, label, payload });
  }

  async function sendText(target: MessageTarget, typedText: string): Promise<void> {
    const text = await messageTextField.validate(typedText).catch((error: ValidationError) => {
      throw new AppError(error.message as ErrorReason, `Message text of length ${typedText.length} is invalid`);
    });
    await enqueueMessage(target, { kind: 'text', text, fileKey: null, fileName: null }, null);
  }

  /** Takes ownership of `localName`: the file is removed once the message is sent, discarded or rejected here. */
  async function sendFile(target: MessageTarget, { key, localName, sizeBytes, fileName }: MessageFile): Promise<void> {
    const upload = { key, localName, sizeBytes, parentType: 'conversation' as const, parentId: target.conversationId };
    try {
      const kind = (await validateMediaFile(device.files, upload)) === 'application/pdf' ? 'file' : 'image';
      await enqueueMessage(target, { kind, text: '', fileKey: key, fileName: truncateFileName(fileName) }, upload);
    } catch (error) {
      await device.files.remove(localName);
      throw error;
    }
  }

  return { sendText, sendFile };
}
