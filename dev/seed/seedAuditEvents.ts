import type { AuditAction, Role, WallClockTime } from '@sorrel/domain';
import type { SeedContext } from './SeedContext';

type AuditEventRow = [dayOffset: number, time: WallClockTime, actor: Role, action: AuditAction, patientId: string];

const AUDIT_EVENT_ROWS: AuditEventRow[] = [
  [-1, '18:05', 'assistant', 'appointment_confirmed', 'joao-simoes'],
  [-1, '16:40', 'owner', 'plan_updated', 'lucia-fernandez'],
  [-1, '12:15', 'associate', 'history_updated', 'ana-oneil-ruiz'],
  [-1, '09:20', 'assistant', 'appointment_rescheduled', 'tom-whitaker'],
  [-2, '17:30', 'owner', 'test_updated', 'lucia-fernandez'],
  [-2, '10:05', 'assistant', 'patient_updated', 'amara-okafor'],
  [-3, '13:45', 'owner', 'measurement_updated', 'tom-whitaker'],
  [-3, '09:10', 'assistant', 'appointment_created', 'lucia-fernandez'],
  [-6, '11:00', 'owner', 'patient_assigned', 'ana-oneil-ruiz'],
  [-6, '10:50', 'owner', 'patient_archived', 'victor-almeida'],
];

export async function seedAuditEvents({ firestore, practiceId, userIds, getTimestamp }: SeedContext): Promise<void> {
  const batch = firestore.batch();
  for (const [dayOffset, time, actor, action, patientId] of AUDIT_EVENT_ROWS) {
    batch.set(firestore.doc(`auditEvents/${action}-${patientId}`), {
      practiceId,
      actorId: userIds[actor],
      action,
      patientId,
      recordId: action.startsWith('appointment') ? `today-${patientId}` : patientId,
      createdAt: getTimestamp(dayOffset, time),
    });
  }
  await batch.commit();
}
