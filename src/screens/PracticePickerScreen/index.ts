export { PracticePickerScreen } from './PracticePickerScreen';
