import { FieldValue } from 'firebase-admin/firestore';
import type { AdminConnection } from '../backend/connectAdmin';

/** Writes a seeded patient's form response, as the patient-facing product does. */
export async function simulateForm({ firestore }: AdminConnection): Promise<string> {
  const formTitle = 'Weekly check-in';
  await firestore.collection('formResponses').add({
    patientId: 'tom-whitaker',
    formTitle,
    answers: {
      'Days you followed the plan this week': 6,
      'Any digestive discomfort?': false,
      'What went well?': 'I took lunch to work every day.',
      'Physical activity': ['Cycling', 'Walking'],
    },
    submittedAt: FieldValue.serverTimestamp(),
  });
  return `Tom Whitaker completed the form “${formTitle}”`;
}
