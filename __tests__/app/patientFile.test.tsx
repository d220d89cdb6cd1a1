import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { THEMES } from '../../src/theme/tokens';
import { createDocument, firestore, listDocuments, readDocument } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { renderPatientFile, selectMenuOption } from '../support/patientScreens';
import { fillField, findField, pickDateTime, pressButton, selectOption, selectTab } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

const PLAN = { title: 'Mediterranean', goals: 'Lose 3 kg', content: 'Oats', startDate: '2026-11-02', state: 'active' };

let practice, patientId, planPath, historyPath;

beforeAll(async () => {
  practice = await createSyncedPractice();
  patientId = (await practice.createPatient({ phone: '+1 (202) 555-0142', email: 'lucia@example.com' })).id;
  historyPath = `medicalHistories/${patientId}`;
  const takenAt = practice.toTimestamp('2026-12-11T10:00');
  await createDocument('measurements', { patientId, takenAt, weightKg: 70, heightCm: 164 });
});

beforeEach(async () => {
  const planReference = firestore.collection('plans').doc();
  const batch = firestore.batch().set(firestore.doc(historyPath), { patientId });
  for (const { id } of await listDocuments('plans', { patientId })) batch.delete(firestore.doc(`plans/${id}`));
  await batch.set(planReference, { ...PLAN, patientId }).commit();
  planPath = planReference.path;
});

/** Opens, on 8 January 2027, the file of a woman of 41 who has one measurement and one plan. */
function openPatientFile() {
  return renderPatientFile(practice.owner, { clock: createFakeClock(Date.UTC(2027, 0, 8, 12)) });
}

async function openPlan() {
  await selectTab('Plans');
  await pressButton(/Mediterranean/);
  await screen.findByText('Oats');
}

async function openNewPlan() {
  await selectTab('Plans');
  await pressButton('New plan');
}

test('calls and emails the patient from the header', async () => {
  const app = await openPatientFile();

  await pressButton('Call');
  await selectMenuOption('Send email');

  expect(app.device.links.openedUrls).toEqual(['tel:+12025550142', 'mailto:lucia@example.com']);
});

describe('history', () => {
  test('shows a saved section with its author and time, without waiting for the listener', async () => {
    const edit = { section: 'habits', text: 'Walks daily', baseRevision: 0 };
    await practice.owner.api.updateHistorySection({ patientId, edit });
    const app = await openPatientFile();
    await screen.findByText(/^Irene Castro · /);
    await pressButton('Edit allergies');
    await fillField('Allergies', 'Peanuts');
    app.proxy.setMode('cut', ['firestore']);

    await pressButton('Save');

    expect(await screen.findByText('Peanuts')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Irene Castro · \d+ \w+ \d{4}, \d\d:\d\d$/)).toHaveLength(2);
    expect(screen.getAllByText('Not recorded')).toHaveLength(2);
  });

  test('overwrites nothing when a colleague edits the same section, and can keep both texts', async () => {
    await openPatientFile();
    const colleague = await practice.createMember('owner');
    await pressButton('Edit allergies');
    await fillField('Allergies', 'Peanuts');
    const edit = { section: 'allergies', text: 'Shellfish', baseRevision: 0 };
    await colleague.api.updateHistorySection({ patientId, edit });
    await screen.findByText('Shellfish', { hidden: true });

    await pressButton('Save');
    await screen.findByText('Changed while you were editing');
    expect((await readDocument(historyPath)).sections.allergies).toBe('Shellfish');
    await pressButton('Keep both');

    await screen.findByText('Conditions');
    expect((await readDocument(historyPath)).sections.allergies).toBe('Shellfish\n\nPeanuts');
  });

  test('keeps the typed text when the save fails, and asks before discarding it', async () => {
    const app = await openPatientFile();
    await pressButton('Edit habits');
    await fillField('Habits', 'Walks daily');
    app.setNetworkMode('cut');

    await pressButton('Save');
    await screen.findByText(/Check your connection/);
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await findField('Habits')).toHaveDisplayValue('Walks daily');
  });

  test('stores the Pregnant switch', async () => {
    await openPatientFile();

    fireEvent(await screen.findByLabelText('Pregnant'), 'valueChange', true);

    await waitUntil(async () => expect(await readDocument(historyPath)).toMatchObject({ pregnant: true }));
    expect(screen.getByLabelText('Pregnant')).toBeChecked();
  });
});

