import { syncMembershipDerivedFields } from '../../functions/src/members/syncMembershipDerivedFields';
import { firestore, readDocument } from '../support/admin';
import { createServerContext } from '../support/createApi';
import { createTestPractice } from '../support/createTestPractice';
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
