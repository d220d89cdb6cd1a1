import { useFocusEffect } from '@react-navigation/native';
import type { Consultation } from '@sorrel/domain';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../../dependencies/DependenciesContext';
import { useOutboxItems } from '../../../hooks/outbox';
import { useStyles } from '../styles';
import { ClipRow, type ClipActions } from './ClipRow';

interface ClipListProps extends ClipActions {
  consultationId: string;
  consultation: Consultation | null | undefined;
}

/** The uploaded clips of a consultation, followed by those in the outbox. */
export function ClipList({ consultationId, consultation, onDelete, ...actions }: ClipListProps) {
  const styles = useStyles();
  const { player } = useDependencies().device;
  const uploadedKeys = consultation?.audioKeys ?? [];
  const unsentItems = useOutboxItems('clip').filter(
    (item) => item.queueId === consultationId && !uploadedKeys.includes(item.id),
  );
  useFocusEffect(useCallback(() => () => void player.stop().catch(console.warn), [player]));

  const clips = [
    ...uploadedKeys.map((clipKey) => ({
      clipKey,
      durationSeconds: consultation?.audioDurations[clipKey] ?? null,
      onDelete: consultation?.state === 'signed' ? undefined : onDelete,
    })),
    ...unsentItems.map((item) => ({ clipKey: item.id, durationSeconds: item.payload.durationSeconds, onDelete, item })),
  ];
  if (clips.length === 0) return null;
  return (
    <View style={styles.section}>
      {clips.map((clip) => (
        <ClipRow key={clip.clipKey} {...clip} {...actions} />
      ))}
    </View>
  );
}
