export { CodeEntryScreen } from './CodeEntryScreen';
