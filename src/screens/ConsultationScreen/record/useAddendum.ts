import { addAddendumRequestSchema, appendDictatedText, appendParagraph } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v5 as createNameUuid } from 'uuid';
import { ValidationError } from 'yup';
import { useSession } from '../../../auth/SessionProvider';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useToday } from '../../../hooks/time';
import { useCallable } from '../../../hooks/useCallable';
import { useLocale } from '../../../i18n/LocaleProvider';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { useAddendumText } from './useAddendumText';

/** The addendum being written for `consultationId`. Its text stays on this phone until it is added or cancelled. */
export function useAddendum(consultationId: string) {
  const { t } = useTranslation(['consultation', 'common']);
  const { outbox, userId } = useSession();
  const { language } = useLocale();
  const today = useToday();
  const translateError = useErrorTranslator();
  const requestConfirmation = useConfirmation();
  const { showSnackbar } = useSnackbar();
  const { mutateAsync: addAddendum, isPending } = useCallable('addAddendum');
  const { text, storeError, updateText } = useAddendumText(consultationId);
  const [isOpen, setIsOpen] = useState(false);
  const [includesUnsentDraft, setIncludesUnsentDraft] = useState(false);
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isTextInvalid = ValidationError.isError(submitError);

  function editText(getNextText: (currentText: string) => string) {
    setIsOpen(true);
    setSubmitError(null);
    updateText(getNextText);
  }

  function closeForm() {
    editText(() => '');
    setIsOpen(false);
    setIncludesUnsentDraft(false);
  }

  return {
    text,
    validationMessage: isTextInvalid ? translateError(submitError.message) : undefined,
    /** The error of the latest request, or else of the latest write to this phone's storage. */
    saveError: (isTextInvalid ? null : submitError) ?? storeError,
    isPending,
    isOpen: isOpen || text !== '',
    changeText: (nextText: string) => editText(() => nextText),
    openForm: () => setIsOpen(true),
    appendSegment: (segment: string) => editText((currentText) => appendDictatedText(currentText, segment)),

    /** The draft's outbox item is discarded only after the server has accepted the addendum. */
    appendUnsentDraft(unsentText: string) {
      editText((currentText) => appendParagraph(currentText, unsentText));
      setIncludesUnsentDraft(true);
    },

    async submitAddendum() {
      try {
        // Derived from the text, so a retry after a lost response or a restart is ignored unless the text was edited.
        const addendumId = createNameUuid(JSON.stringify([userId, today, text.trim()]), createNameUuid.URL);
        await addAddendum(addAddendumRequestSchema.validateSync({ consultationId, addendumId, text, language }));
        if (includesUnsentDraft) await outbox.discard(consultationId);
        closeForm();
        showSnackbar(t('addendum.done'));
      } catch (error) {
        setSubmitError(error);
      }
    },

    async cancelAddendum() {
      const isConfirmed =
        text.trim() === '' ||
        (await requestConfirmation({
          title: t('addendum.discardTitle'),
          message: t('common:unsavedChanges.message'),
          confirmLabel: t('common:actions.discard'),
          cancelLabel: t('common:unsavedChanges.keepEditing'),
          isDestructive: true,
        }));
      if (isConfirmed) closeForm();
    },
  };
}
