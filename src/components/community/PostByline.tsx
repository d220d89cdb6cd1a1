import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../hooks/community';
import { useRelativeDayName } from '../../hooks/formatters/useRelativeDayName';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';

/** The author and time of `post`. `children` are rendered at the trailing edge. */
export function PostByline({ post: { authorName, createdAt }, children }: PropsWithChildren<{ post: Post }>) {
  const { t } = useTranslation(['community', 'common']);
  const { formatDate, formatTime } = useFormatters();
  const dayName = useRelativeDayName(createdAt);

  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={36} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {authorName || t('common:colleague')}
        </AppText>
        <AppText variant="caption">
          {dayName ? t(`postedAt.${dayName}`, { time: formatTime(createdAt) }) : formatDate(createdAt)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
