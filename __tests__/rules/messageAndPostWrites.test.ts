import { LIMITS, PERMISSIONS } from '@sorrel/domain';
import {
  buildMembershipEntry,
  buildMessage,
  buildReply,
  buildThread,
  buildUser,
  omitField,
  PRACTICE_ID,
} from './support/documentBuilders';
import { setUpRulesEnvironment } from './support/setUpRulesEnvironment';

const MESSAGES_PATH = 'conversations/conversation/messages';
const REPLIES_PATH = 'communityThreads/thread/replies';
const UPLOAD = { uploaderId: 'owner', state: 'complete', parentType: 'conversation', parentId: 'conversation' };

const { getClient, seedDocuments } = setUpRulesEnvironment();

function addAsOwner(collectionPath, fields) {
  return getClient('owner').addDocument(collectionPath, fields);
}

beforeAll(() =>
  seedDocuments({
    ...buildMembershipEntry('owner', 'owner'),
    ...buildMembershipEntry('colleague', 'owner', { permissions: PERMISSIONS.filter((name) => name !== 'chat') }),
    'users/owner': buildUser('owner'),
    'users/colleague': buildUser('colleague'),
    'communityMembers/owner': {},
    'communityThreads/thread': buildThread('owner'),
    [`${REPLIES_PATH}/colleagueReply`]: buildReply('colleague', 'thread'),
    'conversations/conversation': { practiceId: PRACTICE_ID, staffIds: ['owner', 'colleague'], memberIds: ['patient'] },
    'media/ownUpload': UPLOAD,
    'media/colleagueUpload': { ...UPLOAD, uploaderId: 'colleague' },
    'media/incompleteUpload': { ...UPLOAD, state: 'uploading' },
    'media/otherConversationUpload': { ...UPLOAD, parentId: 'otherConversation' },
    'media/consultationUpload': { ...UPLOAD, parentType: 'consultation' },
  }),
);

describe.each([
  ['message', MESSAGES_PATH, buildMessage('owner'), { text: LIMITS.messageLength }],
  ['thread', 'communityThreads', buildThread('owner'), { title: LIMITS.nameLength, body: LIMITS.postLength }],
  ['reply', REPLIES_PATH, buildReply('owner', 'thread'), { body: LIMITS.postLength }],
])('%s fields', (_documentType, collectionPath, fields, maxLengths) => {
  test.each(Object.entries(maxLengths))('limits %s to %i UTF-16 code units', async (field, maxLength) => {
    const longestText = '🥦'.repeat(maxLength / 2);

    expect(await addAsOwner(collectionPath, { ...fields, [field]: longestText })).toBe('allowed');
    expect(await addAsOwner(collectionPath, { ...fields, [field]: `${longestText}a` })).toBe('denied');
  });

  describe.each(Object.keys(maxLengths))('%s', (field) => {
    test.each([[''], [' \n '], [null], [['text']]])('denies the value %j', async (value) => {
      expect(await addAsOwner(collectionPath, { ...fields, [field]: value })).toBe('denied');
    });
  });

  test.each(Object.keys(fields))('requires %s', async (field) => {
    expect(await addAsOwner(collectionPath, omitField(fields, field))).toBe('denied');
  });

  test('denies an extra field', async () => {
    expect(await addAsOwner(collectionPath, { ...fields, pinned: true })).toBe('denied');
  });

  test('denies a client timestamp', async () => {
    expect(await addAsOwner(collectionPath, { ...fields, createdAt: new Date(0) })).toBe('denied');
  });

  test('denies a second write to the same id', async () => {
    expect(await getClient('owner').setDocument(`${collectionPath}/replayed`, fields)).toBe('allowed');
    expect(await getClient('owner').setDocument(`${collectionPath}/replayed`, fields)).toBe('denied');
  });
});

describe('message sender', () => {
  test.each(['colleague', 'patient'])('denies the forged senderId %s', async (senderId) => {
    expect(await addAsOwner(MESSAGES_PATH, buildMessage(senderId))).toBe('denied');
  });

  test.each([
    ['a user in staffIds without `chat`', 'colleague'],
    ['an account whose id is in memberIds', 'patient'],
  ])('denies %s', async (_description, userId) => {
    expect(await getClient(userId).addDocument(MESSAGES_PATH, buildMessage(userId))).toBe('denied');
  });
});

describe('message attachment', () => {
  const fields = { ...buildMessage('owner'), kind: 'file', text: '', fileKey: 'ownUpload', fileName: 'Plan.pdf' };

  test.each([
    ['a file with no caption', {}],
    ['an image with a caption', { kind: 'image', text: 'Portion sizes' }],
    ['a file name at the length limit', { fileName: 'a'.repeat(LIMITS.nameLength) }],
  ])('allows %s', async (_description, overrides) => {
    expect(await addAsOwner(MESSAGES_PATH, { ...fields, ...overrides })).toBe('allowed');
  });

  test.each([
    ['the upload of another user', { fileKey: 'colleagueUpload' }],
    ['an upload of another conversation', { fileKey: 'otherConversationUpload' }],
    ['an upload of a consultation with the same id', { fileKey: 'consultationUpload' }],
    ['an incomplete upload', { fileKey: 'incompleteUpload' }],
    ['an unknown file key', { fileKey: 'missing' }],
    ['a file key with a path separator', { fileKey: 'ownUpload/' }],
    ['a null file key', { fileKey: null }],
    ['a null file name', { fileName: null }],
    ['a file name over the length limit', { fileName: 'a'.repeat(LIMITS.nameLength + 1) }],
    ['a caption over the length limit', { text: 'a'.repeat(LIMITS.messageLength + 1) }],
    ['an unknown kind', { kind: 'audio' }],
    ['a file key on a text message', { kind: 'text', text: 'Hello', fileKey: 'colleagueUpload', fileName: null }],
    ['a file name on a text message', { kind: 'text', text: 'Hello', fileKey: null }],
  ])('denies %s', async (_description, overrides) => {
    expect(await addAsOwner(MESSAGES_PATH, { ...fields, ...overrides })).toBe('denied');
  });
});

describe.each([
  ['thread', 'communityThreads', buildThread('owner')],
  ['reply', REPLIES_PATH, buildReply('owner', 'thread')],
])('%s author and derived fields', (_documentType, collectionPath, fields) => {
  test.each([
    { authorId: 'colleague' },
    { authorName: buildUser('colleague').displayName },
    { replyCount: 10 },
    { reported: false },
  ])('denies the forged value %j', async (overrides) => {
    expect(await addAsOwner(collectionPath, { ...fields, ...overrides })).toBe('denied');
  });
});

describe('reply and its thread', () => {
  test('denies a threadId that differs from the parent id', async () => {
    expect(await addAsOwner(REPLIES_PATH, buildReply('owner', 'otherThread'))).toBe('denied');
  });

  test('denies a reply to a deleted thread', async () => {
    expect(await addAsOwner('communityThreads/deleted/replies', buildReply('owner', 'deleted'))).toBe('denied');
  });

  test('denies the author of a thread the deletion of another user’s reply', async () => {
    expect(await getClient('owner').deleteDocument(`${REPLIES_PATH}/colleagueReply`)).toBe('denied');
  });
});
