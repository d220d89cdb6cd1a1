import { systemClock } from '@sorrel/domain';
import { FieldPath, type CollectionReference } from 'firebase-admin/firestore';
import { syncConversationDerivedFields } from '../../functions/src/chat/syncConversationDerivedFields';
import { syncMeasurementSeries } from '../../functions/src/clinicalFile/syncMeasurementSeries';
import { syncThreadDerivedFields } from '../../functions/src/community/syncThreadDerivedFields';
import type { ServerContext } from '../../functions/src/core/context';
import { syncMembershipDerivedFields } from '../../functions/src/members/syncMembershipDerivedFields';
import { syncPatientDerivedFields } from '../../functions/src/patients/syncPatientDerivedFields';
import { syncPaymentDerivedFields } from '../../functions/src/payments/syncPaymentDerivedFields';
import { syncAppointmentDerivedFields } from '../../functions/src/schedule/syncAppointmentDerivedFields';
import type { ProjectConnection } from '../connectProject';

/** Also the number of concurrent transactions. */
const DEFAULT_PAGE_SIZE = 50;

const SYNC_FUNCTIONS: Record<string, (context: ServerContext, documentId: string) => Promise<void>> = {
  memberships: syncMembershipDerivedFields,
  async patients(context, patientId) {
    await syncPatientDerivedFields(context, patientId);
    await syncMeasurementSeries(context, patientId);
  },
  appointments: syncAppointmentDerivedFields,
  payments: syncPaymentDerivedFields,
  conversations: syncConversationDerivedFields,
  communityThreads: syncThreadDerivedFields,
};

function rejectNotification(): never {
  throw new Error('A backfill must not create a notification or send mail');
}

async function* listIdPages(collection: CollectionReference, pageSize: number): AsyncGenerator<string[]> {
  const query = collection.orderBy(FieldPath.documentId()).select().limit(pageSize);
  let page = await query.get();
  while (!page.empty) {
    yield page.docs.map((document) => document.id);
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

/** Updates the derived fields of every record. Continues after a failed document, and then rejects at the end. */
export async function backfillDerivedFields(
  { auth, firestore }: ProjectConnection,
  logProgress: (message: string) => void,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<void> {
  const context: ServerContext = {
    auth,
    firestore,
    clock: systemClock,
    mailer: { sendMail: rejectNotification },
    pushGateway: { send: rejectNotification },
    getSigningKey: rejectNotification,
  };
  let failureCount = 0;

  for (const [collectionName, syncDerivedFields] of Object.entries(SYNC_FUNCTIONS)) {
    let documentCount = 0;
    for await (const documentIds of listIdPages(firestore.collection(collectionName), pageSize)) {
      const updates = documentIds.map((documentId) =>
        syncDerivedFields(context, documentId).catch((error: Error) => {
          failureCount += 1;
          logProgress(`${collectionName}/${documentId} failed: ${error.message}`);
        }),
      );
      await Promise.all(updates);
      documentCount += documentIds.length;
      logProgress(`${collectionName}: ${documentCount} processed`);
    }
  }

  if (failureCount > 0) throw new Error(`Failed document count: ${failureCount}. Correct them and run again.`);
}
