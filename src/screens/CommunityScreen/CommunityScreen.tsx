import { useNavigation } from '@react-navigation/native';
import type { CommunityThread } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useThreads } from '../../hooks/community';
import { ThreadCard } from './ThreadCard';

function renderThread({ item }: { item: CommunityThread }) {
  return <ThreadCard thread={item} />;
}

export function CommunityScreen() {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const threads = useThreads();
  const openComposer = () => navigation.navigate('NewThread');

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Community')} />
      <QueryList
        hasActionButton
        query={threads}
        renderItem={renderThread}
        emptyState={
          <EmptyState
            icon="forum-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: openComposer }}
          />
        }
      />
      <ActionButton label={t('newThread')} onPress={openComposer} />
    </Screen>
  );
}
