import { LIMITS } from '@sorrel/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { createDocument, firestore, listDocuments, readDocument } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { createPdfBytes, PNG_BYTES, ZIP_BYTES } from '../support/mediaFiles';
import { renderPatientFile } from '../support/patientScreens';
import { fillField, findField, pickDateTime, pressButton, selectTab } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

const LDL = { name: 'LDL', value: '130', unit: 'mg/dL', referenceRange: '< 116' };

let practice;
let patient;

beforeAll(async () => {
  practice = await createSyncedPractice();
  patient = await practice.createPatient();
});
beforeEach(async () => {
  for (const { id } of await listStoredTests()) await firestore.doc(`tests/${id}`).delete();
});

function listStoredTests() {
  return listDocuments('tests', { patientId: patient.id });
}

function createStoredTest() {
  return createDocument('tests', { patientId: patient.id, name: 'Lipid panel', takenOn: '2026-11-03', values: [LDL] });
}

async function renderTests(user = practice.owner) {
  const app = await renderPatientFile(user);
  await selectTab('Tests');
  await screen.findByText(/No tests yet|Lipid panel/);
  return app;
}

async function renderNewTestForm() {
  const app = await renderTests();
  await pressButton('Add test');
  await fillField('Test name', 'Blood count');
  return app;
}

async function pickFile({ device }, bytes, originalName = 'report.pdf') {
  device.filePicker.setNextFile({ bytes, originalName, mimeType: 'application/pdf' });
  await pressButton('Attach a photo or PDF');
  await pressButton('Choose a file');
}

async function attachFile(...pickArguments) {
  await pickFile(...pickArguments);
  await screen.findByRole('button', { name: 'Remove file' });
}

test('saves typed values, ignoring a blank row, and counts those outside their range', async () => {
  await renderNewTestForm();
  await pressButton('Add value');
  await pressButton('Add value');
  await fillField('Name, value 2', ' Hemoglobin ');
  await fillField('Result, value 2', '11,2');
  await fillField('Unit, value 2', 'g/dL');
  await fillField('Reference range (optional), value 2', '12–16');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Blood count, .*1 value, 1 out of range$/ })).toBeOnTheScreen();
  const expectedValues = [{ name: 'Hemoglobin', value: '11,2', unit: 'g/dL', referenceRange: '12–16' }];
  await waitUntil(async () => expect(await listStoredTests()).toMatchObject([{ values: expectedValues }]));
});

test('opens a listed test offline and marks a value above its range with a word', async () => {
  await createStoredTest();
  const app = await renderTests();
  app.setOnline(false);

  await pressButton(/^Lipid panel/);

  expect(await screen.findByText('Reference: < 116')).toBeOnTheScreen();
  expect(screen.getByText('High')).toBeOnTheScreen();
});

test('names what is wrong with a test that has a future date and no content', async () => {
  await renderNewTestForm();
  await pickDateTime('Date taken', '2099-01-01');

  await pressButton('Save');

  expect(await screen.findByText('Add at least one value or a file.')).toBeOnTheScreen();
  expect(screen.getByText('Enter today’s date or an earlier one.')).toBeOnTheScreen();
});

test.each([
  ['one byte over the limit', () => createPdfBytes(LIMITS.fileSizeBytes + 1), 'Choose a file of 20 MB or less.'],
  ['a ZIP named .pdf', () => ZIP_BYTES, /^Choose a PDF or an image/],
  ['empty', () => Buffer.alloc(0), /^This file is empty/],
])('refuses a file that is %s, removes its copy and keeps the text', async (_description, createBytes, message) => {
  const app = await renderNewTestForm();

  await pickFile(app, createBytes());

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(app.device.files.entries.size).toBe(0);
  await pressButton('Close');
  expect(await findField('Test name')).toHaveDisplayValue('Blood count');
});

