import { noteTemplateSchema, type NoteTemplate } from '@sorrel/domain';
import { collection, doc, type Firestore } from 'firebase/firestore';
import type { Backend } from './backend';
import { commitWrites } from './commitWrites';
import { defineListQuery } from './remoteQuery';

function getTemplateCollection(firestore: Firestore, userId: string) {
  return collection(firestore, 'users', userId, 'noteTemplates');
}

export function buildNoteTemplatesQuery(userId: string) {
  return defineListQuery({ name: 'noteTemplates' }, noteTemplateSchema, (firestore) =>
    getTemplateCollection(firestore, userId),
  );
}

export function saveNoteTemplate(backend: Backend, userId: string, { id, ...fields }: NoteTemplate): Promise<void> {
  const reference = doc(getTemplateCollection(backend.firestore, userId), id);
  return commitWrites(backend, (transaction) => transaction.set(reference, fields));
}

export function deleteNoteTemplate(backend: Backend, userId: string, templateId: string): Promise<void> {
  const reference = doc(getTemplateCollection(backend.firestore, userId), templateId);
  return commitWrites(backend, (transaction) => transaction.delete(reference));
}
