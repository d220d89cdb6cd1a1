import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { IconButton } from '../IconButton';

export interface GroupMember {
  id: string;
  name: string;
}

interface GroupMemberListProps {
  members: GroupMember[];
  /** The members whose removal is in progress. */
  busyIds?: string[];
  /** Adds a remove button to each row. */
  onRemove?(member: GroupMember): void;
}

/** Renders nothing when `members` is empty. */
export function GroupMemberList({ members, busyIds = [], onRemove }: GroupMemberListProps) {
  const { t } = useTranslation('chat');
  if (members.length === 0) return null;

  return (
    <Card style={styles.card}>
      {members.map((member) => (
        <View key={member.id} style={[styles.row, busyIds.includes(member.id) && styles.busyRow]}>
          <Avatar name={member.name} />
          <AppText style={styles.name}>{member.name}</AppText>
          {onRemove && (
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('group.removePatient', { name: member.name })}
              isDisabled={busyIds.includes(member.id)}
              onPress={() => onRemove(member)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingRight: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  busyRow: { opacity: 0.4 },
  name: { flex: 1 },
});
