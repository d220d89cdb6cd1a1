import type { Plan } from '@sorrel/domain';

type DatedRow<Fields extends unknown[]> = [patientId: string, dayOffset: number, ...Fields];
type HistoryRow = DatedRow<[conditions: string, medications: string, allergies: string, habits: string]>;
type MeasurementRow = DatedRow<
  [weightKg: number, heightCm: number | null, waistCm: number | null, bodyFatPct: number | null]
>;
type TestValueRow = [name: string, value: string, unit: string, referenceRange: string];
type TestRow = DatedRow<[name: string, ...values: TestValueRow[]]>;
type PlanRow = Pick<Plan, 'patientId' | 'title' | 'goals' | 'state'> & { dayOffset: number; contentLines: string[] };

export const PREGNANT_PATIENT_ID = 'marta-puig';

export const HISTORY_ROWS: HistoryRow[] = [
  ['lucia-fernandez', -28, 'Hypothyroidism, high LDL', 'Levothyroxine 50 µg', 'Peanuts, shellfish', 'Snacks late'],
  ['tom-whitaker', -35, 'Type 2 diabetes, hypertension', 'Metformin 850 mg twice a day', '', 'Lunches out'],
  ['joao-simoes', -21, 'Lactose intolerance', 'None', '', 'Runs 50 km a week and is training for a marathon'],
  ['chloe-belanger', -7, 'Iron deficiency anemia', 'Ferrous sulfate every other day', 'Kiwi', 'Vegetarian'],
  ['marta-puig', -4, 'Second trimester of pregnancy', 'Folic acid, iodine', '', 'Swims twice a week'],
  ['henrik-sorensen', -4, 'Gout, sleep apnea', 'Allopurinol 300 mg', 'Penicillin', 'Two beers most evenings'],
  ['carmen-ibanez', -3, 'Osteoporosis, poor appetite', 'Calcium with vitamin D', '', 'Lives alone and skips dinner'],
  ['mateo-navarro', -2, 'Celiac disease', 'None', 'Egg', 'Has lunch at school. Plays football twice a week'],
  ['ana-oneil-ruiz', -4, 'Irritable bowel syndrome', 'Peppermint oil capsules', '', 'Works night shifts'],
  ['daniel-kim', -3, 'Fatty liver', 'None', 'Sesame', 'Desk job. Cycles at weekends'],
  ['fatima-el-amrani', -1, 'Prediabetes', 'Vitamin D 1,000 IU', '', 'Cooks for a family of five. No pork or alcohol'],
  ['giulia-romano', -30, 'Polycystic ovary syndrome', 'Myo-inositol', 'Walnuts', 'Strength training twice a week'],
];

export const MEASUREMENT_ROWS: MeasurementRow[] = [
  ['lucia-fernandez', -158, 79.1, 165, 94, null],
  ['lucia-fernandez', -135, 77.8, null, null, null],
  ['lucia-fernandez', -98, 76.2, null, 91, null],
  ['lucia-fernandez', -80, 75.9, null, null, null],
  ['lucia-fernandez', -56, 73.6, null, 88, null],
  ['lucia-fernandez', -28, 72.4, null, 86, 33.5],
  ['tom-whitaker', -182, 101.4, 180, 112, 33.1],
  ['tom-whitaker', -133, 100.2, null, 111, 32.6],
  ['tom-whitaker', -84, 98.9, null, 109, 31.8],
  ['tom-whitaker', -35, 97.6, null, 107, 31],
  ['joao-simoes', -105, 71.2, 177, 80, 15.4],
  ['joao-simoes', -63, 70.6, null, 79, 14.5],
  ['joao-simoes', -21, 70.4, null, 79, 13.9],
  ['chloe-belanger', -70, 50.8, 168, 65, null],
  ['chloe-belanger', -7, 52.6, null, 66, null],
  ['marta-puig', -60, 61.5, 163, null, null],
  ['marta-puig', -4, 64.8, null, null, null],
  ['henrik-sorensen', -4, 121.3, 184, 124, 37.2],
  ['carmen-ibanez', -150, 54.2, 154, null, null],
  ['carmen-ibanez', -66, 52.1, null, null, null],
  ['carmen-ibanez', -3, 50.6, null, null, null],
  ['mateo-navarro', -300, 22.4, 123, null, null],
  ['mateo-navarro', -150, 24.1, 125.5, null, null],
  ['mateo-navarro', -2, 26.2, 128, null, null],
  ['ana-oneil-ruiz', -46, 63.2, 167, 74, 27.5],
  ['ana-oneil-ruiz', -4, 63.2, null, 73, 27.1],
  ['daniel-kim', -94, 86.5, 174, 98, 28.4],
  ['daniel-kim', -45, 84.9, null, 96, 27.6],
  ['daniel-kim', -3, 83.1, null, 94.5, 26.5],
  ['fatima-el-amrani', -57, 78.4, 160, 95, null],
  ['fatima-el-amrani', -1, 76.9, null, 93, null],
  ['giulia-romano', -72, 74.3, 169, 85, 34.2],
  ['giulia-romano', -30, 73.1, null, 83, 33],
];

