// SKELETON
import type { OutboxHandler } from '../OutboxHandler';

export type TestResultPayload = { testResultId: string };

export const testResultHandler: OutboxHandler<TestResultPayload> = { async send() {} };
