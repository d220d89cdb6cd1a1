import { measurementSchema, parseRecords } from '@sorrel/domain';
import type { ServerContext } from '../core/context';

/** Keeps the series under Firestore's document size limit of 1 MiB. The app reads a longer one from `measurements`. */
const MAX_SERIES_LENGTH = 2_000;

/** Copies every measurement of `patientId` into `measurementSeries/{patientId}`, which the app reads as one document. */
export async function syncMeasurementSeries(
  { firestore }: Pick<ServerContext, 'firestore'>,
  patientId: string,
): Promise<void> {
  const reference = firestore.doc(`measurementSeries/${patientId}`);

  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.collection('measurements').where('patientId', '==', patientId));
    if (snapshot.empty || snapshot.size > MAX_SERIES_LENGTH) transaction.delete(reference);
    else transaction.set(reference, { measurements: parseRecords(measurementSchema, snapshot.docs) });
  });
}
