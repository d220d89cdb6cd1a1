import {
  AppError,
  getCalendarDate,
  parseRecord,
  practiceSchema,
  type CalendarDate,
  type Instant,
} from '@sorrel/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { assertAllowed } from '../core/authorization';
import type { ServerContext } from '../core/context';

/** Throws `date_in_future` when `value`, the request's `field`, is after today in the time zone of `practiceId`. */
export async function assertNotInFuture(
  transaction: Transaction,
  context: ServerContext,
  practiceId: string,
  { field, value }: { field: string; value: CalendarDate | Instant },
): Promise<void> {
  const practice = parseRecord(practiceSchema, await transaction.get(context.firestore.doc(`practices/${practiceId}`)));
  assertAllowed(practice);
  const date = typeof value === 'number' ? getCalendarDate(value, practice.timezone) : value;
  if (date > getCalendarDate(context.clock.getNow(), practice.timezone)) {
    throw new AppError('date_in_future', `Request field "${field}" is after the practice's current date`, { field });
  }
}
