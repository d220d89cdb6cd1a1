import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ bodyInput: { minHeight: 180, maxHeight: 280 } });
