import { replyFormSchema } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AuthorNameNotice } from '../../components/community/AuthorNameNotice';
import { PostField } from '../../components/community/PostField';
import { usePostSubmission } from '../../components/community/usePostSubmission';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FixedFooter } from '../../components/FixedFooter';
import { useBottomInset } from '../../components/useBottomInset';
import { useUnsentText } from '../../hooks/useUnsentText';
import { useStyles } from './styles';

interface ReplyComposerProps {
  threadId: string;
  onPublished(): void;
}

export function buildReplyComposerId(threadId: string): string {
  return `reply/${threadId}`;
}

export function ReplyComposer({ threadId, onPublished }: ReplyComposerProps) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const composerId = buildReplyComposerId(threadId);
  const [body, setBody] = useUnsentText(composerId);
  const { submitPost, hasAuthorName, isPending, error } = usePostSubmission(composerId, () => {
    setBody('');
    onPublished();
  });

  return (
    <FixedFooter style={[styles.composer, { paddingBottom }]}>
      {!hasAuthorName && <AuthorNameNotice />}
      <ErrorNotice error={error} />
      <PostField
        multiline
        name="body"
        label={t('composer.reply')}
        hint={t('composer.reminder')}
        value={body}
        onChangeText={setBody}
        readOnly={isPending}
        style={styles.replyInput}
        accessory={
          <Button
            isCompact
            variant="link"
            label={t('composer.send')}
            isDisabled={!hasAuthorName || !replyFormSchema.isValidSync({ body })}
            onPress={() => submitPost({ threadId, ...replyFormSchema.cast({ body }) })}
            style={styles.sendButton}
          />
        }
      />
    </FixedFooter>
  );
}
