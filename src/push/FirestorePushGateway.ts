import { AppError } from '@sorrel/domain';
import { onlineManager } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { setNetworkEnabled, type Backend } from '../api/backend';
import {
  buildPushMessagesQuery,
  deleteDevice,
  deletePushMessages,
  getSignedInUserId,
  saveDevice,
  type DeviceRegistration,
  type PushMessage,
} from '../api/push';
import { DEVICE_PREFIX } from '../constants/storageNames';
import { EncryptedStorage } from '../offline/EncryptedStorage';
import { TaskQueue } from '../platform/TaskQueue';
import type { Device } from '../platform/Device';
import type { NotificationData } from '../platform/Notifier';
import type { PushGateway, PushPredicate } from '../platform/PushGateway';
import { displayPush } from './displayPush';
import { PushFilter } from './PushFilter';
import { readPushState, writePushState } from './pushState';

// The limits differ because the SDK answers a fetch from an identical listener, which is stale in a suspended app.
const LISTENER_ROW_LIMIT = 50;
const FETCH_ROW_LIMIT = 100;
const MAX_DISPLAYED_ID_COUNT = LISTENER_ROW_LIMIT + FETCH_ROW_LIMIT;
const DELETE_DEVICE_TIMEOUT_MS = 2_000;

/** Displays the device's `pushMessages`: from a listener while the app runs, and from background fetch otherwise. */
export class FirestorePushGateway implements PushGateway {
  private readonly storage: EncryptedStorage;
  private readonly filter = new PushFilter();
  /** Serializes changes to the stored state, the schedule and the notifier. No task in it waits for the network. */
  private readonly localTasks = new TaskQueue();
  /** Lets a `register` call detect an `unregister` call made while its requests were in flight. */
  private unregisterCount = 0;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly backend: Backend,
    private readonly device: Device,
  ) {
    this.storage = new EncryptedStorage(device, DEVICE_PREFIX);
  }

  async register(token: string): Promise<void> {
    const { unregisterCount } = this;
    const isCancelled = () => this.unregisterCount !== unregisterCount;
    const userId = await getSignedInUserId(this.backend);
    if (!userId) throw new AppError('unauthenticated', 'Registering a device requires a signed-in user');

    const registration = { userId, token };
    const state = await readPushState(this.storage);
    const isStored = state?.userId === userId && state.token === token;
    if (isStored && this.unsubscribe) return;
    if (!isStored) {
      // The token is stored before the first request, so that a retry creates no second device document.
      if (state?.token !== token) await writePushState(this.storage, { token, userId: null, displayedIds: [] });
      // Deletes, without displaying them, the messages sent since an offline sign-out.
      await this.fetchMessages(registration);
    }
    if (isCancelled()) return;
    await saveDevice(this.backend, registration);

    await this.localTasks.run(async () => {
      if (isCancelled()) return;
      if (!isStored) await writePushState(this.storage, { ...registration, displayedIds: [] });
      this.startListener(registration);
      await this.device.backgroundTasks.schedule(this.runBackgroundFetch);
    });
  }

  async unregister(): Promise<void> {
    this.unregisterCount += 1;
    const registration = await this.localTasks.run(async () => {
      this.stopListener();
      const storedRegistration = await this.readRegistration();
      // A failed step is harmless, because nothing is displayed unless the registered user is signed in.
      await Promise.allSettled([
        storedRegistration && writePushState(this.storage, { ...storedRegistration, userId: null, displayedIds: [] }),
        this.device.backgroundTasks.stop(),
        this.device.notifier.cancelAll(),
      ]);
      return storedRegistration;
    });
    if (!registration) return;
    // Without a connection or a session, the document remains until the user's next registration reuses it.
    await pTimeout(deleteDevice(this.backend, registration), { milliseconds: DELETE_DEVICE_TIMEOUT_MS }).catch(
      () => {},
    );
  }

  onOpen(handler: (payload: NotificationData) => void): () => void {
    return this.device.notifier.subscribeToTaps(handler);
  }

  suppressPushes(predicate: PushPredicate): () => void {
    return this.filter.addPredicate(predicate);
  }

  /** Must run at launch: iOS passes a background fetch only to a task that the current process has scheduled. */
  resumeBackgroundFetch(): Promise<void> {
    return this.localTasks.run(async () => {
      if (!(await this.readRegistration())) return;
      await this.device.backgroundTasks.schedule(this.runBackgroundFetch).catch(console.warn);
    });
  }

  /** Delivers every pending message, using stored state only. */
  readonly runBackgroundFetch = async (): Promise<void> => {
    const registration = await this.readRegistration();
    if (!registration || registration.userId !== (await getSignedInUserId(this.backend))) return;

    // A React tree that unmounted while offline has left requests disabled.
    const unsubscribeFromNetwork = this.device.network.subscribe((isOnline) => {
      onlineManager.setOnline(isOnline);
      void setNetworkEnabled(this.backend, isOnline);
    });
    await this.fetchMessages(registration).finally(unsubscribeFromNetwork);
  };

  private async readRegistration(): Promise<DeviceRegistration | null> {
    const state = await readPushState(this.storage);
    return state?.userId ? { userId: state.userId, token: state.token } : null;
  }

  private startListener(registration: DeviceRegistration): void {
    this.stopListener();
    this.unsubscribe = buildPushMessagesQuery(registration, LISTENER_ROW_LIMIT).subscribe?.(
      this.backend,
      // The next snapshot or background fetch repeats a failed deletion.
      ({ rows }) => this.consumeMessages(registration, rows).catch(() => {}),
      // The next `register` call restarts a failed listener.
      () => this.stopListener(),
    );
  }

  private stopListener(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
  }

  private async fetchMessages(registration: DeviceRegistration): Promise<void> {
    const { rows, hasMore } = await buildPushMessagesQuery(registration, FETCH_ROW_LIMIT).fetch(this.backend);
    await this.consumeMessages(registration, rows);
    if (hasMore) await this.fetchMessages(registration);
  }

  /** Displays `messages` if `registration` is stored and its user is signed in, then deletes them. */
  private async consumeMessages(registration: DeviceRegistration, messages: PushMessage[]): Promise<void> {
    if (registration.userId !== (await getSignedInUserId(this.backend))) return;
    const suppressionFlags = await Promise.all(messages.map((message) => this.filter.isSuppressed(message)));
    const displayableMessages = messages.filter((_, index) => !suppressionFlags[index]);
    await this.localTasks.run(() => this.displayNewMessages(registration, displayableMessages));
    await deletePushMessages(this.backend, registration, messages);
  }

  private async displayNewMessages({ userId }: DeviceRegistration, messages: PushMessage[]): Promise<void> {
    const state = await readPushState(this.storage);
    if (state?.userId !== userId) return;
    const newMessages = messages.filter(({ id }) => !state.displayedIds.includes(id));
    if (newMessages.length === 0) return;

    // The system may refuse a notification when permission is denied. The event remains in the inbox.
    await Promise.allSettled(newMessages.map((message) => displayPush(this.device, message)));
    const displayedIds = [...state.displayedIds, ...newMessages.map(({ id }) => id)].slice(-MAX_DISPLAYED_ID_COUNT);
    await writePushState(this.storage, { ...state, displayedIds }).catch(console.warn);
  }
}
