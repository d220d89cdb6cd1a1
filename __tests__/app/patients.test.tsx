import { screen, waitFor } from '@testing-library/react-native';
import { listDocuments, readDocument } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { createTestPractice } from '../support/createTestPractice';
import { renderPatientFile, renderPatientList, selectMenuOption } from '../support/patientScreens';
import { renderApp } from '../support/renderApp';
import { setSystemTimeZone } from '../support/setSystemTimeZone';
import { fillField, findField, pressButton, selectOption, selectTab } from '../support/userActions';

const searchPatients = (text) => fillField('Search patients', text);

/** A patient's row is the only control whose hint starts with an age. */
function expectListedNames(expectedNames) {
  const listNames = () => screen.queryAllByHintText(/^\d+ years/).map((row) => row.props.accessibilityLabel);
  return waitFor(() => expect(listNames()).toEqual(expectedNames));
}

async function fillNewPatient(firstName, lastName, year = '1946') {
  await pressButton('Add patient');
  const textsByLabel = { 'First name': firstName, 'Last name': lastName, Day: '1', Month: '3', Year: year };
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
  await selectOption('Female');
}

describe('search', () => {
  test('finds patients written without derived fields by accent, case, order, compound name and phone', async () => {
    const { owner, createPatient } = await createTestPractice();
    await createPatient({ firstName: 'Chloé', lastName: 'Bélanger' });
    await createPatient({ firstName: 'Ana', lastName: 'O’Neil-Ruiz', phone: '+1 (202) 555-0142' });
    await renderPatientList(owner);

    // The expected patient alternates, so no search passes on the previous one's result.
    for (const [chloeSearch, anaSearch] of [
      ['belanger', 'oneil'],
      ['BÉLA', "o'neil"],
      ['chloe bel', 'ruiz'],
      ['belanger chloe', '0142'],
      ['bel chl', '555-0142'],
    ]) {
      await searchPatients(chloeSearch);
      await expectListedNames(['Chloé Bélanger']);
      await searchPatients(anaSearch);
      await expectListedNames(['Ana O’Neil-Ruiz']);
    }
  });

  describe('among more than a page of patients with one first name', () => {
    let owner;

    beforeAll(async () => {
      const practice = await createSyncedPractice();
      owner = practice.owner;
      const namesakes = Array.from({ length: 31 }, () => ({ firstName: 'Chloé', lastName: 'Abad' }));
      // Last by name and by id, so she is on the first page of neither the list nor a search for her first name.
      const lastPatient = { id: `z${practice.practiceId}`, firstName: 'Chloé', lastName: 'Bélanger' };
      await Promise.all([...namesakes, lastPatient].map(practice.createPatient));
    });

    test('"bel chl" finds the patient that is beyond the first page', async () => {
      await renderPatientList(owner);

      await searchPatients('bel chl');

      await expectListedNames(['Chloé Bélanger']);
    });

    test('an offline search finds a previously opened file after a restart, and says that it is limited', async () => {
      const app = await renderPatientList(owner);
      await searchPatients('bel');
      await pressButton('Chloé Bélanger');
      await screen.findByText('Conditions');
      app.setOnline(false);
      await app.restart();

      await selectTab('Patients');
      await searchPatients('belanger');

      await expectListedNames(['Chloé Bélanger']);
      expect(screen.getByText(/only the patients saved on this phone/)).toBeVisible();
    });

    test('a search that cannot reach the server does not claim that no patient matches', async () => {
      const app = await renderPatientList(owner);
      await screen.findAllByText('Chloé Abad');
      app.setNetworkMode('cut');

      await searchPatients('belanger');

      expect(await screen.findByText('No match on this phone')).toBeVisible();
    });
  });

  test('an offline search finds a patient of the cached list, whose unopened history is "not saved"', async () => {
    const { owner, createPatient } = await createSyncedPractice();
    await Promise.all([createPatient(), createPatient({ firstName: 'Tom', lastName: 'Whitaker' })]);
    const app = await renderPatientList(owner);
    await expectListedNames(['Lucía Fernández', 'Tom Whitaker']);
    app.setOnline(false);

    await searchPatients('whit');
    await expectListedNames(['Tom Whitaker']);
    await pressButton('Tom Whitaker');

    expect(await screen.findByRole('heading', { name: 'Tom Whitaker' })).toBeOnTheScreen();
    expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('adds an associate’s first patient, assigned to them, and opens the file', async () => {
    const { practiceId, createMember } = await createSyncedPractice();
    const associate = await createMember('associate');
    await renderPatientList(associate);
    await screen.findByText('No patients yet — add them from the computer or when booking');

    await fillNewPatient(' Carmen ', 'Ibáñez');
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Carmen Ibáñez' });
    expect(await listDocuments('patients', { practiceId })).toMatchObject([
      { firstName: 'Carmen', birthDate: '1946-03-01', sex: 'female', phone: null, assignedUserId: associate.id },
    ]);
  });

  test('selects a patient that is added from the booking’s picker', async () => {
    await renderApp({ user: (await createSyncedPractice()).owner });
    await pressButton('New appointment');
    await pressButton(/^Patient, /);

    await fillNewPatient('Carmen', 'Ibáñez');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Patient, Carmen Ibáñez' })).toBeOnTheScreen();
  });

  test('asks for all four digits of the birth year', async () => {
    await renderPatientList((await createSyncedPractice()).owner);

    await fillNewPatient('Carmen', 'Ibáñez', '25');
    await pressButton('Save');

    expect(await screen.findByText('Enter all four digits of the year, 1900 or later.')).toBeOnTheScreen();
  });

  test.each([
    ['Lucía Fernández', 1],
    ['Add as a new patient', 2],
  ])('choosing "%s" in the duplicate warning leaves a patient count of %i', async (choice, expectedCount) => {
    const { owner, practiceId, createPatient } = await createSyncedPractice();
    await createPatient();
    await renderPatientList(owner);
    await fillNewPatient('Lucia', 'Fernandez');
    await pressButton('Save');
    await screen.findByText('Already a patient?');

    await pressButton(choice);

    await screen.findByText('Conditions');
    expect(await listDocuments('patients', { practiceId })).toHaveLength(expectedCount);
  });

  test('adds the patient when the duplicate search cannot run', async () => {
    const { owner, practiceId } = await createSyncedPractice();
    const app = await renderPatientList(owner);
    await fillNewPatient('Carmen', 'Ibáñez');
    app.proxy.setMode('cut', ['firestore']);

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Carmen Ibáñez' });
    expect(await listDocuments('patients', { practiceId })).toHaveLength(1);
  });

  test('a corrected retry after a lost response stores one patient, with the correction', async () => {
    const { owner, practiceId } = await createSyncedPractice();
    const app = await renderPatientList(owner);
    await fillNewPatient('Carmen', 'Ibanez');
    app.proxy.setMode('losingResponses', ['functions']);
    await pressButton('Save');
    await screen.findByText(/Check your connection/);
    app.proxy.setMode('connected');

    await fillField('Last name', 'Ibáñez');
    await pressButton('Save');

    await screen.findByText('Conditions');
    expect(await listDocuments('patients', { practiceId })).toMatchObject([{ lastName: 'Ibáñez' }]);
  });
});

describe('editing', () => {
  test('keeps the birth date 1990-03-01 on a phone in Buenos Aires', async () => {
    setSystemTimeZone('America/Argentina/Buenos_Aires');
    expect(new Date('1990-03-01').getDate()).toBe(28);
    const { owner, createPatient } = await createSyncedPractice();
    const patient = await createPatient({ birthDate: '1990-03-01' });
    await renderPatientFile(owner);
    await selectMenuOption('Edit patient');
    expect(await findField('Day')).toHaveDisplayValue('01');
    expect(screen.getByText(/^1 Mar 1990/)).toBeOnTheScreen();

    await fillField('First name', 'Luz');
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Luz Fernández' });
    expect(await readDocument(`patients/${patient.id}`)).toMatchObject({ birthDate: '1990-03-01' });
  });

  test('keeps a colleague’s concurrent change to another field', async () => {
    const { owner, createPatient } = await createSyncedPractice();
    const patient = await createPatient();
    await renderPatientFile(owner);
    await selectMenuOption('Edit patient');
    await fillField('First name', 'Luz');
    await owner.api.updatePatient({ patientId: patient.id, phone: '600 555 142' });

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Luz Fernández' });
    expect(await readDocument(`patients/${patient.id}`)).toMatchObject({ phone: '600 555 142' });
  });

  test('an archived patient leaves the list and is restored from the archived list', async () => {
    const { owner, createPatient } = await createSyncedPractice();
    const patient = await createPatient();
    await renderPatientFile(owner);
    await selectMenuOption('Archive patient');
    await pressButton('Archive');
    await screen.findByText('Patient archived');
    await pressButton('Back');
    await screen.findByText(/^No patients yet/);

    await selectOption('Archived');
    await pressButton('Lucía Fernández');
    await pressButton('Restore');

    await screen.findByText('Patient restored');
    expect(await readDocument(`patients/${patient.id}`)).toMatchObject({ archived: false });
  });
});
