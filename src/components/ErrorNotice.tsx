import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

/** Shows a failed action inline. `error` is a thrown error or a reason; a falsy value renders nothing. */
export function ErrorNotice({ error }: { error: unknown }) {
  const translateError = useErrorTranslator();
  const message = error ? translateError(error) : undefined;
  useAnnouncement(message);
  return message === undefined ? null : <Notice icon="alert-circle-outline" tone="danger" message={message} />;
}
