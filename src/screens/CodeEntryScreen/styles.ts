import { StyleSheet } from 'react-native';
import { TEXT_VARIANTS } from '../../theme';

export const styles = StyleSheet.create({
  codeInput: { fontSize: TEXT_VARIANTS.display.fontSize, fontWeight: '700', letterSpacing: 8, textAlign: 'center' },
  countdown: { paddingVertical: 14, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
