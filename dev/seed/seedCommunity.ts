import { HOUR_MS } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { SeedContext } from './SeedContext';

const COLLEAGUES = {
  beatriz: { authorId: 'colleague-beatriz-lemos', authorName: 'Beatriz Lemos' },
  hannah: { authorId: 'colleague-hannah-lindqvist', authorName: 'Hannah Lindqvist' },
  mateo: { authorId: 'colleague-mateo-quiroga', authorName: 'Mateo Quiroga' },
};

type SamplePost = [author: keyof typeof COLLEAGUES | 'owner', ageHours: number, body: string];

const THREADS: { id: string; title: string; post: SamplePost; replies: SamplePost[] }[] = [
  {
    id: 'night-shift-meals',
    title: 'Meal timing for rotating night shifts',
    post: [
      'hannah',
      5,
      'I see more and more nurses on rotating shifts. Do you keep their meals on daytime hours, or move them with the shift?',
    ],
    replies: [
      ['mateo', 4, 'Main meal before the shift, two light snacks overnight and a small breakfast before sleep.'],
      ['beatriz', 2, 'Same here. I also write two versions of the plan, one for each kind of week.'],
    ],
  },
  {
    id: 'reducing-no-shows',
    title: 'What has reduced your no-shows?',
    post: [
      'owner',
      30,
      'Most of our missed visits are second follow-ups. A reminder the day before helped a little. What else has worked for you?',
    ],
    replies: [
      ['beatriz', 28, 'Selling four visits as a pack. People book the next one before they leave.'],
      [
        'hannah',
        22,
        'A short check-in message halfway between visits. Many skip because they feel they have “failed”.',
      ],
      ['owner', 20, 'Thank you both. We’ll try the check-in message this month.'],
    ],
  },
  {
    id: 'fodmap-reintroduction',
    title: 'Low FODMAP: which group do you reintroduce first?',
    post: [
      'mateo',
      76,
      'I usually start with lactose because it is easy to dose. Does anyone let the patient choose the order?',
    ],
    replies: [['hannah', 70, 'I do. Starting with the food they miss most keeps them going through the whole phase.']],
  },
  {
    id: 'portable-scales',
    title: 'Portable bioimpedance scale for home visits',
    post: [
      'beatriz',
      150,
      'I need one that fits in a backpack and gives repeatable readings. What do you check before buying?',
    ],
    replies: [],
  },
];

export async function seedCommunity({ firestore, userIds, now }: SeedContext): Promise<void> {
  const ownerDocument = await firestore.doc(`users/${userIds.owner}`).get();
  const authors = { ...COLLEAGUES, owner: { authorId: userIds.owner, authorName: ownerDocument.get('displayName') } };

  function buildPost([author, ageHours, body]: SamplePost) {
    return { ...authors[author], body, createdAt: Timestamp.fromMillis(now - ageHours * HOUR_MS) };
  }

  const batch = firestore.batch();
  for (const { id, title, post, replies } of THREADS) {
    const reference = firestore.doc(`communityThreads/${id}`);
    batch.set(reference, { ...buildPost(post), title });
    replies.forEach((reply, index) => {
      batch.set(reference.collection('replies').doc(`reply-${index}`), { ...buildPost(reply), threadId: id });
    });
  }
  await batch.commit();
}
