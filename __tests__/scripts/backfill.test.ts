import { Timestamp } from 'firebase-admin/firestore';
import { backfillDerivedFields } from '../../scripts/backfill/backfillDerivedFields';
import { setUpIsolatedProject } from '../support/setUpIsolatedProject';

const [practiceId, patientId, userId] = ['practice', 'patient', 'user'];
const patientName = 'Lucía Fernández';
const now = Timestamp.fromMillis(Date.now());
const PATIENT = { practiceId, firstName: 'Lucía', lastName: 'Fernández', archived: false };
const PAYMENT = { practiceId, patientId, amount: 50, currency: 'USD', state: 'approved', paidAt: now };
const DOCUMENTS = {
  'practices/practice': { timezone: 'Europe/Madrid', currency: 'EUR' },
  'users/user': { displayName: 'Irene Castro' },
  'users/user/devices/token': { registeredAt: now },
  'memberships/practice_user': {
    practiceId,
    userId,
    role: 'owner',
    permissions: ['schedule.view', 'chat', 'community'],
  },
  'patients/patient': PATIENT,
  'appointments/booking': {
    practiceId,
    patientId,
    providerUserId: userId,
    start: now,
    durationMin: 30,
    state: 'pending',
    source: 'patient_booking',
  },
  'measurements/first': { patientId, takenAt: now, weightKg: 70 },
  'payments/payment': PAYMENT,
  'conversations/direct': { practiceId, kind: 'direct', memberIds: [patientId], staffIds: [userId] },
  'conversations/direct/messages/first': { senderId: patientId, text: 'Hello', createdAt: now },
  'communityThreads/thread': { authorId: userId, createdAt: now },
  'communityThreads/thread/replies/first': { authorId: userId, createdAt: now },
};

const { connection, resetDocuments, readDocument, readUpdateTimes } = setUpIsolatedProject();

describe('after a backfill', () => {
  beforeAll(async () => {
    await resetDocuments(DOCUMENTS);
    await backfillDerivedFields(connection, jest.fn());
  });

  test.each([
    ['memberships/practice_user', { displayName: 'Irene Castro' }],
    ['communityMembers/user', { membershipIds: ['practice_user'] }],
    ['patients/patient', { searchTokens: { lucia: true }, nameSortKey: expect.stringContaining('fernandez') }],
    ['appointments/booking', { patientName }],
    ['measurementSeries/patient', { measurements: [{ id: 'first', weightKg: 70 }] }],
    ['payments/payment', { patientName, effectiveAt: now }],
    ['practices/practice', { paymentCurrencies: ['USD'] }],
    [
      'conversations/direct',
      { memberNames: { patient: patientName }, lastMessage: { text: 'Hello' }, lastActivityAt: now },
    ],
    ['communityThreads/thread', { replyCount: 1 }],
  ])('%s has its derived fields', async (documentPath, expectedFields) => {
    expect(await readDocument(documentPath)).toMatchObject(expectedFields);
  });

  test('no notification event or push exists', async () => {
    const createdPaths = Object.keys(await readUpdateTimes()).filter((documentPath) => !(documentPath in DOCUMENTS));

    expect(createdPaths).toEqual(['communityMembers/user', 'measurementSeries/patient']);
  });

  test('a second run writes nothing', async () => {
    const updateTimes = await readUpdateTimes();

    await backfillDerivedFields(connection, jest.fn());

    expect(await readUpdateTimes()).toEqual(updateTimes);
  });
});

test('processes a collection page by page', async () => {
  await resetDocuments({ 'patients/a': PATIENT, 'patients/b': PATIENT, 'patients/c': PATIENT });
  const logProgress = jest.fn();

  await backfillDerivedFields(connection, logProgress, 2);

  expect(logProgress.mock.calls.flat()).toEqual(['patients: 2 processed', 'patients: 3 processed']);
  expect(await readDocument('patients/c')).toHaveProperty('nameSortKey');
});

test('reports a failed document and still processes the later ones', async () => {
  await resetDocuments({ 'payments/first': PAYMENT, 'payments/second': PAYMENT });
  jest.spyOn(connection.firestore, 'runTransaction').mockRejectedValueOnce(new Error('Firestore unavailable'));
  const logProgress = jest.fn();

  await expect(backfillDerivedFields(connection, logProgress, 1)).rejects.toThrow('Failed document count: 1');

  expect(logProgress).toHaveBeenCalledWith(expect.stringContaining('payments/first failed'));
  expect(await readDocument('payments/second')).toMatchObject({ effectiveAt: now });
});

test('does not fail on a patient id that is not a path segment', async () => {
  await resetDocuments({
    'appointments/booking': { ...DOCUMENTS['appointments/booking'], patientId: 'a/b' },
    'payments/payment': { ...PAYMENT, patientId: 'a/b' },
    'conversations/direct': { ...DOCUMENTS['conversations/direct'], memberIds: ['a/b'] },
  });

  await expect(backfillDerivedFields(connection, jest.fn())).resolves.toBeUndefined();
});
