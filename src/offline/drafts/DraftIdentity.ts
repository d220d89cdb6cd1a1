/** The immutable ids of a consultation. */
export interface DraftIdentity {
  practiceId: string;
  consultationId: string;
  patientId: string;
  appointmentId: string | null;
}
