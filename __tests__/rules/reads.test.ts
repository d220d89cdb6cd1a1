import { PERMISSIONS } from '@sorrel/domain';
import { limit, orderBy, Timestamp, where } from 'firebase/firestore';
import { buildMembershipEntry, PRACTICE_ID as practiceId } from './support/documentBuilders';
import { setUpRulesEnvironment } from './support/setUpRulesEnvironment';

const { getClient, seedDocuments } = setUpRulesEnvironment();
const OWN_DRAFT = { authorId: 'associate', state: 'draft' };

function buildRangeConstraints(field) {
  return [where(field, '>=', Timestamp.fromMillis(0)), where(field, '<', Timestamp.now())];
}

beforeAll(() =>
  seedDocuments({
    ...buildMembershipEntry('owner', 'owner'),
    ...buildMembershipEntry('assistant', 'assistant'),
    ...buildMembershipEntry('assistant', 'owner', { practiceId: 'otherPractice' }),
    ...buildMembershipEntry('associate', 'associate'),
    ...buildMembershipEntry('otherPracticeOwner', 'owner', { practiceId: 'otherPractice' }),
    ...buildMembershipEntry('intern', 'intern', { permissions: PERMISSIONS }),
    'patients/assigned': { practiceId, assignedUserId: 'associate' },
    'patients/reassigned': { practiceId, assignedUserId: 'colleague' },
    'patients/nullAssignee': { practiceId, assignedUserId: null },
    'patients/noAssigneeField': { practiceId },
    'consultations/draft_associate': { ...OWN_DRAFT, practiceId, patientId: 'reassigned' },
    'consultations/signed_associate': { ...OWN_DRAFT, practiceId, patientId: 'reassigned', state: 'signed' },
    'measurements/orphan': { patientId: 'deleted', practiceId },
    'payments/approved': { practiceId, state: 'approved', currency: 'EUR', amount: 50, effectiveAt: new Date(1) },
  }),
);

describe.each(['nullAssignee', 'noAssigneeField'])('unassigned patient (%s)', (patientId) => {
  test.each([
    ['owner', 'allowed', 'allowed'],
    ['assistant', 'allowed', 'denied'],
    ['associate', 'denied', 'denied'],
    ['nonMember', 'denied', 'denied'],
    [null, 'denied', 'denied'],
  ])('user %s is %s the patient and %s the measurements', async (userId, patientDecision, clinicalDecision) => {
    expect(await getClient(userId).getDocument(`patients/${patientId}`)).toBe(patientDecision);
    expect(await getClient(userId).listDocuments('measurements', { patientId })).toBe(clinicalDecision);
  });
});

describe('list queries', () => {
  const searchFilters = { practiceId, archived: false, 'searchTokens.bel': true };

  test.each([
    ['owner', 'allowed', 'patients', searchFilters],
    ['associate', 'allowed', 'patients', { ...searchFilters, assignedUserId: 'associate' }],
    ['associate', 'denied', 'patients', searchFilters],
    ['associate', 'denied', 'patients', { assignedUserId: 'associate' }],
    ['associate', 'denied', 'appointments', { practiceId, patientId: 'assigned' }],
    ['associate', 'allowed', 'consultations', { ...OWN_DRAFT, practiceId }],
    ['associate', 'allowed', 'consultations', { ...OWN_DRAFT, patientId: 'reassigned' }],
    ['associate', 'denied', 'consultations', OWN_DRAFT],
    ['associate', 'denied', 'consultations', { authorId: 'associate', practiceId }],
    ['owner', 'denied', 'consultations', { patientId: 'reassigned' }],
    ['owner', 'denied', 'consultations', { practiceId, state: 'draft' }],
    ['owner', 'allowed', 'payments', { practiceId, patientId: 'assigned' }],
    ['owner', 'denied', 'payments', { patientId: 'assigned' }],
    ['owner', 'allowed', 'auditEvents', { practiceId, patientId: 'assigned' }],
    ['owner', 'denied', 'conversations', { practiceId }],
    ['owner', 'denied', 'notificationEvents', { practiceId }],
    ['owner', 'denied', 'memberships', { userId: 'assistant' }],
    ['assistant', 'allowed', 'memberships', { userId: 'assistant' }],
    ['nonMember', 'allowed', 'memberships', { userId: 'nonMember' }],
  ])('%s is %s %s filtered by %j', async (userId, expectedDecision, collectionPath, filters) => {
    expect(await getClient(userId).listDocuments(collectionPath, filters)).toBe(expectedDecision);
  });

  test.each(['memberships', 'patients', 'appointments', 'measurements', 'consultations', 'payments', 'auditEvents'])(
    'denies an unfiltered query on %s',
    async (collectionPath) => {
      expect(await getClient('owner').listDocuments(collectionPath)).toBe('denied');
    },
  );

  test.each(['messages', 'replies', 'devices', 'pushMessages', 'noteTemplates', 'chunks'])(
    'denies a collection group query on %s',
    async (collectionId) => {
      expect(await getClient('owner').listCollectionGroup(collectionId)).toBe('denied');
    },
  );

  test('allows the agenda query, with its time range, order and limit', async () => {
    const filters = { practiceId, providerUserId: 'associate' };
    const constraints = [...buildRangeConstraints('start'), orderBy('start'), limit(50)];

    expect(await getClient('associate').listDocuments('appointments', filters, constraints)).toBe('allowed');
  });

  test('denies an `in` filter that includes one out-of-scope patient', async () => {
    const constraints = [where('patientId', 'in', ['assigned', 'reassigned'])];

    expect(await getClient('associate').listDocuments('measurements', {}, constraints)).toBe('denied');
  });
});