export const TEST_ROWS: TestRow[] = [
  [
    'lucia-fernandez',
    -7,
    'Lipid panel',
    ['Total cholesterol', '212', 'mg/dL', '< 200'],
    ['LDL', '130', 'mg/dL', '< 116'],
    ['HDL', '58', 'mg/dL', '> 50'],
    ['Triglycerides', '120', 'mg/dL', '< 150'],
  ],
  ['lucia-fernandez', -150, 'Thyroid', ['TSH', '2.4', 'mIU/L', '0.4–4.0'], ['Free T4', '1.2', 'ng/dL', '0.8–1.8']],
  ['tom-whitaker', -40, 'Diabetes review', ['HbA1c', '7.1', '%', '4.0–5.6'], ['Glucose', '138', 'mg/dL', '70–99']],
  ['chloe-belanger', -12, 'Iron', ['Ferritin', '11', 'ng/mL', '15–150'], ['Hemoglobin', '11.8', 'g/dL', '12–16']],
  ['mateo-navarro', -20, 'Celiac antibodies', ['tTG-IgA', '6', 'U/mL', '< 10'], ['EMA', 'Negative', '', '']],
  ['daniel-kim', -10, 'Liver panel', ['ALT', '58', 'U/L', '7–55'], ['AST', '36', 'U/L', '8–48']],
  ['fatima-el-amrani', -15, 'Blood sugar', ['HbA1c', '5.9', '%', '4.0–5.6']],
];

export const PLAN_ROWS: PlanRow[] = [
  {
    patientId: 'lucia-fernandez',
    dayOffset: -56,
    state: 'active',
    title: 'Mediterranean plan',
    goals: 'Reach 70 kg in three months. Bring LDL under 116 mg/dL. Walk 30 minutes on five days a week.',
    contentLines: [
      'Breakfast: oats with plain yogurt and fruit, or wholegrain toast with tomato and olive oil.',
      'Lunch: half a plate of vegetables, with lentils, chickpeas or chicken and a small portion of brown rice.',
      'Afternoon: a piece of fruit and a spoonful of pumpkin seeds.',
      'Dinner: vegetable soup or salad, with an omelette or baked hake.',
      'Check labels for peanuts and shellfish, especially in sauces and stock.',
    ],
  },
  {
    patientId: 'lucia-fernandez',
    dayOffset: -158,
    state: 'archived',
    title: 'Regular meals',
    goals: 'Eat breakfast every day. Replace soft drinks with water.',
    contentLines: ['Three meals and one planned snack a day.', 'Keep a food diary on three days each week.'],
  },
  {
    patientId: 'tom-whitaker',
    dayOffset: -84,
    state: 'active',
    title: 'Steady blood sugar',
    goals: 'HbA1c under 7%. Less than 5 g of salt a day.',
    contentLines: ['Keep bread, rice or potatoes to a quarter of the plate.', 'Walk for 15 minutes after lunch.'],
  },
  {
    patientId: 'joao-simoes',
    dayOffset: -21,
    state: 'active',
    title: 'Marathon preparation',
    goals: 'Keep weight stable. Take 60 g of carbohydrate an hour on long runs.',
    contentLines: ['Before a run: toast with honey and a banana.', 'After: lactose-free milk, then rice with eggs.'],
  },
  {
    patientId: 'carmen-ibanez',
    dayOffset: -3,
    state: 'active',
    title: 'Regaining weight',
    goals: 'Stop the weight loss. Eat some protein at every meal.',
    contentLines: ['Five small meals a day.', 'Enrich soups and purées with olive oil, egg or milk powder.'],
  },
  {
    patientId: 'ana-oneil-ruiz',
    dayOffset: -4,
    state: 'active',
    title: 'FODMAP reintroduction',
    goals: 'Find out which food groups cause bloating.',
    contentLines: ['Try one group a week, in growing portions over three days.', 'Note symptoms each evening.'],
  },
  {
    patientId: 'giulia-romano',
    dayOffset: -72,
    state: 'active',
    title: 'More fiber and protein',
    goals: 'Eat 30 g of fiber a day. Waist under 80 cm.',
    contentLines: ['Legumes four times a week.', 'Eggs or plain yogurt at breakfast.', 'No walnuts: check pesto.'],
  },
];
