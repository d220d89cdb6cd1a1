import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { getCalendarDate, getDayRange, HOUR_MS, type Instant } from '@sorrel/domain';
import { chromium } from 'playwright-core';
import which from 'which';
import { connectAdmin, type AdminConnection } from '../backend/connectAdmin';
import { BUILD_DIRECTORY } from '../backend/paths';
import type { EmulatorPorts } from '../emulatorSettings';
import { MAIN_PRACTICE } from '../seed/seedPractices';
import { runTour } from './runTour';
import type { Tour } from './Tour';
import { VARIANTS } from './variants';

export interface ScreenshotSelection {
  /** File names in `tours/`, without the extension. Empty selects every tour. */
  tourNames: string[];
  variantNames: string[];
}

const TOUR_DIRECTORY = path.join(__dirname, 'tours');

/** Returns 23:00 on the seed date, so that a run that passes midnight still shows the seeded day as today. */
async function getLatestStartTime({ firestore }: AdminConnection): Promise<Instant> {
  const appointment = await firestore.doc('appointments/today-lucia-fernandez').get();
  const seedDate = getCalendarDate(appointment.get('start').toMillis(), MAIN_PRACTICE.timezone);
  return getDayRange(seedDate, MAIN_PRACTICE.timezone).end - HOUR_MS;
}

/** Saves the selected tours' screenshots under build/screenshots/{variant}. Returns the number of failed runs. */
export async function captureScreenshots(
  previewUrl: string,
  ports: EmulatorPorts,
  selection: ScreenshotSelection,
): Promise<number> {
  const admin = connectAdmin(ports);
  const latestStartTime = await getLatestStartTime(admin);
  const allTourNames = (await readdir(TOUR_DIRECTORY)).map((fileName) => path.parse(fileName).name);
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    // After a connection error Firestore probes an external host.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--disable-gpu'],
  });

  let failureCount = 0;
  for (const variantName of selection.variantNames) {
    const variant = VARIANTS[variantName];
    if (!variant)
      throw new Error(`Unknown variant "${variantName}"; expected one of ${Object.keys(VARIANTS).join(', ')}`);
    const outputDirectory = path.join(BUILD_DIRECTORY, 'screenshots', variantName);

    for (const tourName of selection.tourNames.length > 0 ? selection.tourNames : allTourNames) {
      try {
        const { tour }: { tour: Tour } = await import(path.join(TOUR_DIRECTORY, `${tourName}.ts`));
        await runTour(tourName, tour, { browser, admin, previewUrl, ports, variant, outputDirectory, latestStartTime });
        console.log(`ok ${variantName}/${tourName}`);
      } catch (error) {
        failureCount += 1;
        console.error(`FAILED ${variantName}/${tourName}: ${error}`);
      }
    }
  }
  await browser.close();
  return failureCount;
}
