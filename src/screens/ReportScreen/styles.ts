import { createThemedStyles, GUTTER, RADIUS } from '../../theme';

export const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1, gap: 10, paddingHorizontal: GUTTER, paddingTop: 8 },
  preview: { flex: 1, borderRadius: RADIUS.card, backgroundColor: colors.surfaceSelected, overflow: 'hidden' },
  fileName: { textAlign: 'center' },
}));
