import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  contentInput: { minHeight: 200 },
  energyRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
