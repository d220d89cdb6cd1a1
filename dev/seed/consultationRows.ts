import type { ConsultationTextField, WallClockTime } from '@sorrel/domain';

export interface ConsultationRow extends Record<ConsultationTextField, string> {
  patientId: string;
  dayOffset: number;
  /** The time of signing, or of a draft's last save. */
  time: WallClockTime;
  appointmentId?: string;
  isDraft?: boolean;
  /** Added on the day after signing. */
  addendum?: string;
}

export const CONSULTATION_ROWS: ConsultationRow[] = [
  {
    patientId: 'lucia-fernandez',
    dayOffset: -158,
    time: '11:00',
    reason: 'First visit: weight gain and high cholesterol',
    notes: 'Has gained 8 kg in two years. Skips breakfast and has two soft drinks a day. Often tired in the afternoon.',
    assessment: 'Irregular meals, with most of the day’s intake after 20:00. Motivated to change.',
    planChanges: 'Three meals and one planned snack a day. Water in place of soft drinks.',
  },
  {
    patientId: 'lucia-fernandez',
    dayOffset: -56,
    time: '10:45',
    reason: 'Monthly follow-up',
    notes: 'No soft drinks for two months. Cooks at home on four evenings a week and has more energy.',
    assessment: 'Steady weight loss. Ready to work on the quality of fats and on fiber.',
    planChanges: 'Start the Mediterranean plan, with seeds in place of nuts and no shellfish.',
    addendum: 'She takes levothyroxine with breakfast. Advised by phone to leave 30 minutes before eating.',
  },
  {
    patientId: 'lucia-fernandez',
    dayOffset: -28,
    time: '10:45',
    reason: 'Monthly follow-up',
    notes: 'Enjoys the new lunches. Walks on three days a week. Has biscuits after dinner when she works late.',
    assessment: 'Eats breakfast daily. Evening snacking persists on work days.',
    planChanges: 'Move the afternoon snack to 18:00. Repeat the lipid panel before the next visit.',
  },
  {
    patientId: 'tom-whitaker',
    dayOffset: -35,
    time: '09:30',
    reason: 'Diabetes review',
    notes: 'Has lunch with clients on most days, usually with bread and dessert. No episodes of low blood sugar.',
    assessment: 'HbA1c is 7.1%, close to target. Restaurant lunches are the main source of starch and salt.',
    planChanges: 'Choose bread or potatoes, not both. Fruit or coffee in place of dessert.',
  },
  {
    patientId: 'tom-whitaker',
    dayOffset: 0,
    time: '09:30',
    appointmentId: 'today-tom-whitaker',
    reason: 'Follow-up',
    notes: 'Walks after lunch on four days a week. Fasting glucose at home is between 115 and 125 mg/dL.',
    assessment: 'Morning readings are improving. Portions are still large at weekends.',
    planChanges: 'Use the plate method at weekends too. Repeat HbA1c in two months.',
  },
  {
    patientId: 'joao-simoes',
    dayOffset: -21,
    time: '15:30',
    reason: 'Fueling for the marathon',
    notes: 'Runs out of energy after 25 km. Takes only water on long runs. Whey shakes cause bloating.',
    assessment: 'Too little carbohydrate during and after long runs. Weight is stable.',
    planChanges: 'Build up to 60 g of carbohydrate an hour. Lactose-free milk for recovery.',
  },
  {
    patientId: 'chloe-belanger',
    dayOffset: -7,
    time: '11:45',
    appointmentId: 'day-7-chloe-belanger',
    reason: 'Review of iron results',
    notes: 'Less tired, and tolerates the supplement on alternate days. Drinks tea with lunch and dinner.',
    assessment: 'Ferritin is still low at 11 ng/mL. Weight is recovering.',
    planChanges: 'Legumes or tofu daily, with peppers or citrus. Leave an hour between meals and tea.',
  },
  {
    patientId: 'fatima-el-amrani',
    dayOffset: -1,
    time: '10:45',
    appointmentId: 'day-1-fatima-el-amrani',
    reason: 'Prediabetes follow-up',
    notes: 'Has halved the sugar in her tea. The family has accepted wholegrain bread and couscous.',
    assessment: 'Down 1.5 kg in eight weeks. HbA1c is 5.9%.',
    planChanges: 'Add a 20-minute walk after the main meal.',
  },
  {
    patientId: 'marta-puig',
    dayOffset: -1,
    time: '17:20',
    isDraft: true,
    reason: 'Phone call about heartburn',
    notes: 'Heartburn on most nights this week, worse after a late dinner. No nausea. Appetite is good.',
    assessment: '',
    planChanges: '',
  },
];
