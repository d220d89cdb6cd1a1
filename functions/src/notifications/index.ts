import { onDocumentCreated } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { notifyBooking } from './notifyBooking';
import { notifyFormResponse } from './notifyFormResponse';
import { NOTIFYING_TRIGGER_OPTIONS } from './notifyMembers';

export function createNotificationsFunctions(context: ServerContext) {
  return {
    notifyBooking: onDocumentCreated(
      { ...NOTIFYING_TRIGGER_OPTIONS, document: 'appointments/{appointmentId}' },
      ({ params }) => notifyBooking(context, params.appointmentId),
    ),
    notifyFormResponse: onDocumentCreated(
      { ...NOTIFYING_TRIGGER_OPTIONS, document: 'formResponses/{responseId}' },
      ({ params }) => notifyFormResponse(context, params.responseId),
    ),
  };
}
