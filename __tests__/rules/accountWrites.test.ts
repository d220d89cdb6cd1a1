import { LANGUAGES, LIMITS, NOTIFICATION_KINDS, PERMISSIONS } from '@sorrel/domain';
import { deleteField, serverTimestamp } from 'firebase/firestore';
import { buildMembershipEntry, buildTemplate, buildUser, omitField, PRACTICE_ID } from './support/documentBuilders';
import { setUpRulesEnvironment } from './support/setUpRulesEnvironment';

const { getClient, seedDocuments } = setUpRulesEnvironment();

beforeAll(() =>
  seedDocuments({
    ...buildMembershipEntry('owner', 'owner'),
    ...buildMembershipEntry('assistant', 'assistant'),
    [`practices/${PRACTICE_ID}`]: { calendarConnected: false, paymentsConnected: false },
    'users/owner': buildUser('owner'),
    'notificationEvents/event': { userId: 'owner', targetId: 'appointment', read: false },
  }),
);

describe('profile', () => {
  test.each([
    ['a display name at the length limit', { displayName: 'é'.repeat(LIMITS.nameLength) }],
    ...[...LANGUAGES, null].map((language) => [`language ${language}`, { language }]),
    ...NOTIFICATION_KINDS.map((kind) => [`the ${kind} toggle`, { [`notificationSettings.${kind}`]: false }]),
  ])('allows %s', async (_description, changes) => {
    expect(await getClient('owner').updateDocument('users/owner', changes)).toBe('allowed');
  });

  test.each([
    ['an empty display name', { displayName: '' }],
    ['a whitespace-only display name', { displayName: '   ' }],
    ['a display name over the length limit', { displayName: 'a'.repeat(LIMITS.nameLength + 1) }],
    ['a non-string display name', { displayName: ['Irene'] }],
    ['deleting the display name', { displayName: deleteField() }],
    ['an unsupported language', { language: 'fr' }],
    ['an unknown toggle', { 'notificationSettings.marketing': true }],
    ['a non-boolean toggle', { 'notificationSettings.booking': 'off' }],
    ['non-map notification settings', { notificationSettings: [true] }],
    ['a changed email', { email: 'other@sorrel.test' }],
    ['deleting the email', { email: deleteField() }],
    ['an extra field beside a valid change', { displayName: 'Irene', role: 'owner' }],
  ])('denies %s', async (_description, changes) => {
    expect(await getClient('owner').updateDocument('users/owner', changes)).toBe('denied');
  });

  test('denies an overwrite that drops server-written fields', async () => {
    expect(await getClient('owner').setDocument('users/owner', { displayName: 'Irene' })).toBe('denied');
  });

  test('allows a user with no document to create it with editable fields only', async () => {
    const { setDocument } = getClient('newUser');

    expect(await setDocument('users/newUser', { email: 'owner@sorrel.test' }, { merge: true })).toBe('denied');
    expect(await setDocument('users/newUser', { language: 'pt' }, { merge: true })).toBe('allowed');
  });

  test('denies creating the document of another user', async () => {
    expect(await getClient('owner').setDocument('users/assistant', { language: 'pt' })).toBe('denied');
  });
});

describe('device registration', () => {
  test.each([
    ['no fields', {}],
    ['a client timestamp', { registeredAt: new Date(0) }],
    ['an extra field', { registeredAt: serverTimestamp(), userId: 'assistant' }],
  ])('denies %s', async (_description, fields) => {
    expect(await getClient('owner').addDocument('users/owner/devices', fields)).toBe('denied');
  });
});

describe('note template', () => {
  const addTemplate = (fields) => getClient('owner').addDocument('users/owner/noteTemplates', fields);

  test.each([
    ['name', LIMITS.nameLength],
    ...['reason', 'notes', 'assessment', 'planChanges'].map((field) => [field, LIMITS.clinicalTextLength]),
  ])('limits %s to %i characters', async (field, maxLength) => {
    expect(await addTemplate({ ...buildTemplate(), [field]: 'é'.repeat(maxLength) })).toBe('allowed');
    expect(await addTemplate({ ...buildTemplate(), [field]: 'é'.repeat(maxLength + 1) })).toBe('denied');
  });

  test.each([
    ['an empty name', { ...buildTemplate(), name: '' }],
    ['a non-string field', { ...buildTemplate(), notes: null }],
    ['a missing field', omitField(buildTemplate(), 'notes')],
    ['an extra field', { ...buildTemplate(), patientId: 'patient' }],
  ])('denies %s', async (_description, fields) => {
    expect(await addTemplate(fields)).toBe('denied');
  });
});

describe('notification event', () => {
  test.each([
    ['a non-boolean `read`', { read: 'yes' }],
    ['deleting `read`', { read: deleteField() }],
    ['a changed recipient', { read: true, userId: 'assistant' }],
    ['a changed target', { read: true, targetId: 'otherAppointment' }],
  ])('denies %s', async (_description, changes) => {
    expect(await getClient('owner').updateDocument('notificationEvents/event', changes)).toBe('denied');
  });
});

describe('roles, permissions, connection flags and paid features', () => {
  const ownerMembership = { practiceId: PRACTICE_ID, role: 'owner', permissions: PERMISSIONS };

  test.each([
    ['assistant', `memberships/${PRACTICE_ID}_assistant`, { role: 'owner' }],
    ['assistant', `memberships/${PRACTICE_ID}_assistant`, { permissions: ['clinical.view'] }],
    ['assistant', 'communityMembers/assistant', {}],
    ['owner', `memberships/${PRACTICE_ID}_assistant`, { role: 'associate' }],
    ['nonMember', `memberships/${PRACTICE_ID}_nonMember`, { ...ownerMembership, userId: 'nonMember' }],
    ['owner', `practices/${PRACTICE_ID}`, { calendarConnected: true }],
    ['owner', `practices/${PRACTICE_ID}`, { paymentsConnected: true }],
    ['owner', `practices/${PRACTICE_ID}`, { subscription: 'premium' }],
    ['owner', 'users/owner', { subscription: 'premium' }],
  ])('denies %s a write to %s of %j', async (userId, documentPath, fields) => {
    expect(await getClient(userId).setDocument(documentPath, fields, { merge: true })).toBe('denied');
  });
});
