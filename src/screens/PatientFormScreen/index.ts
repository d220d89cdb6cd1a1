export { PatientFormScreen } from './PatientFormScreen';
