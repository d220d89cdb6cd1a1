import type { ServerContext } from '../core/context';

const CLINICAL_COLLECTIONS = ['measurements', 'tests', 'plans', 'consultations', 'formResponses'];

/** True when any clinical record references `patientId`, whether or not the patient's document exists. */
export async function hasClinicalRecords({ firestore }: ServerContext, patientId: string): Promise<boolean> {
  const [history, ...snapshots] = await Promise.all([
    firestore.doc(`medicalHistories/${patientId}`).get(),
    ...CLINICAL_COLLECTIONS.map((collection) =>
      firestore.collection(collection).where('patientId', '==', patientId).select().limit(1).get(),
    ),
  ]);
  return history.exists || snapshots.some((snapshot) => !snapshot.empty);
}
