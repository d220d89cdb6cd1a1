export { MeasurementFormScreen } from './MeasurementFormScreen';
