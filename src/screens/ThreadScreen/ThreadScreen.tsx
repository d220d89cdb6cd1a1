import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useReplies, useThread } from '../../hooks/community';
import type { ScreenProps } from '../../navigation/routes';
import { DeletedThread } from './DeletedThread';
import { ThreadView } from './ThreadView';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation('community');
  const { threadId } = route.params;
  const thread = useThread(threadId);
  const replies = useReplies(threadId);

  return (
    <Screen>
      <ScreenHeader title={t('thread')} />
      {thread.data === undefined && <QueryFallback query={thread} />}
      {thread.data === null && <DeletedThread threadId={threadId} />}
      {thread.data && <ThreadView thread={thread.data} replies={replies} />}
    </Screen>
  );
}
