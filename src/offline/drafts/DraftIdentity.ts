/** The ids that a consultation keeps for its whole life. */
export interface DraftIdentity {
  practiceId: string;
  consultationId: string;
  patientId: string;
  appointmentId: string | null;
}
