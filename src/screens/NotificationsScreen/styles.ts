import { createThemedStyles, getTint, RADIUS } from '../../theme';

export const useStyles = createThemedStyles((colors) => ({
  listHeader: { gap: 4 },
  markAllButton: { alignSelf: 'flex-end' },
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  iconCircle: { padding: 9, borderRadius: RADIUS.pill, backgroundColor: colors.control },
  unreadIconCircle: { backgroundColor: getTint(colors.primary) },
  cardText: { flex: 1, gap: 2 },
  kindRow: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  kind: { flex: 1 },
  unreadMark: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  loadingBar: {
    width: '60%',
    height: 14,
    marginVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
}));
