import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Appointment, Consultation, Instant } from '@sorrel/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useMemo, useRef } from 'react';
import { buildAppointmentQuery } from '../api/appointments';
import { buildConsultationQuery, buildOwnDraftsQuery } from '../api/consultations';
import { usePermission, usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import type { QueryState } from '../offline/cache/useCachedQuery';
import { selectLatestCopy } from '../offline/drafts/consultationCache';
import { isItemOfKind, type OutboxItem } from '../offline/outbox/OutboxItem';
import { useOutboxSelector } from './outbox';
import { useSignedConsultations } from './patientFile';
import { useRemoteQuery } from './useRemoteQuery';

// These hooks require `clinical.view`.

/** What a list shows of a consultation. A draft that is only in the outbox has no `Consultation` record. */
export interface ConsultationSummary extends Pick<
  Consultation,
  'id' | 'patientId' | 'patientName' | 'appointmentId' | 'authorId' | 'authorName' | 'reason' | 'assessment'
> {
  state: 'unsent' | 'draft' | 'signed';
  /** The time of signing, or of a draft's last save. */
  date: Instant | null;
}

export function summarizeConsultation(consultation: Consultation): ConsultationSummary {
  const { id, patientId, patientName, appointmentId, authorId, authorName, reason, assessment, state } = consultation;
  const date = consultation.signedAt ?? consultation.updatedAt;
  return { id, patientId, patientName, appointmentId, authorId, authorName, reason, assessment, state, date };
}

function summarizeDraftItem({ id, payload, createdAt }: OutboxItem<'draft'>, authorId: string): ConsultationSummary {
  const { patientId, patientName, appointmentId, fields } = payload;
  const texts = { patientName, authorName: '', reason: fields.reason, assessment: fields.assessment };
  return { ...texts, id, patientId, appointmentId, authorId, state: 'unsent', date: createdAt };
}

function usePracticeDrafts(): Consultation[] | undefined {
  return useRemoteQuery(buildOwnDraftsQuery(useSession().userId, 'practiceId', usePractice().practice.id)).data;
}

function usePatientDrafts(patientId: string | undefined): Consultation[] | undefined {
  const query = buildOwnDraftsQuery(useSession().userId, 'patientId', patientId ?? '');
  return useRemoteQuery(query, { isEnabled: patientId !== undefined }).data;
}

function useUnsentDrafts(): ConsultationSummary[] {
  const { userId } = useSession();
  const practiceId = usePractice().practice.id;
  const summariesRef = useRef<ConsultationSummary[]>([]);
  const isFocused = useIsFocused();
  return useOutboxSelector((items) => {
    // Typing changes the outbox, and must render no list in a screen under the editor.
    if (!isFocused) return summariesRef.current;
    const summaries = items.flatMap((item) =>
      item.practiceId === practiceId && isItemOfKind(item, 'draft') ? summarizeDraftItem(item, userId) : [],
    );
    summariesRef.current = replaceEqualDeep(summariesRef.current, summaries);
    return summariesRef.current;
  });
}

/** Returns the user's drafts on the server and in the outbox, newest first: the practice's, or those of `patientId`. */
export function useOwnDrafts(patientId?: string): ConsultationSummary[] {
  const practiceDrafts = usePracticeDrafts();
  const patientDrafts = usePatientDrafts(patientId);
  const unsentDrafts = useUnsentDrafts();

  return useMemo(() => {
    const serverDrafts = [...(practiceDrafts ?? []), ...(patientDrafts ?? [])].map(summarizeConsultation);
    const draftsById = new Map([...serverDrafts, ...unsentDrafts].map((draft) => [draft.id, draft]));
    return [...draftsById.values()]
      .filter((draft) => patientId === undefined || draft.patientId === patientId)
      .sort((first, second) => (second.date ?? 0) - (first.date ?? 0));
  }, [practiceDrafts, patientDrafts, unsentDrafts, patientId]);
}

/** Returns the latest copy that the document or a list has, so a listed consultation opens at once and offline. */
export function useConsultation(consultationId: string, patientId: string): QueryState<Consultation | null> {
  const query = useRemoteQuery(buildConsultationQuery(consultationId, patientId));
  // The outbox notifies before the cache does. Rendering with it keeps an uploaded clip in one of the two at all times.
  useOutboxSelector((items) => items.filter((item) => item.kind === 'clip' && item.queueId === consultationId).length);
  const lists = [usePracticeDrafts(), usePatientDrafts(patientId), useSignedConsultations(patientId).data];
  const listedCopies = lists.map((rows) => rows?.find((row) => row.id === consultationId));
  return { ...query, data: selectLatestCopy(query.data, ...listedCopies) ?? query.data };
}

/** Returns undefined when there is no appointment, while it loads, and without `schedule.view`. */
export function useVisitAppointment(appointmentId: string | null): Appointment | undefined {
  const isEnabled = usePermission('schedule.view') && appointmentId !== null;
  return useRemoteQuery(buildAppointmentQuery(appointmentId ?? ''), { isEnabled }).data ?? undefined;
}

export function useConsultationOpener() {
  const navigation = useNavigation();
  return useCallback(
    ({ id, patientId, appointmentId }: Pick<Consultation, 'id' | 'patientId' | 'appointmentId'>) =>
      navigation.navigate('Consultation', { consultationId: id, patientId, appointmentId: appointmentId ?? undefined }),
    [navigation],
  );
}
