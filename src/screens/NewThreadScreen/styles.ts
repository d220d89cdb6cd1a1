import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ bodyInput: { minHeight: 160, maxHeight: 180 } });
