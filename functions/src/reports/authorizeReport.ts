import { getCalendarDate, getPatientName, parseRecord, practiceSchema, type CalendarDate } from '@sorrel/domain';
import { assertAllowed, authorizePatient } from '../core/authorization';
import type { CallContext } from '../core/context';

export interface ReportMetadata {
  practiceName: string;
  patientName: string;
  timeZone: string;
  issueDate: CalendarDate;
}

/** Throws `not_allowed` unless the caller has `clinical.view` and `patientId` is in scope. */
export async function authorizeReport(context: CallContext, patientId: string): Promise<ReportMetadata> {
  const { patient } = await context.firestore.runTransaction(
    (transaction) => authorizePatient(transaction, context, patientId, ['clinical.view']),
    { readOnly: true },
  );
  const practiceReference = context.firestore.doc(`practices/${patient.practiceId}`);
  const practice = parseRecord(practiceSchema, await practiceReference.get());
  assertAllowed(practice);

  return {
    practiceName: practice.name,
    patientName: getPatientName(patient),
    timeZone: practice.timezone,
    issueDate: getCalendarDate(context.clock.getNow(), practice.timezone),
  };
}
