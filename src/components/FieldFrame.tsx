import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  /** A translated message. It replaces `hint`. */
  error?: string;
  hint?: string;
  /** A control at the trailing edge of the label. */
  labelAccessory?: ReactNode;
}

/** Puts a label above a form control and its error or hint below. */
export function FieldFrame({ label, error, hint, labelAccessory, children }: PropsWithChildren<FieldFrameProps>) {
  const styles = useFieldStyles();
  const footnote = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.frame}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {children}
      {footnote !== undefined && (
        <AppText variant="secondary" color={error ? 'danger' : 'textSecondary'}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  frame: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
}));
