import path from 'node:path';
import type { Instant } from '@sorrel/domain';
import type { Browser, Page } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import type { AdminConnection } from '../backend/connectAdmin';
import { createChannelTracker, TERMINATION_PATTERN } from '../backend/createChannelTracker';
import type { EmulatorPorts } from '../emulatorSettings';
import { MAIN_PRACTICE } from '../seed/seedPractices';
import type { Tour, TourContext } from './Tour';
import type { Variant } from './variants';

export interface TourSettings {
  browser: Browser;
  admin: AdminConnection;
  previewUrl: string;
  ports: EmulatorPorts;
  variant: Variant;
  outputDirectory: string;
  /** A tour that starts later has its page's clock set back to this instant. */
  latestStartTime: Instant;
}

const ANIMATION_DURATION_MS = 500;
/** Longer than the search field's debounce, which replaces the rows and so cancels a click in progress. */
const SEARCH_DELAY_MS = 800;
const BUNDLE_TIMEOUT_MS = 600_000;

function createTourContext(page: Page, { admin, variant, outputDirectory }: TourSettings): TourContext {
  const t = createI18n(variant.language).t as TourContext['t'];
  const fillField = (label: string, text: string) => page.getByRole('textbox', { name: label }).first().fill(text);

  return {
    page,
    admin,
    t,
    pressControl: (name, role = 'button') => page.getByRole(role, { name }).first().click(),
    fillField,
    async searchPatients(text) {
      await fillField(t('patients:search.label'), text);
      await page.waitForTimeout(SEARCH_DELAY_MS);
    },
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async saveScreenshot(name) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    },
  };
}

/** `page.clock` would also replace `requestAnimationFrame`, which makes a tap on a newly mounted row unreliable. */
async function offsetClock(page: Page, offsetMs: number): Promise<void> {
  await page.addInitScript(`{ const getSystemTime = Date.now; Date.now = () => getSystemTime() + ${offsetMs}; }`);
}

/** Runs `tour` in a new browser profile. Rejects when a step fails or the page logs an error while online. */
export async function runTour(name: string, tour: Tour, settings: TourSettings): Promise<void> {
  const { appearance, fontScale = 1, locale, viewport, insets } = settings.variant;
  const page = await settings.browser.newPage({ viewport, locale, deviceScaleFactor: 2 });
  const context = createTourContext(page, settings);
  const errorMessages: string[] = [];
  const channelTracker = createChannelTracker(settings.ports.firestore);
  page.on('request', (request) => channelTracker.recordTraffic(`${request.url()} ${request.postData()}`));
  await page.route(TERMINATION_PATTERN, (route) => route.abort());
  page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium itself logs each refused or offline request, which a tour may cause on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      errorMessages.push(message.text());
  });

  try {
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await offsetClock(page, Math.min(0, settings.latestStartTime - Date.now()));
    const url = new URL(settings.previewUrl);
    url.searchParams.set('ports', JSON.stringify(settings.ports));
    url.searchParams.set('appearance', appearance);
    url.searchParams.set('fontScale', String(fontScale));
    if (tour.login) url.searchParams.set('login', tour.login);
    await page.goto(url.href, { timeout: BUNDLE_TIMEOUT_MS });
    if (tour.login === 'owner') await context.pressControl(MAIN_PRACTICE.name);
    await tour.run(context);
  } catch (error) {
    await context.saveScreenshot(`failed-${name}`);
    errorMessages.push(String(error));
  }
  await page.close();
  await channelTracker.removeListeners();
  if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));
}
