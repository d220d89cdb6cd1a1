import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from 'playwright-core';
import which from 'which';
import { connectAdmin } from '../backend/connectAdmin';
import { BUILD_DIRECTORY } from '../backend/paths';
import type { EmulatorPorts } from '../emulatorSettings';
import { runTour } from './runTour';
import type { Tour } from './Tour';
import { VARIANTS } from './variants';

export interface ScreenshotSelection {
  /** File names in `tours/`, without the extension. Empty selects every tour. */
  tourNames: string[];
  variantNames: string[];
}

const TOUR_DIRECTORY = path.join(__dirname, 'tours');

/** Saves the selected tours' screenshots under build/screenshots/{variant}. Returns the number of failed runs. */
export async function captureScreenshots(
  previewUrl: string,
  ports: EmulatorPorts,
  selection: ScreenshotSelection,
): Promise<number> {
  const admin = connectAdmin(ports);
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
        await runTour(tourName, tour, { browser, admin, previewUrl, ports, variant, outputDirectory });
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
