import type { CalendarDate, Instant, Patient, Role, WallClockTime } from '@sorrel/domain';
import type { Timestamp } from 'firebase-admin/firestore';
import type { AdminConnection } from '../backend/connectAdmin';

/** The main seeded practice, as each subject's seed function receives it. */
export interface SeedContext extends AdminConnection {
  practiceId: string;
  userIds: Record<Role, string>;
  /**
   * Ids are name slugs. The first four are assigned to the owner and have an appointment today whose id is
   * `today-{patientId}`: `lucia-fernandez`, `tom-whitaker`, `amara-okafor` (a first visit) and `joao-simoes`.
   */
  patients: Patient[];
  now: Instant;
  /** Returns the date `dayOffset` days from today in the practice's time zone. */
  getDate(dayOffset: number): CalendarDate;
  getTimestamp(dayOffset: number, time: WallClockTime): Timestamp;
}
