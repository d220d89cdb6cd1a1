export { AppointmentScreen } from './AppointmentScreen';
