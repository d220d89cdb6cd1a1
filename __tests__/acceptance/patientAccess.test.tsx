import { screen, waitFor } from '@testing-library/react-native';
import { createDocument, readDocument } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import {
  listStoredQueryNames,
  renderPatientFile,
  renderPatientList,
  selectMenuOption,
} from '../support/patientScreens';
import { fillField, pressButton, selectOption } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

const CLINICAL_SEGMENTS = ['History', 'Measurements', 'Progress', 'Tests', 'Plans', 'Consultations', 'Forms'];
const SEGMENTS = [...CLINICAL_SEGMENTS, 'Visits', 'Payments'];

function listVisibleSegments() {
  return SEGMENTS.filter((name) => screen.queryByRole('tab', { name }));
}

/** Creates a practice whose one patient has a history and is assigned to an associate. */
async function createAssignedPatient() {
  const practice = await createSyncedPractice();
  const associate = await practice.createMember('associate');
  const patient = await practice.createPatient({ assignedUserId: associate.id });
  await createDocument('medicalHistories', { id: patient.id, sections: { conditions: 'Hypothyroidism' } });
  const reassignToOwner = () =>
    practice.owner.api.assignPatient({ patientId: patient.id, assignedUserId: practice.owner.id });
  return { ...practice, associate, patient, reassignToOwner };
}

afterEach(() => jest.restoreAllMocks());

test('check 5: an assistant without clinical.view gets no clinical segment', async () => {
  const { createMember } = await createAssignedPatient();

  await renderPatientFile(await createMember('assistant'));

  await screen.findByRole('tab', { name: 'Visits', selected: true });
  expect(listVisibleSegments()).toEqual(['Visits', 'Payments']);
});

test('check 5: the assistant’s app neither requests nor stores clinical data', async () => {
  const { createMember, createAppointment, patient } = await createAssignedPatient();
  await createAppointment({ patientId: patient.id });
  const assistant = await createMember('assistant');
  const sendSpy = jest.spyOn(XMLHttpRequest.prototype, 'send');

  const { device } = await renderPatientFile(assistant);
  await screen.findByText(/Next visit/);
  await waitUntil(async () => expect(await listStoredQueryNames(device, assistant, patient.id)).toContain('patient'));

  const requestBodies = sendSpy.mock.calls.map(([body]) => decodeURIComponent(body ?? '')).join();
  expect(requestBodies).toContain(`patients/${patient.id}`);
  expect(requestBodies).not.toMatch(/medicalHistories|measurements|"tests"|plans|consultations|formResponses/);
  const storedNames = await listStoredQueryNames(device, assistant, patient.id);
  expect(storedNames.join()).not.toMatch(/history|measurement|test|plan|consultation|form/i);
});

test('offers an owner every segment', async () => {
  const { owner } = await createAssignedPatient();

  await renderPatientFile(owner);

  await screen.findByText('Hypothyroidism');
  expect(listVisibleSegments()).toEqual(SEGMENTS);
});

test('offers no edit to a member who may only view the file', async () => {
  const { createMember } = await createAssignedPatient();

  await renderPatientFile(await createMember('assistant', { permissions: ['clinical.view'] }));

  await screen.findByText('Hypothyroidism');
  expect(screen.queryByRole('button', { name: /Edit|Book|Chat/ })).toBeNull();
  expect(screen.getByLabelText('Pregnant')).toHaveProp('disabled', true);
});

test('an associate neither lists nor finds a colleague’s patient', async () => {
  const { associate, owner, createPatient } = await createAssignedPatient();
  await createPatient({ firstName: 'Tom', assignedUserId: owner.id });
  await createPatient({ firstName: 'Tomás', assignedUserId: associate.id, archived: true });

  await renderPatientList(associate);
  await screen.findByText('Lucía Fernández');
  expect(screen.queryByText('Tom Fernández')).toBeNull();

  await fillField('Search patients', 'tom');
  await screen.findByText('Tomás Fernández');
  expect(screen.queryByText('Tom Fernández')).toBeNull();
});

test('an owner reassigns a patient', async () => {
  const { owner, patient } = await createAssignedPatient();
  await renderPatientFile(owner);

  await selectMenuOption('Reassign');
  await selectOption('Irene Castro');
  await pressButton('Save');

  await screen.findByText('Assignment changed');
  expect(await readDocument(`patients/${patient.id}`)).toMatchObject({ assignedUserId: owner.id });
});

test('reassignment replaces the open file with "Not allowed" and evicts it from storage', async () => {
  const { associate, patient, reassignToOwner } = await createAssignedPatient();
  const { device } = await renderPatientFile(associate);
  await waitUntil(async () => expect(await listStoredQueryNames(device, associate, patient.id)).toContain('history'));

  await reassignToOwner();

  await waitFor(() => expect(screen.queryByText(/Lucía|Hypothyroidism/)).not.toBeOnTheScreen());
  expect(screen.getByText('Not allowed')).toBeVisible();
  await waitUntil(async () => expect(await listStoredQueryNames(device, associate, patient.id)).toEqual([]));
});

test('reassignment evicts a cached file that is not open', async () => {
  const { associate, patient, reassignToOwner } = await createAssignedPatient();
  const { device } = await renderPatientFile(associate);
  await waitUntil(async () => expect(await listStoredQueryNames(device, associate, patient.id)).toContain('history'));
  await pressButton('Back');
  await waitFor(() => expect(screen.queryByText('Hypothyroidism', { hidden: true })).not.toBeOnTheScreen());

  await reassignToOwner();

  await waitUntil(async () => expect(await listStoredQueryNames(device, associate, patient.id)).toEqual([]));
});
