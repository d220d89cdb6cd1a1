import { syncMembershipDerivedFields } from '../../functions/src/members/syncMembershipDerivedFields';
import { createDocument, firestore, readDocument } from '../support/admin';
import { createServerContext } from '../support/createApi';
import { createTestPractice, createTestUser } from '../support/createTestPractice';
import { waitUntil } from '../support/waitUntil';

function expectDisplayName({ membershipId }, displayName) {
  return waitUntil(async () =>
    expect(await readDocument(`memberships/${membershipId}`)).toMatchObject({ displayName }),
  );
}

function expectCommunityMember(user, expectedDocument) {
  return waitUntil(async () => expect(await readDocument(`communityMembers/${user.id}`)).toEqual(expectedDocument));
}

async function createUserWithTwoMemberships() {
  const [{ owner }, secondPractice] = await Promise.all([createTestPractice(), createTestPractice()]);
  return [owner, await secondPractice.createMember('associate', { user: owner })];
}

async function createMemberWithoutDerivedData() {
  const user = await createTestUser({ displayName: 'Dana Brooks' });
  const fields = { practiceId: 'practice', userId: user.id, role: 'associate', permissions: ['community'] };
  const membership = await createDocument('memberships', { id: `practice_${user.id}`, ...fields });
  return { ...user, membershipId: membership.id };
}

test('a new membership gets the display name of its user', async () => {
  const member = await createMemberWithoutDerivedData();

  await expectDisplayName(member, 'Dana Brooks');
});

test('a new membership with the community permission grants community access', async () => {
  const member = await createMemberWithoutDerivedData();

  await expectCommunityMember(member, { membershipIds: [member.membershipId] });
});

test('a changed display name reaches every membership of the user', async () => {
  const [owner, associate] = await createUserWithTwoMemberships();
  await Promise.all([expectDisplayName(owner, 'Irene Castro'), expectDisplayName(associate, 'Irene Castro')]);

  await firestore.doc(`users/${owner.id}`).update({ displayName: 'Irene Castro Gil' });

  await Promise.all([expectDisplayName(owner, 'Irene Castro Gil'), expectDisplayName(associate, 'Irene Castro Gil')]);
});

test('community access lasts until no membership grants it', async () => {
  const [owner, associate] = await createUserWithTwoMemberships();
  const membershipIds = expect.arrayContaining([owner.membershipId, associate.membershipId]);
  await expectCommunityMember(owner, { membershipIds });

  await firestore.doc(`memberships/${owner.membershipId}`).update({ permissions: ['chat'] });
  await expectCommunityMember(owner, { membershipIds: [associate.membershipId] });

  await firestore.doc(`memberships/${associate.membershipId}`).delete();
  await expectCommunityMember(owner, undefined);
});

test('a deleted membership leaves its display name in the practice', async () => {
  const { owner, practiceId } = await createTestPractice();

  await firestore.doc(`memberships/${owner.membershipId}`).delete();

  await waitUntil(async () =>
    expect((await readDocument(`practices/${practiceId}`)).formerMemberNames).toEqual({ [owner.id]: 'Irene Castro' }),
  );
});

test('a duplicate delivery writes nothing', async () => {
  const { owner } = await createTestPractice();
  const references = [`memberships/${owner.membershipId}`, `communityMembers/${owner.id}`].map((path) =>
    firestore.doc(path),
  );
  const listUpdateTimes = async () => (await firestore.getAll(...references)).map(({ updateTime }) => updateTime);
  await expectDisplayName(owner, 'Irene Castro');
  const updateTimes = await listUpdateTimes();

  await syncMembershipDerivedFields(createServerContext(), owner.membershipId);

  expect(await listUpdateTimes()).toEqual(updateTimes);
});
