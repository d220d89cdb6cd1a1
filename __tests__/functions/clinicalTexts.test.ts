import { randomUUID } from 'node:crypto';
import { getHistorySection, getPlanRevision, medicalHistorySchema, parseRecord } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore, readDocument } from '../support/admin';
import { createTestPractice } from '../support/createTestPractice';
import { listAuditActions } from '../support/listAuditActions';

let testPractice, owner, colleague, patientId;

beforeAll(async () => {
  testPractice = await createTestPractice();
  owner = testPractice.owner;
  colleague = await testPractice.createMember('owner');
});

describe('updateHistorySection', () => {
  beforeEach(async () => {
    patientId = (await testPractice.createPatient()).id;
  });

  function saveSection(member, section, text, baseRevision = 0) {
    return member.api.updateHistorySection({ patientId, edit: { section, text, baseRevision } });
  }

  function saveFromComputer(sections) {
    const fields = { patientId, sections, updatedAt: Timestamp.fromMillis(1000), updatedBy: colleague.id };
    return firestore.doc(`medicalHistories/${patientId}`).set(fields, { merge: true });
  }

  async function readSection(section) {
    const document = await firestore.doc(`medicalHistories/${patientId}`).get();
    return getHistorySection(parseRecord(medicalHistorySchema, document), section);
  }

  test('keeps the text and author of sections that colleagues edit separately', async () => {
    await saveSection(owner, 'allergies', 'Peanuts');
    await saveSection(colleague, 'habits', 'Runs');

    expect(await readSection('allergies')).toMatchObject({ text: 'Peanuts', updatedBy: owner.id });
    expect(await readSection('habits')).toMatchObject({ text: 'Runs', updatedBy: colleague.id });
    expect(await readSection('conditions')).toEqual({ text: '', revision: 0, updatedAt: null, updatedBy: null });
  });

  test('rejects a stale revision and returns the stored text', async () => {
    await saveSection(colleague, 'allergies', 'Peanuts');

    const result = saveSection(owner, 'allergies', 'Shellfish');

    const details = { reason: 'revision_conflict', fields: { allergies: 'Peanuts' } };
    await expect(result).rejects.toMatchObject({ details });
    expect((await readSection('allergies')).text).toBe('Peanuts');
  });

  test('accepts a save on the revision that a conflict returned', async () => {
    await saveSection(colleague, 'allergies', 'Peanuts');
    const conflict = await saveSection(owner, 'allergies', 'Shellfish').catch((error) => error.details);

    await saveSection(owner, 'allergies', 'Peanuts, shellfish', conflict.revision);

    expect((await readSection('allergies')).text).toBe('Peanuts, shellfish');
  });

  test('does not overwrite an edit from the computer version', async () => {
    await saveSection(owner, 'allergies', 'Peanuts');
    const { revision } = await readSection('allergies');
    await saveFromComputer({ allergies: 'Peanuts, sesame' });

    const result = saveSection(owner, 'allergies', 'Peanuts, egg', revision);

    await expect(result).rejects.toMatchObject({ reason: 'revision_conflict' });
  });

  test('keeps the author and time of a computer edit when another section is saved', async () => {
    await saveFromComputer({ allergies: ['Peanuts', 'sesame'] });

    await saveSection(owner, 'habits', 'Runs');

    const expectedSection = { text: 'Peanuts, sesame', updatedAt: 1000, updatedBy: colleague.id };
    expect(await readSection('allergies')).toMatchObject(expectedSection);
  });

  test('sets pregnant and keeps every stored section', async () => {
    const sections = { allergies: 'Peanuts', surgeries: 'Appendectomy' };
    await saveFromComputer(sections);

    await owner.api.updateHistorySection({ patientId, pregnant: true });

    expect(await readDocument(`medicalHistories/${patientId}`)).toMatchObject({ pregnant: true, sections });
  });

  test('adds one audit event when repeated', async () => {
    await saveSection(owner, 'allergies', 'Peanuts');
    await saveSection(owner, 'allergies', 'Peanuts');

    expect(await listAuditActions(patientId)).toEqual(['history_updated']);
  });

  test('returns no stored text to a member without clinical.view', async () => {
    const assistant = await testPractice.createMember('assistant', { permissions: ['clinical.edit'] });
    await saveSection(owner, 'allergies', 'Peanuts');

    await expect(saveSection(assistant, 'allergies', 'Egg')).rejects.toHaveProperty('details', {
      reason: 'not_allowed',
    });
  });
});

describe('plans', () => {
  const TEXTS = { title: 'Mediterranean', goals: 'Reach 70 kg', content: 'Legumes', startDate: '2027-01-04' };

  beforeAll(async () => {
    patientId = (await testPractice.createPatient()).id;
  });

  async function savePlan({ planId = randomUUID(), ...fields } = {}) {
    await owner.api.savePlan({ planId, patientId, baseRevision: 0, ...TEXTS, ...fields });
    return planId;
  }

  test('audits each of creating, editing and archiving once when repeated', async () => {
    const planId = await savePlan();
    await savePlan({ planId });
    const edit = { planId, goals: 'Reach 68 kg', baseRevision: getPlanRevision(TEXTS) };
    await savePlan(edit);
    await savePlan(edit);
    await owner.api.archivePlan({ planId });
    await owner.api.archivePlan({ planId });

    expect(await listAuditActions(planId)).toEqual(['plan_archived', 'plan_created', 'plan_updated']);
  });

  test('does not overwrite an edit from the computer version', async () => {
    const planId = await savePlan();
    await firestore.doc(`plans/${planId}`).update({ content: 'Fish' });

    const result = savePlan({ planId, goals: 'Reach 68 kg', baseRevision: getPlanRevision(TEXTS) });

    const details = { reason: 'revision_conflict', fields: { ...TEXTS, content: 'Fish' } };
    await expect(result).rejects.toMatchObject({ details });
  });

  test('saves an edit to a plan that was archived meanwhile, and keeps it archived', async () => {
    const planId = await savePlan();
    await colleague.api.archivePlan({ planId });

    await savePlan({ planId, goals: 'Reach 68 kg', baseRevision: getPlanRevision(TEXTS) });

    expect(await readDocument(`plans/${planId}`)).toMatchObject({ goals: 'Reach 68 kg', state: 'archived' });
  });
});
