import { MINUTE_MS, type Conversation } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { SeedContext } from './SeedContext';

interface SampleConversation extends Pick<Conversation, 'id' | 'kind' | 'title' | 'memberIds' | 'staffIds'> {
  messages: [createdAt: Timestamp, senderId: string, text: string][];
}

const LUCIA_ID = 'lucia-fernandez';
const TOM_ID = 'tom-whitaker';
const AMARA_ID = 'amara-okafor';
const JOAO_ID = 'joao-simoes';

function buildDirectConversation(
  patientId: string,
  staffId: string,
  messages: SampleConversation['messages'],
): SampleConversation {
  return {
    id: `chat-${patientId}`,
    kind: 'direct',
    title: null,
    memberIds: [patientId],
    staffIds: [staffId],
    messages,
  };
}

function listSampleConversations({ userIds, patients, now, getTimestamp }: SeedContext): SampleConversation[] {
  const { owner, assistant, associate } = userIds;
  const subtractMinutes = (minuteCount: number) => Timestamp.fromMillis(now - minuteCount * MINUTE_MS);
  const associatePatient = patients.find((patient) => patient.assignedUserId === associate);
  if (!associatePatient) throw new Error('SeedContext.patients has no patient assigned to the associate');

  return [
    buildDirectConversation(LUCIA_ID, owner, [
      [getTimestamp(-4, '09:12'), owner, 'Morning, Lucía. How are the new breakfasts going?'],
      [getTimestamp(-4, '13:40'), LUCIA_ID, 'Better than I expected. With the oats I’m not hungry until lunch.'],
      [getTimestamp(-2, '18:05'), LUCIA_ID, 'I have a work dinner tomorrow at an Italian place. Any tips?'],
      [
        getTimestamp(-2, '18:31'),
        owner,
        'Have your usual afternoon snack so you don’t arrive hungry. Start with a salad, then order what you fancy and enjoy it.',
      ],
      [subtractMinutes(26), LUCIA_ID, 'The dinner went well! Grilled fish, and I shared a tiramisu 😊'],
      [subtractMinutes(25), LUCIA_ID, 'Should I bring my food diary to the visit?'],
    ]),
    buildDirectConversation(TOM_ID, owner, [
      [getTimestamp(-3, '20:14'), TOM_ID, 'Can I swap the yogurt for kefir? The shop had run out.'],
      [getTimestamp(-2, '08:45'), owner, 'Yes, plain kefir is fine. One glass, about 200 ml.'],
      [getTimestamp(-1, '12:20'), TOM_ID, 'Turns out I prefer it. Thanks!'],
      [getTimestamp(-1, '12:52'), owner, 'Good to hear. I’ll add it to your plan when we meet.'],
    ]),
    buildDirectConversation(JOAO_ID, owner, [
      [getTimestamp(-6, '10:02'), JOAO_ID, 'I’m travelling for three days. What should I pick at the hotel buffet?'],
      [
        getTimestamp(-6, '11:15'),
        owner,
        'Eggs, wholegrain toast and a piece of fruit. Take some nuts for the afternoon.',
      ],
    ]),
    buildDirectConversation(AMARA_ID, assistant, [
      [getTimestamp(-1, '10:30'), assistant, 'Hello, Amara. A reminder that your first visit is tomorrow.'],
      [getTimestamp(-1, '19:48'), AMARA_ID, 'Thank you! Do I need to come fasting?'],
    ]),
    buildDirectConversation(associatePatient.id, associate, [
      [getTimestamp(-2, '16:10'), associate, `Hi, ${associatePatient.firstName}. How has this week been?`],
      [getTimestamp(-1, '21:03'), associatePatient.id, 'Lunches are easy now. Evenings are still the hard part.'],
    ]),
    {
      id: 'group-batch-cooking',
      kind: 'group',
      title: 'Batch cooking club',
      memberIds: [LUCIA_ID, TOM_ID, JOAO_ID],
      staffIds: [owner],
      messages: [
        [getTimestamp(-5, '09:00'), owner, 'This week’s challenge: cook one pot of pulses and use it in three meals.'],
        [getTimestamp(-5, '14:22'), TOM_ID, 'Do tinned chickpeas count?'],
        [getTimestamp(-5, '14:40'), owner, 'They do. Give them a rinse first.'],
        [getTimestamp(-3, '19:35'), LUCIA_ID, 'Lentils here: soup, salad and burgers. The kids asked for seconds.'],
        [getTimestamp(-3, '20:02'), owner, 'Three out of three. Well done!'],
        [subtractMinutes(140), JOAO_ID, 'How long do cooked beans keep in the fridge?'],
      ],
    },
  ];
}

export async function seedChats(context: SeedContext): Promise<void> {
  // With one batch, each message's trigger finds the reply that follows it and counts only unanswered messages.
  const batch = context.firestore.batch();
  for (const { id, messages, ...fields } of listSampleConversations(context)) {
    const reference = context.firestore.doc(`conversations/${id}`);
    const messageCollection = reference.collection('messages');
    batch.set(reference, { ...fields, practiceId: context.practiceId, channelRef: messageCollection.path });
    messages.forEach(([createdAt, senderId, text], index) => {
      batch.set(messageCollection.doc(`message-${index}`), { senderId, kind: 'text', text, createdAt });
    });
  }
  await batch.commit();
}
