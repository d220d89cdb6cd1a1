export { TestResultFormScreen } from './TestResultFormScreen';
