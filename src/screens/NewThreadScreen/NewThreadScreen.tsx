import { threadFormSchema } from '@sorrel/domain';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { AuthorNameNotice } from '../../components/community/AuthorNameNotice';
import { PostField } from '../../components/community/PostField';
import { usePostSubmission } from '../../components/community/usePostSubmission';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useUnsentText } from '../../hooks/useUnsentText';
import type { ScreenProps } from '../../navigation/routes';
import { styles } from './styles';

const COMPOSER_ID = 'newThread';

/** It has no leave guard, because the text is stored until it is posted. */
export function NewThreadScreen({ navigation }: ScreenProps<'NewThread'>) {
  const { t } = useTranslation('community');
  const { showSnackbar } = useSnackbar();
  const [title, setTitle] = useUnsentText(`${COMPOSER_ID}/title`);
  const [body, setBody] = useUnsentText(`${COMPOSER_ID}/body`);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const bodyRef = useRef<TextInput>(null);
  const focusBody = useCallback(() => bodyRef.current?.focus(), []);
  const { submitPost, hasAuthorName, isPending, error } = usePostSubmission(COMPOSER_ID, () => {
    setIsSubmitted(false);
    setTitle('');
    setBody('');
    showSnackbar(t('composer.posted'));
    if (navigation.isFocused()) navigation.goBack();
  });

  async function submitForm() {
    setIsSubmitted(true);
    if (threadFormSchema.isValidSync({ title, body })) await submitPost(threadFormSchema.cast({ title, body }));
  }

  return (
    <Screen>
      <ScreenHeader title={t('newThread')} />
      <ScreenContent
        footer={
          <>
            {!hasAuthorName && <AuthorNameNotice />}
            <ErrorNotice error={error} />
            <Button label={t('composer.post')} isDisabled={!hasAuthorName} onPress={submitForm} />
          </>
        }
      >
        <Notice
          icon="shield-account-outline"
          tone="info"
          title={t('composer.reminder')}
          message={t('composer.audience')}
        />
        <PostField
          name="title"
          label={t('composer.title')}
          value={title}
          onChangeText={setTitle}
          isSubmitted={isSubmitted}
          readOnly={isPending}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={focusBody}
        />
        <PostField
          multiline
          ref={bodyRef}
          name="body"
          label={t('composer.body')}
          value={body}
          onChangeText={setBody}
          isSubmitted={isSubmitted}
          readOnly={isPending}
          style={styles.bodyInput}
        />
      </ScreenContent>
    </Screen>
  );
}
