export { PatientsScreen } from './PatientsScreen';
