export { NoPracticeScreen } from './NoPracticeScreen';
