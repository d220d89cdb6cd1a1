import type { Role } from '@sorrel/domain';
import type { Page } from 'playwright-core';
import type { AdminConnection } from '../backend/connectAdmin';

export interface TourContext {
  page: Page;
  admin: AdminConnection;
  /** Returns the text of `key` (`namespace:path`) in the variant's language. */
  t(key: string, values?: Record<string, unknown>): string;
  /** Taps the first visible control whose accessible name contains `name`. */
  pressControl(name: string, role?: 'button' | 'tab' | 'radio' | 'checkbox'): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  searchPatients(text: string): Promise<void>;
  waitForText(text: string): Promise<void>;
  /** Waits for animations to end and saves `name`.png. */
  saveScreenshot(name: string): Promise<void>;
}

/** A sequence of user actions on the seeded practice. Each file in `tours/` exports one as `tour`. */
export interface Tour {
  /** Omitted to start signed out. The owner starts in the main practice. */
  login?: Role;
  run(context: TourContext): Promise<void>;
}
