export { PatientFileScreen } from './PatientFileScreen';
