import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { firestore, listDocuments, readDocument } from '../support/admin';
import { createApi } from '../support/createApi';
import { createTestPractice } from '../support/createTestPractice';
import { createDraftFixture } from '../support/drafts';
import { createClipBytes, uploadChunk } from '../support/mediaFiles';

const SIGNED = { reason: 'consultation_signed' };

let practice, owner, associate, patient;

beforeAll(async () => {
  practice = await createTestPractice();
  ({ owner } = practice);
  associate = await practice.createMember('associate');
  patient = await practice.createPatient({ assignedUserId: associate.id });
});

describe('signConsultation', () => {
  test('creates one measurement, dated at the appointment, when signed twice', async () => {
    const appointment = await practice.createAppointment({ patientId: patient.id, start: '2026-12-11T10:00' });
    const draft = createDraftFixture(owner, patient.id, appointment.id);
    const { consultationId } = draft;
    await draft.saveFields({ weightKg: ' 81,5 kg', heightCm: '177' });

    await draft.signRevision(1);
    await draft.signRevision(1);

    const values = { weightKg: 81.5, heightCm: 177, waistCm: null, bodyFatPct: null };
    expect(await draft.readConsultation()).toMatchObject({ state: 'signed', measurementValues: values });
    expect(await listDocuments('measurements', { consultationId })).toMatchObject([
      { ...values, patientId: patient.id, takenAt: appointment.start },
    ]);
    expect(await listDocuments('auditEvents', { recordId: consultationId })).toMatchObject([
      { action: 'consultation_signed' },
    ]);
  });

  test.each([
    ['confirmed', 'completed'],
    ['cancelled', 'cancelled'],
  ])('signs the note and leaves a %s appointment %s', async (state, expectedState) => {
    const appointment = await practice.createAppointment({ patientId: patient.id, state });
    const draft = createDraftFixture(owner, patient.id, appointment.id);
    await draft.saveFields({ notes: 'Seen' });

    await draft.signRevision(1);

    expect(await draft.readConsultation()).toMatchObject({ state: 'signed' });
    expect(await readDocument(`appointments/${appointment.id}`)).toMatchObject({ state: expectedState });
  });

  test.each([
    ['height_invalid', { heightCm: '1.68' }, 1],
    ['consultation_empty', { notes: ' ' }, 1],
    ['revision_conflict', { notes: 'From another phone' }, 0],
  ])('rejects with %s and keeps the draft', async (reason, fields, revision) => {
    const draft = createDraftFixture(owner, patient.id);
    await draft.saveFields(fields);

    await expect(draft.signRevision(revision)).rejects.toMatchObject({ reason });
    expect(await draft.readConsultation()).toMatchObject({ state: 'draft' });
  });

  test('lets the author finish a stored draft after the patient is reassigned', async () => {
    const { id } = await practice.createPatient({ assignedUserId: associate.id });
    const draft = createDraftFixture(associate, id);
    await draft.saveFields({ notes: 'Started' });
    await firestore.doc(`patients/${id}`).update({ assignedUserId: owner.id });

    await draft.saveFields({ notes: 'Finished' }, { baseRevision: 1 });
    const key = await draft.uploadClip();
    await draft.signRevision(2);

    expect(await draft.readConsultation()).toMatchObject({ state: 'signed', notes: 'Finished', audioKeys: [key] });
  });
});

describe('a signed consultation', () => {
  const NOTES = 'Walks daily. \n';
  let draft, clipKey, incompleteClipKey;

  beforeEach(async () => {
    const clipBytes = createClipBytes();
    draft = createDraftFixture(associate, patient.id);
    await draft.saveFields({ notes: NOTES });
    clipKey = await draft.uploadClip();
    incompleteClipKey = randomUUID();
    await associate.api.startMediaUpload({ ...draft.clipParent, key: incompleteClipKey, sizeBytes: clipBytes.length });
    await uploadChunk(associate.api, incompleteClipKey, clipBytes, 0);
    await draft.signRevision(1);
  });

  test('has no measurement when none was typed', async () => {
    expect(await listDocuments('measurements', { consultationId: draft.consultationId })).toEqual([]);
  });

  test('cannot be altered or deleted, and neither can its clips, even by the author', async () => {
    const signedRecord = await draft.readConsultation();

    await expect(draft.saveFields({ notes: 'Changed' }, { baseRevision: 1 })).rejects.toMatchObject(SIGNED);
    await expect(draft.discardRevision(1)).rejects.toMatchObject(SIGNED);
    await expect(draft.uploadClip()).rejects.toMatchObject(SIGNED);
    await expect(associate.api.completeMediaUpload({ key: incompleteClipKey })).rejects.toMatchObject(SIGNED);
    await expect(associate.api.removeMedia({ key: clipKey })).rejects.toMatchObject(SIGNED);
    await expect(owner.api.removeMedia({ key: clipKey })).rejects.toMatchObject({ reason: 'not_allowed' });

    expect(await draft.readConsultation()).toEqual(signedRecord);
    expect(await readDocument(`media/${clipKey}`)).not.toHaveProperty('deleteAt');
  });

  test('acknowledges a late save of the signed text without a new revision', async () => {
    expect(await draft.saveFields({ notes: NOTES })).toEqual({ revision: 1 });
  });

  test('has clips that only members with access to the clinical file can play', async () => {
    const assistant = await practice.createMember('assistant');

    await expect(owner.api.getMediaUrl({ key: clipKey })).resolves.toMatchObject({ contentType: 'audio/mp4' });
    await expect(assistant.api.getMediaUrl({ key: clipKey })).rejects.toMatchObject({ reason: 'not_allowed' });
  });

  test('gets an addendum once, after its unchanged notes, under the author and the date in the practice time zone', async () => {
    const api = createApi(owner.id, { clock: createFakeClock(Date.parse('2027-02-01T23:30Z')) });
    const request = {
      consultationId: draft.consultationId,
      addendumId: randomUUID(),
      text: 'Camina 20 min.',
      language: 'es',
    };

    await api.addAddendum(request);
    await api.addAddendum(request);

    expect((await draft.readConsultation()).notes).toBe(
      `${NOTES}\n\nAdenda · 2027-02-02 00:30 · Irene Castro\nCamina 20 min.`,
    );
  });
});
