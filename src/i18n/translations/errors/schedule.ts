import type { ScheduleErrorReason } from '@sorrel/domain';
import { defineTranslations } from '../../defineTranslations';

export const scheduleErrors = defineTranslations<Record<ScheduleErrorReason, string>>({
  en: {
    appointment_overlap: 'This overlaps a confirmed appointment ({{start, time}}–{{end, time}}). Choose another time.',
    appointment_state_invalid: 'This appointment has changed, so that is no longer possible. Check its status.',
    appointment_not_started: 'You can mark a no-show once the start time has passed.',
    appointment_already_exists: 'This appointment is already booked with other details. Check it in the agenda.',
    appointment_duration_invalid: 'Enter a duration of 5 to 480 whole minutes.',
    patient_archived: 'This patient is archived. Restore them to book an appointment.',
    time_nonexistent: 'That time doesn’t exist on that day, because the clocks go forward. Choose another time.',
  },
  es: {
    appointment_overlap: 'Coincide con una cita confirmada ({{start, time}}–{{end, time}}). Elige otra hora.',
    appointment_state_invalid: 'Esta cita ha cambiado y ya no es posible hacerlo. Revisa su estado.',
    appointment_not_started: 'Podrás marcar la ausencia cuando haya pasado la hora de inicio.',
    appointment_already_exists: 'Esta cita ya está reservada con otros datos. Revísala en la agenda.',
    appointment_duration_invalid: 'Escribe una duración de 5 a 480 minutos, sin decimales.',
    patient_archived: 'Esta ficha está archivada. Restáurala para reservar una cita.',
    time_nonexistent: 'Esa hora no existe ese día porque se adelanta el reloj. Elige otra hora.',
  },
  pt: {
    appointment_overlap:
      'Coincide com um agendamento confirmado ({{start, time}}–{{end, time}}). Escolha outro horário.',
    appointment_state_invalid: 'Este agendamento mudou e isso não é mais possível. Confira o status dele.',
    appointment_not_started: 'Você poderá marcar a falta depois do horário de início.',
    appointment_already_exists: 'Este agendamento já foi feito com outros dados. Confira na agenda.',
    appointment_duration_invalid: 'Digite uma duração de 5 a 480 minutos, sem casas decimais.',
    patient_archived: 'Este paciente está arquivado. Restaure-o para agendar uma consulta.',
    time_nonexistent: 'Esse horário não existe nesse dia porque o relógio é adiantado. Escolha outro horário.',
  },
});