test('links to the device settings when the camera is denied', async () => {
  const { device } = await renderNewTestForm();
  const openSettings = jest.spyOn(device.permissions, 'openSettings');
  device.filePicker.setCameraDenied(true);
  await pressButton('Attach a photo or PDF');

  await pressButton('Take a photo');
  await pressButton('Open device settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('leaves no local file after an abandoned form', async () => {
  const app = await renderNewTestForm();
  await attachFile(app, createPdfBytes());

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(app.device.files.entries.size).toBe(0));
});

test('queues a PNG named .jpg offline, and stores it as PNG after a restart with a connection', async () => {
  const app = await renderNewTestForm();
  app.setOnline(false);
  await attachFile(app, PNG_BYTES, 'photo.jpg');
  await pressButton('Save');
  await screen.findByText('Queued');

  await app.restart();
  app.setOnline(true);

  await waitUntil(async () => expect(await listStoredTests()).toMatchObject([{ fileContentType: 'image/png' }]));
  await waitFor(() => expect(app.device.files.entries.size).toBe(0));
});

test('shows progress in the list until the upload completes', async () => {
  const app = await renderNewTestForm();
  await attachFile(app, createPdfBytes(300_000));
  const { readBase64 } = app.device.files;
  let resumeReading;
  app.device.files.readBase64 = async (name, byteOffset, byteCount) => {
    if (byteOffset > 0) await new Promise((resolve) => (resumeReading = resolve));
    return readBase64(name, byteOffset, byteCount);
  };

  await pressButton('Save');

  expect(await screen.findByRole('progressbar', { name: 'Uploading', value: { now: 50 } })).toBeOnTheScreen();
  resumeReading();
  await waitFor(() => expect(screen.queryByText(/^(Uploading|Queued)$/)).not.toBeOnTheScreen());
  expect(screen.getByRole('button', { name: /^Blood count, .*PDF$/ })).toBeOnTheScreen();
});

test('keeps the file of a queued test when its name is edited', async () => {
  const app = await renderNewTestForm();
  app.setOnline(false);
  await attachFile(app, createPdfBytes());
  await pressButton('Save');
  await pressButton(/^Blood count/);
  await pressButton('Edit');

  await fillField('Test name', 'Iron studies');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Iron studies' });
  app.setOnline(true);

  const expectedTest = { name: 'Iron studies', fileContentType: 'application/pdf' };
  await waitUntil(async () => expect(await listStoredTests()).toMatchObject([expectedTest]));
});

describe('an edit that the server refuses', () => {
  let testPath;

  beforeEach(async () => {
    testPath = `tests/${(await createStoredTest()).id}`;
    await renderTests();
    await pressButton(/^Lipid panel/);
    await pressButton('Edit');
    await fillField('Result, value 1', '103');
    await firestore.doc(testPath).update({ voided: true });
    await pressButton('Save');
    await screen.findByText(/^This entry was deleted while you were editing/);
    await pressButton('Back');
    await screen.findByRole('tab', { name: 'Tests' });
  });

  test('stays in the list and is saved by Retry', async () => {
    await firestore.doc(testPath).update({ voided: false });

    await pressButton('Retry');

    await waitUntil(async () => expect((await readDocument(testPath)).values).toEqual([{ ...LDL, value: '103' }]));
  });

  test('leaves the list after Discard is confirmed', async () => {
    await pressButton('Discard');
    await screen.findByText('Discard what hasn’t been sent?');
    await pressButton('Discard');

    expect(await screen.findByText('No tests yet')).toBeOnTheScreen();
  });
});

test('removes a deleted test from the list and keeps it stored', async () => {
  await createStoredTest();
  await renderTests();
  await pressButton(/^Lipid panel/);

  await pressButton('Delete');
  await pressButton('Delete test');

  expect(await screen.findByText('No tests yet')).toBeOnTheScreen();
  expect(await listStoredTests()).toMatchObject([{ voided: true }]);
});

test('offers no add, edit or delete without clinical.edit', async () => {
  await createStoredTest();
  await renderTests(await practice.createMember('assistant', { permissions: ['clinical.view', 'schedule.view'] }));
  expect(screen.queryByRole('button', { name: 'Add test' })).toBeNull();

  await pressButton(/^Lipid panel/);

  await screen.findByText('LDL');
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
});
