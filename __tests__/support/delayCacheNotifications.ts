import { defaultScheduler, notifyManager } from '@tanstack/react-query';

const DELAY_MS = 200;

afterEach(() => notifyManager.setScheduler(defaultScheduler));

/** Until the end of the test, makes a render caused by the outbox precede one caused by an earlier cache update. */
export function delayCacheNotifications() {
  notifyManager.setScheduler((notifyObservers) => setTimeout(notifyObservers, DELAY_MS));
}
