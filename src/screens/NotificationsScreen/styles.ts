import { createThemedStyles, getTint, RADIUS } from '../../theme';

export const useStyles = createThemedStyles((colors) => ({
  listHeader: { gap: 4 },
  markAllButton: { alignSelf: 'flex-end' },
  permissionButton: { alignSelf: 'flex-start', marginTop: 4 },
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  iconCircle: { padding: 9, borderRadius: RADIUS.pill, backgroundColor: colors.control },
  unreadIconCircle: { backgroundColor: getTint(colors.primary) },
  cardText: { flex: 1, gap: 2 },
  kindRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  unreadMark: { width: 10, height: 10, marginTop: 5, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  loadingBar: {
    width: '60%',
    height: 14,
    marginVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
}));
