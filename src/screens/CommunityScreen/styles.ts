import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ replyCount: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
