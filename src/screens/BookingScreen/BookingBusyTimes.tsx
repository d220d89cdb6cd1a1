import { useWatch, type Control } from 'react-hook-form';
import { BusyTimes } from '../../components/appointments/BusyTimes';
import { parseDuration, type BookingValues } from './bookingSchema';

interface BookingBusyTimesProps {
  control: Control<BookingValues>;
  appointmentId: string;
}

/** Watches the form itself, so that a keystroke in the duration renders no other field. */
export function BookingBusyTimes({ control, appointmentId }: BookingBusyTimesProps) {
  const [providerUserId, durationText, start] = useWatch({
    control,
    name: ['providerUserId', 'durationText', 'start'],
  });
  if (providerUserId === '') return null;
  return (
    <BusyTimes slot={{ id: appointmentId, providerUserId, durationMin: parseDuration(durationText) }} start={start} />
  );
}
