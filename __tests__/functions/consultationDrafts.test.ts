import { randomUUID } from 'node:crypto';
import { buildConsultationId, LIMITS } from '@sorrel/domain';
import { firestore, listDocuments, readDocument } from '../support/admin';
import { createTestPractice } from '../support/createTestPractice';
import { createDraftFixture } from '../support/drafts';

const NOT_ALLOWED = { reason: 'not_allowed' };
const CONFLICT = { reason: 'revision_conflict' };

let practice, owner, associate, patient, draft;

beforeAll(async () => {
  practice = await createTestPractice();
  ({ owner } = practice);
  associate = await practice.createMember('associate');
  patient = await practice.createPatient({ assignedUserId: associate.id });
});

beforeEach(() => {
  draft = createDraftFixture(associate, patient.id);
});

describe('saveDraft', () => {
  test('stores text and a half-typed measurement as typed, with the names that lists show', async () => {
    expect(await draft.saveFields({ notes: ' <b>Sleeping</b>\n', weightKg: '8l' })).toEqual({ revision: 1 });

    expect(await draft.readConsultation()).toMatchObject({
      state: 'draft',
      practiceId: practice.practiceId,
      patientName: 'Lucía Fernández',
      authorName: 'Priya Nair',
      notes: ' <b>Sleeping</b>\n',
      measurementInputs: { weightKg: '8l', heightCm: '' },
    });
  });

  test('applies a save once when it is repeated after a lost response', async () => {
    await draft.saveFields({ notes: 'First' }, { saveId: 'lost' });

    expect(await draft.saveFields({ notes: 'First' }, { saveId: 'lost' })).toEqual({ revision: 1 });
  });

  test('accepts a save that replaces one whose response was lost', async () => {
    await draft.saveFields({ notes: 'First' }, { saveId: 'lost' });

    await draft.saveFields({ notes: 'Third' }, { unacknowledgedSaveIds: ['lost', 'undelivered'] });

    expect(await draft.readConsultation()).toMatchObject({ notes: 'Third', revision: 2 });
  });

  test('ignores an older save that arrives after its replacement', async () => {
    await draft.saveFields({ notes: 'Newer' }, { unacknowledgedSaveIds: ['late'] });

    await draft.saveFields({ notes: 'Older' }, { saveId: 'late' });

    expect(await draft.readConsultation()).toMatchObject({ notes: 'Newer', revision: 1 });
  });

  test('stores one of two concurrent saves and returns its text to the other phone', async () => {
    await draft.saveFields({ notes: 'First' });

    const results = await Promise.allSettled(
      ['Phone A', 'Phone B'].map((notes) => draft.saveFields({ notes }, { baseRevision: 1 })),
    );

    const { notes } = await draft.readConsultation();
    const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.details);
    expect(errors).toMatchObject([{ ...CONFLICT, revision: 2, fields: { notes } }]);
  });

  test('does not overwrite another phone after a lost response', async () => {
    await draft.saveFields({ notes: 'Phone A' }, { saveId: 'lost' });
    await draft.saveFields({ notes: 'Phone B' }, { baseRevision: 1 });

    expect(await draft.saveFields({ notes: 'Phone A' }, { saveId: 'lost' })).toEqual({ revision: 1 });
    await expect(draft.saveFields({ notes: 'More' }, { unacknowledgedSaveIds: ['lost'] })).rejects.toMatchObject(
      CONFLICT,
    );
  });

  test('reports no conflict when both phones have the same text', async () => {
    await draft.saveFields({ notes: 'Same' });

    expect(await draft.saveFields({ notes: 'Same' })).toEqual({ revision: 2 });
  });

  test('rejects a new draft whose id names another author', async () => {
    await expect(owner.api.saveDraft(draft.buildSaveRequest({}))).rejects.toMatchObject(NOT_ALLOWED);
  });

  test('rejects a new draft whose id does not name its appointment', async () => {
    const { id } = await practice.createAppointment({ patientId: patient.id, providerUserId: associate.id });

    await expect(draft.saveFields({}, { appointmentId: id })).rejects.toMatchObject(NOT_ALLOWED);
  });

  test.each([
    ['another patient', () => ({ providerUserId: associate.id })],
    ['another practice', () => ({ patientId: patient.id, providerUserId: associate.id, practiceId: randomUUID() })],
    ['a provider outside the scope of the author', () => ({ patientId: patient.id })],
  ])('rejects a new draft for an appointment of %s', async (_name, buildFields) => {
    const { id } = await practice.createAppointment(buildFields());
    const overrides = { appointmentId: id, consultationId: buildConsultationId(id, associate.id) };

    await expect(draft.saveFields({}, overrides)).rejects.toMatchObject(NOT_ALLOWED);
  });
});

