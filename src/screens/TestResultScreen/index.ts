export { TestResultScreen } from './TestResultScreen';
