import { createThemedStyles } from '../../theme';

export const useStyles = createThemedStyles((colors) => ({
  patientCard: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexibleContent: { flex: 1 },
  heading: { gap: 2 },
  answersCard: { gap: 12 },
  question: { gap: 2 },
  list: { gap: 2 },
  listOfLists: { gap: 16 },
  indentedList: { gap: 8, marginTop: 4, paddingLeft: 12, borderLeftWidth: 1, borderLeftColor: colors.textSecondary },
  listItem: { flexDirection: 'row', gap: 8 },
  blankAnswer: { fontStyle: 'italic' },
}));