describe('payment aggregation', () => {
  const filters = { state: 'approved', currency: 'EUR' };
  const constraints = buildRangeConstraints('effectiveAt');

  test.each([
    ['owner', 'allowed'],
    ['assistant', 'allowed'],
    ['associate', 'denied'],
    ['otherPracticeOwner', 'denied'],
    ['nonMember', 'denied'],
    [null, 'denied'],
  ])('user %s is %s the total of a period', async (userId, expectedDecision) => {
    const decision = await getClient(userId).aggregateAmounts('payments', { ...filters, practiceId }, constraints);

    expect(decision).toBe(expectedDecision);
  });

  test('denies a total across practices', async () => {
    expect(await getClient('owner').aggregateAmounts('payments', filters, constraints)).toBe('denied');
  });
});

describe('document reads', () => {
  test.each([
    ['an own draft after the patient is reassigned', 'allowed', 'associate', 'consultations/draft_associate'],
    ['an own signed note after the patient is reassigned', 'denied', 'associate', 'consultations/signed_associate'],
    ['an own draft id before the first save', 'allowed', 'associate', 'consultations/missing_associate'],
    ['the unused draft id of another author', 'denied', 'owner', 'consultations/missing_associate'],
    ['an unused draft id that matches the user id as a pattern', 'denied', '.*', 'consultations/missing_associate'],
    ['the unwritten history of a patient in scope', 'allowed', 'associate', 'medicalHistories/assigned'],
    ['the unwritten history of a patient out of scope', 'denied', 'associate', 'medicalHistories/reassigned'],
    ['a patient that does not exist', 'denied', 'owner', 'patients/missing'],
    ['a clinical record whose patient is deleted', 'denied', 'owner', 'measurements/orphan'],
    ['a history, with `clinical.view` in another practice only', 'denied', 'assistant', 'medicalHistories/assigned'],
    ['the membership of a colleague in another practice', 'denied', 'owner', 'memberships/otherPractice_assistant'],
    ['the patient of a colleague, with an unknown role', 'denied', 'intern', 'patients/assigned'],
  ])('reading %s is %s', async (_description, expectedDecision, userId, documentPath) => {
    expect(await getClient(userId).getDocument(documentPath)).toBe(expectedDecision);
  });

  test('denies the first read after the membership is deleted', async () => {
    await seedDocuments(buildMembershipEntry('formerOwner', 'owner'));
    expect(await getClient('formerOwner').getDocument('patients/assigned')).toBe('allowed');

    await seedDocuments({ [`memberships/${practiceId}_formerOwner`]: null });

    expect(await getClient('formerOwner').getDocument('patients/assigned')).toBe('denied');
  });
});
