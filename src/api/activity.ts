import { auditEventSchema, getPatientName } from '@sorrel/domain';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { buildPatientQuery } from './patientFile';
import { definePagedQuery, type RemoteQuery } from './remoteQuery';

/** Newest first. An undefined `patientId` selects the events of every patient. */
export function buildAuditEventsQuery(practiceId: string, patientId: string | undefined, rowLimit: number) {
  return definePagedQuery({ name: 'auditEvents', patientId }, auditEventSchema, rowLimit, (firestore) =>
    query(
      collection(firestore, 'auditEvents'),
      where('practiceId', '==', practiceId),
      ...(patientId ? [where('patientId', '==', patientId)] : []),
      orderBy('createdAt', 'desc'),
    ),
  );
}

/** A single read with no listener. Its data is null when the patient does not exist. */
export function buildAuditPatientNameQuery(patientId: string): RemoteQuery<string | null> {
  return {
    key: { name: 'auditPatientName', patientId },
    async fetch(backend) {
      const patient = await buildPatientQuery(patientId).fetch(backend);
      return patient && getPatientName(patient);
    },
  };
}
