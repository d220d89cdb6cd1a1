import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { createDocument, readDocument } from '../support/admin';
import { createTestPractice } from '../support/createTestPractice';
import { listAuditActions } from '../support/listAuditActions';

let testPractice, owner, patientId;

beforeAll(async () => {
  testPractice = await createTestPractice();
  owner = testPractice.owner;
  patientId = (await testPractice.createPatient()).id;
});

describe('measurements', () => {
  async function saveMeasurement({ measurementId = randomUUID(), ...fields } = {}) {
    const takenAt = Date.parse('2026-12-11T09:00Z');
    await owner.api.saveMeasurement({ measurementId, patientId, takenAt, values: { weightKg: 70 }, ...fields });
    return measurementId;
  }

  test.each([
    ['weight_invalid', { values: { weightKg: 400.1 } }],
    ['height_invalid', { values: { heightCm: 1.68 } }],
    ['measurement_empty', { values: {} }],
    ['date_in_future', { takenAt: Date.now() + 2 * DAY_MS }],
  ])('rejects an invalid measurement with %s', async (reason, fields) => {
    await expect(saveMeasurement(fields)).rejects.toMatchObject({ reason });
  });

  test('replaces every value in a correction', async () => {
    const measurementId = await saveMeasurement();

    await saveMeasurement({ measurementId, values: { heightCm: 177 } });

    expect(await readDocument(`measurements/${measurementId}`)).toMatchObject({ weightKg: null, heightCm: 177 });
  });

  test('audits each of saving and voiding once when repeated', async () => {
    const measurementId = await saveMeasurement();
    await saveMeasurement({ measurementId });
    await owner.api.voidMeasurement({ measurementId });
    await owner.api.voidMeasurement({ measurementId });

    expect(await listAuditActions(measurementId)).toEqual(['measurement_created', 'measurement_voided']);
  });

  test('keeps a voided measurement stored and unchanged', async () => {
    const measurementId = await saveMeasurement();
    await owner.api.voidMeasurement({ measurementId });

    const result = saveMeasurement({ measurementId, values: { weightKg: 71 } });

    await expect(result).rejects.toMatchObject({ reason: 'record_voided' });
    expect(await readDocument(`measurements/${measurementId}`)).toMatchObject({ weightKg: 70, voided: true });
  });

  test('rejects the id of a measurement of another patient', async () => {
    const measurementId = await saveMeasurement({ patientId: (await testPractice.createPatient()).id });

    await expect(saveMeasurement({ measurementId })).rejects.toMatchObject({ reason: 'not_allowed' });
  });
});

describe('test results', () => {
  const VALUES = [{ name: 'LDL', value: '130,0', unit: 'mg/dL', referenceRange: '< 116' }];

  async function saveTestResult({ testId = randomUUID(), ...fields } = {}) {
    const defaults = { patientId, name: 'Lipid panel', takenOn: '2026-12-11', values: VALUES };
    await owner.api.saveTestResult({ testId, ...defaults, ...fields });
    return testId;
  }

  function createMedia(fields = {}) {
    return createDocument('media', {
      generation: randomUUID(),
      practiceId: testPractice.practiceId,
      uploaderId: owner.id,
      state: 'complete',
      parentType: 'test',
      parentId: randomUUID(),
      patientId,
      contentType: 'application/pdf',
      sizeBytes: 100,
      ...fields,
    });
  }

  test('stores values as typed, with the creation time', async () => {
    const testId = await saveTestResult();

    expect(await readDocument(`tests/${testId}`)).toMatchObject({ values: VALUES, createdAt: expect.any(Timestamp) });
  });

  test('requires a value or a file', async () => {
    await expect(saveTestResult({ values: [] })).rejects.toMatchObject({ reason: 'test_empty' });
  });

  test('audits each of saving and voiding once when repeated', async () => {
    const testId = await saveTestResult();
    await saveTestResult({ testId });
    await owner.api.voidTestResult({ testId });
    await owner.api.voidTestResult({ testId });

    expect(await listAuditActions(testId)).toEqual(['test_created', 'test_voided']);
  });

  test('keeps the JSON of the computer version when only the name changes', async () => {
    const { id: testId } = await createDocument('tests', { patientId, takenOn: '2026-12-11', values: { LDL: 130 } });

    await saveTestResult({ testId, values: [{ name: 'LDL', value: '130' }] });

    expect(await readDocument(`tests/${testId}`)).toMatchObject({ name: 'Lipid panel', values: { LDL: 130 } });
  });

  test('attaches a complete upload and copies its content type', async () => {
    const { id: fileKey, parentId: testId } = await createMedia();

    await saveTestResult({ testId, fileKey, values: [] });

    expect(await readDocument(`tests/${testId}`)).toMatchObject({ fileKey, fileContentType: 'application/pdf' });
    expect(await readDocument(`media/${fileKey}`)).toMatchObject({ attached: true });
  });

  test.each([
    [{ state: 'uploading' }, 'upload_incomplete'],
    [{ parentId: 'other-test' }, 'not_allowed'],
    [{ patientId: 'other-patient' }, 'not_allowed'],
  ])('rejects an upload with %j as %s', async (mediaFields, reason) => {
    const testId = randomUUID();
    const { id: fileKey } = await createMedia({ parentId: testId, ...mediaFields });

    await expect(saveTestResult({ testId, fileKey })).rejects.toMatchObject({ reason });
  });
});
