import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createDocument, firestore, listDocuments } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { extractPdfPages } from '../support/extractPdfPages';
import { renderPatientFile } from '../support/patientScreens';
import { renderApp } from '../support/renderApp';
import { pressButton, selectTab } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

let practice;
let patientId;

beforeEach(async () => {
  practice = await createSyncedPractice();
  patientId = (await practice.createPatient()).id;
});

afterEach(() => jest.restoreAllMocks());

async function renderOpenPlan(user = practice.owner) {
  const fields = { title: 'Spring plan', content: 'Salt ≤ 5 g', startDate: '2026-11-03', state: 'active' };
  await createDocument('plans', { patientId, ...fields });
  const app = await renderPatientFile(user);
  await selectTab('Plans');
  await pressButton(/Spring plan/);
  await screen.findByRole('button', { name: 'PDF' });
  return app;
}

function extractFirstPageText(bytes) {
  return extractPdfPages({ base64: Buffer.from(bytes).toString('base64') })[0].text;
}

test('the PDF of an open plan is in the patient’s one-to-one chat after 2 taps', async () => {
  const app = await renderOpenPlan();
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton('PDF');
  await pressButton('Send in chat');

  const message = await waitUntil(async () => {
    const conversations = await listDocuments('conversations', { practiceId: practice.practiceId });
    expect(conversations).toMatchObject([{ kind: 'direct', memberIds: [patientId] }]);
    const messages = await listDocuments(`conversations/${conversations[0].id}/messages`);
    expect(messages).toMatchObject([{ kind: 'file' }]);
    return messages[0];
  });
  const response = await fetch(await app.dependencies.mediaStore.getUrl(message.fileKey));
  expect(extractFirstPageText(await response.arrayBuffer())).toContain('Salt ≤ 5 g');
  expect(await screen.findByRole('button', { name: new RegExp(message.fileName) })).toBeOnTheScreen();
  expect(pressSpy).toHaveBeenCalledTimes(2);
});

test('shares the progress report in the app’s language', async () => {
  await createDocument('measurements', {
    patientId,
    takenAt: practice.toTimestamp('2026-11-03T10:00'),
    weightKg: 81.5,
  });
  const device = createFakeDevice();
  device.settings.setLanguageTags(['pt-BR']);
  await renderApp({ user: practice.owner, device });
  await selectTab('Pacientes');
  await pressButton('Lucía Fernández');
  await selectTab('Evolução');
  await pressButton('Relatório de evolução');

  await pressButton('Compartilhar');

  const [sharedFile] = device.sharing.sharedFiles;
  expect(sharedFile.title).toMatch(/^Relatório de evolução .* Lucía Fernández$/);
  expect(extractFirstPageText(sharedFile.bytes)).toContain('81,5 kg');
});

test('offers only Share without the chat permission', async () => {
  await renderOpenPlan(await practice.createMember('assistant', { permissions: ['clinical.view', 'schedule.view'] }));

  await pressButton('PDF');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send in chat' })).toBeNull();
});

test('creates a PDF that was requested offline on reconnecting', async () => {
  const app = await renderOpenPlan();
  app.setOnline(false);
  await pressButton('PDF');
  await screen.findByText('A PDF needs a connection');

  app.setOnline(true);

  expect(await screen.findByLabelText('PDF preview')).toBeOnTheScreen();
});

test('reopens the PDF of an unchanged plan offline', async () => {
  const app = await renderOpenPlan();
  await pressButton('PDF');
  await screen.findByLabelText('PDF preview');
  await pressButton('Back');
  await waitFor(() => expect(app.device.files.entries.size).toBe(0));
  app.setOnline(false);

  await pressButton('PDF');

  expect(await screen.findByLabelText('PDF preview')).toBeOnTheScreen();
});

test('creates a new PDF after the plan changes', async () => {
  const app = await renderOpenPlan();
  await pressButton('PDF');
  await screen.findByLabelText('PDF preview');
  await pressButton('Back');
  const [plan] = await listDocuments('plans', { patientId });
  await firestore.doc(`plans/${plan.id}`).update({ content: 'Salt ≤ 3 g' });
  await screen.findByText('Salt ≤ 3 g');

  await pressButton('PDF');
  await pressButton('Share');

  expect(extractFirstPageText(app.device.sharing.sharedFiles[0].bytes)).toContain('Salt ≤ 3 g');
});

test('keeps the preview open and shows the reason when the chat cannot be started', async () => {
  const app = await renderOpenPlan();
  await pressButton('PDF');
  await screen.findByLabelText('PDF preview');
  app.setOnline(false);

  await pressButton('Send in chat');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('PDF preview')).toBeOnTheScreen();
});

test('deletes the local PDF when the preview closes', async () => {
  const app = await renderOpenPlan();
  await pressButton('PDF');
  await screen.findByLabelText('PDF preview');

  await pressButton('Back');

  await waitFor(() => expect(app.device.files.entries.size).toBe(0));
});
