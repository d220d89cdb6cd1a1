export { RescheduleScreen } from './RescheduleScreen';
