import type { Change, DocumentSnapshot } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { isValidId } from '../core/isValidId';
import { syncMeasurementSeries } from './syncMeasurementSeries';

/** Rebuilds the series of the measurement's patient, and of its previous patient if another product has moved it. */
export async function handleMeasurementWrite(
  context: Pick<ServerContext, 'firestore'>,
  { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
  const patientIds = new Set<string>([before.get('patientId'), after.get('patientId')].filter(isValidId));

  for (const patientId of patientIds) {
    // An import raises one event per measurement. A series that was written after this one already contains it.
    const series = await context.firestore.doc(`measurementSeries/${patientId}`).get();
    const isSeriesNewer = series.updateTime && after.updateTime && series.updateTime > after.updateTime;
    if (!isSeriesNewer) await syncMeasurementSeries(context, patientId);
  }
}
