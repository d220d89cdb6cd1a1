import { createThemedStyles, RADIUS } from '../../theme';

export const useStyles = createThemedStyles((colors) => ({
  section: { gap: 8 },
  valueGroup: {
    gap: 10,
    padding: 12,
    paddingTop: 0,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
  },
  valueHeader: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -10, marginBottom: -10 },
  valueTitle: { flex: 1 },
  fieldRow: { flexDirection: 'row', gap: 10 },
  fieldCell: { flex: 1 },
}));
