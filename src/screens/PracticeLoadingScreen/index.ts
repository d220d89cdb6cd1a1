export { PracticeLoadingScreen } from './PracticeLoadingScreen';
