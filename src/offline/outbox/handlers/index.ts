import type { OutboxTransport } from '../Outbox';
import type { HandlerContext, OutboxHandler } from '../OutboxHandler';
import type { OutboxItem, OutboxKind } from '../OutboxItem';
import { clipHandler, type ClipPayload } from './clipHandler';
import { draftHandler, type DraftPayload } from './draftHandler';
import { messageHandler, type MessagePayload } from './messageHandler';
import { testResultHandler, type TestResultPayload } from './testResultHandler';

export interface OutboxPayloads {
  clip: ClipPayload;
  draft: DraftPayload;
  message: MessagePayload;
  testResult: TestResultPayload;
}

const HANDLERS: { [Kind in OutboxKind]: OutboxHandler<OutboxPayloads[Kind]> } = {
  clip: clipHandler,
  draft: draftHandler,
  message: messageHandler,
  testResult: testResultHandler,
};

function getHandler<Kind extends OutboxKind>(item: OutboxItem<Kind>): OutboxHandler<OutboxPayloads[Kind]> {
  return HANDLERS[item.kind];
}

export function createOutboxTransport(context: HandlerContext): OutboxTransport {
  return {
    send: (item, attempt) => getHandler(item).send(item.payload, context, attempt),
    cleanUp: async (item) => getHandler(item).cleanUp?.(item.payload, context),
  };
}
