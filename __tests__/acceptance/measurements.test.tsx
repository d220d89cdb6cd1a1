import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { waitForTriggers } from '../../dev/backend/waitForTriggers';
import { PAGE_SIZE } from '../../src/hooks/usePagedQuery';
import { createDocument, firestore } from '../support/admin';
import {
  AUGUST_ENTRY,
  createMeasuredPatient,
  DECEMBER_ENTRY,
  evictStoredQueries,
  openMeasurements,
  openSegment,
} from '../support/measurements';
import { pressButton, selectTab } from '../support/userActions';

describe('measurement list and indicators', () => {
  test('is read-only without clinical.edit', async () => {
    const { createMember } = await createMeasuredPatient([AUGUST_ENTRY, DECEMBER_ENTRY]);
    await openSegment(
      await createMember('assistant', { permissions: ['schedule.view', 'clinical.view'] }),
      'Measurements',
    );

    expect(await screen.findByText('Height 165 cm from 3 Aug 2025')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Add measurement|Dec 2025/ })).not.toBeOnTheScreen();
  });

  test('names the formula and the input dates of each indicator', async () => {
    await openMeasurements([AUGUST_ENTRY, DECEMBER_ENTRY]);

    expect(await screen.findByText('26.6 · Overweight')).toBeVisible();
    expect(screen.getByText('kg/m², WHO adult classes · Weight 11 Dec, height 3 Aug')).toBeVisible();
    expect(screen.getByText('0.57 · Increased')).toBeVisible();
    expect(screen.getByText('NICE NG246 · Waist 3 Aug, height 3 Aug')).toBeVisible();
    expect(screen.getByText('1,394 kcal/day')).toBeVisible();
    expect(screen.getByText('Mifflin-St Jeor · Weight 11 Dec, height 3 Aug')).toBeVisible();
    expect(screen.getByText('24.3 kg')).toBeVisible();
    expect(screen.getByText(/^Weight down 8\.5% from 3 Aug to 11 Dec\. If unintended/)).toBeVisible();
  });

  test('shows no adult class for a BMI that was measured at age 8', async () => {
    await openMeasurements([{ takenAt: '2008-06-01T10:00', weightKg: 25, heightCm: 125 }], { birthDate: '2000-01-01' });

    expect(await screen.findByText('16.0')).toBeVisible();
    expect(screen.queryByText(/Underweight|WHO/)).not.toBeOnTheScreen();
  });

  test('hides the indicators, and keeps the entries, once the patient is marked as pregnant', async () => {
    const { owner, patientId } = await createMeasuredPatient([AUGUST_ENTRY, DECEMBER_ENTRY]);
    await createDocument('medicalHistories', { id: patientId, patientId });
    await openSegment(owner, 'Measurements');
    await screen.findByText('Indicators');

    await firestore.doc(`medicalHistories/${patientId}`).update({ pregnant: true });

    await waitFor(() => expect(screen.queryByText(/Indicators|Overweight|GLIM|kcal/)).not.toBeOnTheScreen());
    expect(screen.getByText('72.4 kg')).toBeVisible();
  });

  test('shows cached entries without indicators while the history is unknown', async () => {
    const { app, owner } = await openMeasurements([AUGUST_ENTRY, DECEMBER_ENTRY]);
    await screen.findByText('Indicators');
    await app.stop();
    await evictStoredQueries(app.device, owner, 'history');
    app.setOnline(false);

    await app.restart();
    await selectTab('Patients');
    await pressButton('Lucía Fernández');
    await selectTab('Measurements');

    expect(await screen.findByText('72.4 kg')).toBeVisible();
    expect(screen.queryByText('Indicators')).not.toBeOnTheScreen();
  });
});

describe('a file whose only height is older than the newest page', () => {
  const HEIGHT_SOURCE = 'kg/m², WHO adult classes · Weight 11 Dec, height 3 Aug';
  let owner, seriesReference, series;

  beforeAll(async () => {
    const novemberEntries = Array.from({ length: PAGE_SIZE }, (_, index) => ({
      takenAt: Date.UTC(2025, 10, 1, index),
      weightKg: 75,
    }));
    const fixture = await createMeasuredPatient([AUGUST_ENTRY, ...novemberEntries, DECEMBER_ENTRY]);
    await waitForTriggers(firestore);
    owner = fixture.owner;
    seriesReference = firestore.doc(`measurementSeries/${fixture.patientId}`);
    series = (await seriesReference.get()).data();
  });

  test('takes that height from the series', async () => {
    const measurements = series.measurements.map((entry) => ({ ...entry, heightCm: entry.heightCm && 180 }));
    await seriesReference.set({ measurements });

    await openSegment(owner, 'Measurements');

    expect(await screen.findByText(/^22\.3 · /)).toBeVisible();
  });

  test('prefers a recent entry to its outdated copy in the series', async () => {
    await seriesReference.set({ measurements: series.measurements.map((entry) => ({ ...entry, weightKg: 99 })) });

    await openSegment(owner, 'Measurements');

    expect(await screen.findByText('26.6 · Overweight')).toBeVisible();
  });

  test('reads every measurement when the series does not exist', async () => {
    await seriesReference.delete();

    await openSegment(owner, 'Measurements');

    expect(await screen.findByText(HEIGHT_SOURCE)).toBeVisible();
  });

  test('keeps that height offline after a restart', async () => {
    await seriesReference.set(series);
    const app = await openSegment(owner, 'Measurements');
    await screen.findByText(HEIGHT_SOURCE);
    app.setOnline(false);

    await app.restart();
    await selectTab('Patients');
    await pressButton('Lucía Fernández');
    await selectTab('Measurements');

    expect(await screen.findByText(HEIGHT_SOURCE)).toBeVisible();
  });
});

describe('progress', () => {
  async function openWeightChart() {
    const voidedEntry = { takenAt: '2025-10-01T10:00', weightKg: 97, voided: true };
    const { owner } = await createMeasuredPatient([AUGUST_ENTRY, voidedEntry, DECEMBER_ENTRY]);
    await openSegment(owner, 'Progress');
    return screen.findByRole('adjustable', { name: /^Weight chart/ });
  }

  test('check 7: draws 2 points for 2 weights, and asks for more where there is only one value', async () => {
    const chart = await openWeightChart();

    expect(within(chart).getAllByTestId('chart-point')).toHaveLength(2);
    expect(chart).toHaveAccessibleName(/2 points, from 79\.1 kg on 3 Aug 2025 to 72\.4 kg on 11 Dec 2025/);
    expect(screen.getAllByText('Add one more measurement to see this chart.')).toHaveLength(2);
  });

  test('shows the value and date of a touched point', async () => {
    fireEvent(await openWeightChart(), 'responderRelease', { nativeEvent: { locationX: 40, locationY: 20 } });

    expect(await screen.findByText('3 Aug 2025, 10:15')).toBeVisible();
    expect(screen.getByText('79.1 kg')).toBeVisible();
  });

  test('lets a screen reader step through the points', async () => {
    const chart = await openWeightChart();

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    await waitFor(() => expect(chart).toHaveAccessibilityValue({ text: /79\.1\skg on 3 Aug 2025/ }));
  });
});