describe('a new draft whose appointment was deleted', () => {
  async function createOrphanedDraft(patientId) {
    const { id: appointmentId } = await practice.createAppointment({ patientId, providerUserId: associate.id });
    await firestore.doc(`appointments/${appointmentId}`).delete();
    return createDraftFixture(associate, patientId, appointmentId);
  }

  test('can be saved, changed and signed', async () => {
    const { saveFields, signRevision, readConsultation } = await createOrphanedDraft(patient.id);

    await saveFields({ notes: 'First' });
    await saveFields({ notes: 'Second', weightKg: '70' }, { baseRevision: 1 });
    await signRevision(2);

    expect(await readConsultation()).toMatchObject({ state: 'signed', notes: 'Second' });
  });

  test('is rejected when the patient is outside the scope of the author', async () => {
    const { saveFields } = await createOrphanedDraft((await practice.createPatient()).id);

    await expect(saveFields({ notes: 'First' })).rejects.toMatchObject(NOT_ALLOWED);
  });
});

test('denies an owner every operation on the draft of a colleague', async () => {
  const { consultationId, clipParent } = draft;
  await draft.saveFields({ notes: 'Private' });
  const key = await draft.uploadClip();

  for (const [name, request] of Object.entries({
    saveDraft: draft.buildSaveRequest({ notes: 'Changed' }, { baseRevision: 1 }),
    discardDraft: { consultationId, baseRevision: 1, unacknowledgedSaveIds: [] },
    signConsultation: { consultationId, revision: 1 },
    addAddendum: { consultationId, addendumId: randomUUID(), text: 'Changed', language: 'en' },
    startMediaUpload: { ...clipParent, key: randomUUID(), sizeBytes: 1 },
    getMediaUrl: { key },
    removeMedia: { key },
  })) {
    await expect(owner.api[name](request)).rejects.toMatchObject(NOT_ALLOWED);
  }
});

describe('discardDraft', () => {
  beforeEach(() => draft.saveFields({ notes: 'First' }));

  test('deletes the draft and its clips, with one audit event when repeated', async () => {
    const key = await draft.uploadClip();

    await draft.discardRevision(1);
    await draft.discardRevision(1);

    expect(await draft.readConsultation()).toBeUndefined();
    expect(await readDocument(`media/${key}`)).toBeUndefined();
    expect(await listDocuments('auditEvents', { recordId: draft.consultationId })).toMatchObject([
      { action: 'draft_discarded' },
    ]);
  });

  test('keeps a draft that another phone has changed', async () => {
    await draft.saveFields({ notes: 'Phone B' }, { baseRevision: 1 });

    await expect(draft.discardRevision(1)).rejects.toMatchObject(CONFLICT);
  });

  test('is not undone by a late save from the same phone', async () => {
    await draft.discardRevision(1, ['late']);

    await draft.saveFields({ notes: 'Late' }, { saveId: 'late', baseRevision: 1 });

    expect(await draft.readConsultation()).toBeUndefined();
  });

  test('does not lose a later save from another phone', async () => {
    await draft.discardRevision(1);

    await draft.saveFields({ notes: 'Phone B' }, { baseRevision: 1 });

    expect(await draft.readConsultation()).toMatchObject({ state: 'draft', notes: 'Phone B' });
  });

  test('protects a restarted draft from a save based on the discarded one', async () => {
    await draft.discardRevision(1);
    await draft.saveFields({ notes: 'Restarted' });

    await expect(draft.saveFields({ notes: 'Phone B' }, { baseRevision: 1 })).rejects.toMatchObject(CONFLICT);
  });
});

describe('clips', () => {
  test('attaches a clip once, and a text save neither conflicts with it nor drops it', async () => {
    await draft.saveFields({});
    const key = await draft.uploadClip();
    await associate.api.completeMediaUpload({ key });

    await draft.saveFields({ notes: 'Later' }, { baseRevision: 1 });

    expect(await draft.readConsultation()).toMatchObject({ audioKeys: [key], audioDurations: { [key]: 30 } });
  });

  test('detaches only the removed clip', async () => {
    await draft.saveFields({});
    const removedKey = await draft.uploadClip();
    const keptKey = await draft.uploadClip();

    await associate.api.removeMedia({ key: removedKey });

    expect(await draft.readConsultation()).toEqual(
      expect.objectContaining({ audioKeys: [keptKey], audioDurations: { [keptKey]: 30 }, revision: 1 }),
    );
  });

  test('does not complete a clip that has no stored draft', async () => {
    await expect(draft.uploadClip()).rejects.toMatchObject({ reason: 'draft_missing' });
  });

  test('rejects a clip of more than ten minutes', async () => {
    const request = {
      ...draft.clipParent,
      key: randomUUID(),
      sizeBytes: 1,
      durationSeconds: LIMITS.clipDurationSeconds + 1,
    };

    await expect(associate.api.startMediaUpload(request)).rejects.toMatchObject({ reason: 'clip_too_long' });
  });
});
