import { screen, waitFor } from '@testing-library/react-native';
import { AUGUST_ENTRY, DECEMBER_ENTRY, openMeasurements } from '../support/measurements';
import { fillField, findField, pickDateTime, pressButton } from '../support/userActions';

const WEIGHT_ERROR = 'Enter the weight in kilograms, from 2 to 400.';

async function saveAndClose() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen());
}

async function expectFieldError(label, message) {
  const field = await findField(label);
  await waitFor(() => expect(field.props.accessibilityHint).toBe(message));
}

test('check 6: refuses a weight of 500, then shows BMI 22.9 for 70 kg and 175 cm', async () => {
  const { listStored } = await openMeasurements();
  await pressButton('Add measurement');

  await fillField('Weight', '500');
  await pressButton('Save');
  expect(await screen.findByText(WEIGHT_ERROR)).toBeVisible();

  await fillField('Weight', '70');
  await fillField('Height', '175');
  await saveAndClose();
  expect(await screen.findByRole('button', { name: /BMI 22\.9/ })).toBeVisible();
  expect(await listStored()).toMatchObject([{ weightKg: 70, heightCm: 175 }]);
});

test('saves a decimal comma, a typed unit and both bounds as numbers', async () => {
  const { listStored } = await openMeasurements([DECEMBER_ENTRY]);
  const expectedWeights = [
    ['2', 2],
    ['400', 400],
    [' 81,5 kg', 81.5],
  ];

  for (const [text, weightKg] of expectedWeights) {
    await pressButton(/11 Dec 2025/);
    await fillField('Weight', text);
    await saveAndClose();
    expect(await listStored()).toMatchObject([{ weightKg }]);
  }
});

test('shows an error on the weight field for text that is not a number in range', async () => {
  const { listStored } = await openMeasurements();
  await pressButton('Add measurement');

  for (const text of ['8l', '1e2', '-70', '70.5.1', '1.9', '400.1']) {
    await fillField('Weight', text);
    await pressButton('Save');
    await expectFieldError('Weight', WEIGHT_ERROR);
    await fillField('Weight', '70');
    await expectFieldError('Weight', undefined);
  }
  expect(await listStored()).toEqual([]);
});

test('asks for centimeters when the height is typed in meters', async () => {
  await openMeasurements();
  await pressButton('Add measurement');

  await fillField('Height', '1.68');
  await pressButton('Save');

  await expectFieldError('Height', 'Enter the height in centimeters, from 40 to 250.');
});

test('requires at least one value', async () => {
  await openMeasurements();
  await pressButton('Add measurement');

  await pressButton('Save');

  expect(await screen.findByText('Enter at least one value.')).toBeVisible();
});

test('previews the BMI with the height as of the entry, and the weight change', async () => {
  await openMeasurements([AUGUST_ENTRY, { takenAt: '2025-12-01T10:00', heightCm: 170 }]);
  await pressButton('Add measurement');

  await pickDateTime('Date', '2025-10-01');
  await fillField('Weight', '78,3');

  expect(await screen.findByText('BMI 28.8 · −0.8 kg since 3 Aug')).toBeVisible();
  expect(screen.getByText('Height 165 cm from 3 Aug 2025')).toBeVisible();
});

test('renders no other input for a keystroke', async () => {
  await openMeasurements([AUGUST_ENTRY]);
  await pressButton('Add measurement');
  const heightProps = (await findField('Height')).props;

  await fillField('Weight', '78');
  await screen.findByText(/^BMI 28\.7/);

  expect((await findField('Height')).props).toBe(heightProps);
});

test('keeps the exact values and instant of an entry that is reopened and saved', async () => {
  const takenAt = Date.UTC(2025, 10, 3, 9, 15, 42, 123);
  const { listStored } = await openMeasurements([{ takenAt, weightKg: 70.30681735, heightCm: 177 }]);
  const expectedMeasurements = await listStored();

  await pressButton(/3 Nov 2025/);
  expect(await findField('Height')).toHaveDisplayValue('177');
  await saveAndClose();

  expect(await listStored()).toEqual(expectedMeasurements);
});

test('keeps the time of day when the date is corrected across a clock change', async () => {
  const { listStored, toTimestamp } = await openMeasurements([AUGUST_ENTRY]);

  await pressButton(/3 Aug 2025/);
  await pickDateTime('Date', '2025-11-03');
  await saveAndClose();

  expect(await listStored()).toMatchObject([{ takenAt: toTimestamp('2025-11-03T10:15') }]);
});

test('saves a weight more than 10% from a recent one only after "Is this right?" is confirmed', async () => {
  const { listStored } = await openMeasurements([{ takenAt: '2025-12-01T10:00', weightKg: 78 }]);
  await pressButton('Add measurement');
  await fillField('Weight', '87');

  await pressButton('Save');
  await screen.findByText('Is this right?');
  await pressButton('Correct the weight');
  expect(await listStored()).toHaveLength(1);

  await pressButton('Save');
  await pressButton('Yes, 87 kg is right');
  expect(await screen.findByText('+9 kg')).toBeVisible();
});

test('stores one entry, with the edited value, when a save is repeated after a lost response', async () => {
  const { app, listStored } = await openMeasurements();
  await pressButton('Add measurement');
  await fillField('Waist', '90');
  app.proxy.setMode('losingResponses', ['functions']);
  await pressButton('Save');
  await screen.findByText(/can’t be reached/);

  app.setNetworkMode('connected');
  await fillField('Weight', '70');
  await saveAndClose();

  expect(await listStored()).toMatchObject([{ weightKg: 70, waistCm: 90 }]);
});

test('marks an entry as voided after the deletion is confirmed', async () => {
  const { listStored } = await openMeasurements([AUGUST_ENTRY]);

  await pressButton(/3 Aug 2025/);
  await pressButton('Delete');
  await pressButton('Delete measurement');

  expect(await screen.findByText('No measurements yet')).toBeVisible();
  expect(await listStored()).toMatchObject([{ weightKg: 79.1, voided: true }]);
});
