import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  heading: { gap: 2 },
  valueList: { gap: 12 },
  valueRow: { gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { flexShrink: 1 },
  // The margin keeps a value that wraps under its name in the column of the other values.
  value: { marginLeft: 'auto' },
});
