import { onDocumentWritten } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { syncPaymentDerivedFields } from './syncPaymentDerivedFields';

export function createPaymentsFunctions(context: ServerContext) {
  return {
    syncPayment: onDocumentWritten({ document: 'payments/{paymentId}', retry: true }, ({ params }) =>
      syncPaymentDerivedFields(context, params.paymentId),
    ),
  };
}
