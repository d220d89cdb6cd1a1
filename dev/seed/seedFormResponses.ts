import { HOUR_MS } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { SeedContext } from './SeedContext';

export async function seedFormResponses({ firestore, now, getTimestamp }: SeedContext): Promise<void> {
  const responses = [
    {
      id: 'check-in-lucia-fernandez',
      patientId: 'lucia-fernandez',
      formTitle: 'Pre-visit check-in',
      submittedAt: Timestamp.fromMillis(now - 3 * HOUR_MS),
      answers: {
        'Days you followed the plan this week': 5,
        'How is your energy?': 'Better in the mornings. I still get a dip at about five.',
        'Any change in medication?': false,
        'Hardest moments': ['Eating out', 'Late afternoon'],
        'Questions for the visit': '',
      },
    },
    {
      id: 'intake-amara-okafor',
      patientId: 'amara-okafor',
      formTitle: 'First visit questionnaire',
      submittedAt: getTimestamp(-1, '19:40'),
      answers: {
        'Main goal': 'Have more energy and eat regularly on night shifts.',
        'Do you cook at home?': true,
        'Foods you dislike': ['Liver', 'Olives'],
        'Physical activity': { Type: 'Walking', 'Days a week': 3, 'Minutes a day': 40 },
        'Previous diets': null,
      },
    },
    {
      id: 'recall-tom-whitaker',
      patientId: 'tom-whitaker',
      formTitle: '24-hour food recall',
      submittedAt: getTimestamp(-9, '21:15'),
      answers: {
        Meals: [
          { Time: '07:30', Food: 'Two slices of toast, coffee with milk', 'At home': true },
          { Time: '14:00', Food: 'Chicken, rice and salad', 'At home': false },
          { Time: '20:30', Food: 'Vegetable omelette, yogurt', 'At home': true },
        ],
        'Water (litres)': 1.5,
        'Was this a typical day?': true,
      },
    },
    {
      id: 'habits-joao-simoes',
      patientId: 'joao-simoes',
      formTitle: 'Sleep and habits',
      submittedAt: getTimestamp(-16, '08:20'),
      answers: [
        { question: 'Hours of sleep on weekdays', answer: 6.5 },
        { question: 'Do you smoke?', answer: false },
        { question: 'Usual drinks', answer: ['Water', 'Coffee', 'Wine at weekends'] },
      ],
    },
  ];

  const batch = firestore.batch();
  for (const { id, ...fields } of responses) batch.set(firestore.doc(`formResponses/${id}`), fields);
  await batch.commit();
}
