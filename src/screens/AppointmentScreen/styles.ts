import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  patientRow: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: 4 },
  patientSummary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  patientText: { flexGrow: 1, flexShrink: 1 },
  actions: { gap: 8 },
  secondaryAction: { minHeight: 48 },
});
