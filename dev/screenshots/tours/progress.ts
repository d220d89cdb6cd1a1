import { DAY_MS, HOUR_MS } from '@sorrel/domain';
import { openPatientSegment } from '../openPatientSegment';
import type { Tour, TourContext } from '../Tour';

const START = Date.UTC(2022, 0, 10, 9);

/** 500 weights, a flat waist series and two body fat values on one day. */
const EDGE_CASE_MEASUREMENTS = [
  ...Array.from({ length: 500 }, (_, index) => ({
    takenAt: new Date(START + index * 3 * DAY_MS),
    weightKg: Math.round(960 - index * 0.3 + 20 * Math.sin(index / 20) + 4 * Math.sin(index * 1.7)) / 10,
    waistCm: index < 12 ? 90 : null,
  })),
  { takenAt: new Date(START + HOUR_MS), bodyFatPct: 28.4 },
  { takenAt: new Date(START + 8 * HOUR_MS), bodyFatPct: 27.9 },
];

/** Adds the measurements to a seeded patient who has none, and removes them afterwards. */
async function captureEdgeCases({ page, admin: { firestore }, t, saveScreenshot }: TourContext): Promise<void> {
  const [creation, deletion] = [firestore.batch(), firestore.batch()];
  EDGE_CASE_MEASUREMENTS.forEach((fields, index) => {
    const reference = firestore.doc(`measurements/edge-case-${index}`);
    creation.set(reference, { ...fields, patientId: 'andres-quispe' });
    deletion.delete(reference);
  });

  try {
    await creation.commit();
    await page.getByRole('slider').nth(2).waitFor();
    await saveScreenshot('progress-500-points');
    await page.getByRole('button', { name: t('measurements:add') }).scrollIntoViewIfNeeded();
    await saveScreenshot('progress-flat-and-single-day');
  } finally {
    await deletion.commit();
  }
}

export const tour: Tour = {
  login: 'owner',
  async run(context) {
    const { page, t, pressControl, waitForText, saveScreenshot } = context;

    await openPatientSegment(context, 'Lucía Fernández', 'progress');
    await waitForText(t('measurements:progress.needsOneMore'));
    await saveScreenshot('progress-charts');
    await page.getByRole('slider').first().click();
    await saveScreenshot('progress-selected-point');
    await pressControl(t('common:actions.back'));

    await openPatientSegment(context, 'Andrés Quispe', 'progress');
    await waitForText(t('measurements:progress.needsTwo'));
    await saveScreenshot('progress-empty');
    await captureEdgeCases(context);
  },
};