describe('plans', () => {
  test('creates a plan and lists it, without waiting for the listener', async () => {
    const app = await openPatientFile();
    await openNewPlan();
    await screen.findByText('Mediterranean', { hidden: true });
    app.proxy.setMode('cut', ['firestore']);

    await fillField('Title', 'More fiber');
    await pickDateTime('Start date', '2027-02-01');
    await fillField('Meals and guidance', 'Legumes twice a week');
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'More fiber' });
    expect(await listDocuments('plans', { patientId, title: 'More fiber' })).toMatchObject([
      { content: 'Legumes twice a week', startDate: '2027-02-01', state: 'active' },
    ]);
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /More fiber/ })).toBeOnTheScreen();
  });

  test.each([
    ['Keep both', { goals: 'Sleep 8 hours\n\nLose 5 kg', content: 'Rye bread', startDate: '2026-12-01' }],
    ['Keep saved version', { goals: 'Sleep 8 hours', startDate: '2026-12-01' }],
  ])('resolves a concurrent edit with "%s"', async (choice, expectedFields) => {
    await openPatientFile();
    await openPlan();
    await pressButton('Edit');
    await fillField('Goals', 'Lose 5 kg');
    await fillField('Meals and guidance', 'Rye bread');
    await firestore.doc(planPath).update({ goals: 'Sleep 8 hours', startDate: '2026-12-01' });

    await pressButton('Save');
    await pressButton(choice);

    await screen.findByRole('button', { name: 'PDF' });
    expect(await readDocument(planPath)).toMatchObject({ ...PLAN, ...expectedFields });
  });

  test('archives a plan', async () => {
    await openPatientFile();
    await openPlan();

    await selectMenuOption('Archive plan');
    await pressButton('Archive');

    await screen.findByText('Archived');
    expect(await readDocument(planPath)).toMatchObject({ state: 'archived' });
  });

  test('duplicates a plan as a new one that starts today, leaving the original unchanged', async () => {
    await openPatientFile();
    await openPlan();

    await selectMenuOption('Duplicate');
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Mediterranean (copy)' });
    expect(await readDocument(planPath)).toMatchObject(PLAN);
    expect(await listDocuments('plans', { patientId, startDate: '2027-01-08' })).toMatchObject([
      { goals: 'Lose 3 kg', content: 'Oats' },
    ]);
  });
});

describe('energy estimate', () => {
  // 10 × 70 + 6.25 × 164 − 5 × 41 − 161 = 1359, and 1359 × 1.55 = 2106.45.
  test('names its formula and the dates of its inputs', async () => {
    await openPatientFile();

    await openNewPlan();

    expect(await screen.findByText('1,359 kcal/day')).toBeOnTheScreen();
    expect(
      screen.getByText('Mifflin-St Jeor, from 70 kg (11 Dec 2026), 164 cm (11 Dec 2026) and age 41.'),
    ).toBeOnTheScreen();
  });

  test('is inserted after the typed goals, replacing an earlier insertion', async () => {
    await openPatientFile();
    await openNewPlan();
    await fillField('Goals', 'Lose 3 kg');

    for (const activityLevel of ['Sedentary × 1.2', 'Moderately active × 1.55']) {
      await pressButton(/Activity level/);
      await selectOption(activityLevel);
      await pressButton('Insert into goals');
    }

    expect((await findField('Goals')).props.value).toBe(
      'Lose 3 kg\nEstimated energy need: 2,106 kcal/day (Mifflin-St Jeor × 1.55)',
    );
  });

  test('disappears when the patient is marked pregnant', async () => {
    await openPatientFile();
    await openNewPlan();
    const estimate = await screen.findByText('Energy estimate');

    await practice.owner.api.updateHistorySection({ patientId, pregnant: true });

    await waitFor(() => expect(estimate).not.toBeOnTheScreen());
  });
});

describe('allergy notice', () => {
  test('changes from "none recorded" to the allergies when they are recorded', async () => {
    await openPatientFile();
    await openNewPlan();
    await screen.findByText('No allergies recorded');

    await firestore.doc(historyPath).set({ sections: { allergies: 'peanuts\nshellfish' } });

    expect(await screen.findByText('Allergies: peanuts · shellfish')).toBeOnTheScreen();
  });

  test('shows "None." as typed in the neutral color', async () => {
    await firestore.doc(historyPath).set({ sections: { allergies: 'None.' } });
    await openPatientFile();

    await openNewPlan();

    expect(await screen.findByText('Allergies: None.')).toHaveStyle({ color: THEMES.dark.colors.textSecondary });
  });

  test('says "not loaded" when the history is not cached', async () => {
    const app = await openPatientFile();
    await practice.createPatient({ firstName: 'Tom' });
    await pressButton('Back');
    await screen.findByText('Tom Fernández');
    app.setOnline(false);

    await pressButton('Tom Fernández');
    await openNewPlan();

    expect(await screen.findByText('Allergies not loaded. Ask the patient.')).toBeOnTheScreen();
  });
});
