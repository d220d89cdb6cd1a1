import { getCurrentAccount, signOutAccount, subscribeToAccount, type Account } from '../api/account';
import { buildDownloadDirectory, buildUserDirectory } from '../constants/localFileNames';
import { buildUserPrefix, DEVICE_STORAGE_NAMES } from '../constants/storageNames';
import { EncryptedStorage } from '../offline/EncryptedStorage';
import { Observable } from '../offline/Observable';
import type { SessionDependencies } from '../offline/outbox/OutboxHandler';
import { TaskQueue } from '../platform/TaskQueue';
import { closeSession, openSession, type Session } from './openSession';
import { startSessionResumption } from './startSessionResumption';

export type SessionState =
  | { status: 'loading' }
  /** `expiredEmail` is set when the previous session ended because Auth refused its token. */
  | { status: 'signedOut'; expiredEmail: string | null }
  /** `isRestored` is true when the session was opened at launch, without entering credentials. */
  | { status: 'signedIn'; session: Session; isRestored: boolean };

interface StoredAccount extends Account {
  /** True from the start of a sign-out to its end, so that the next launch completes an interrupted one. */
  isSigningOut?: boolean;
}

/** A failed step neither skips the others nor rejects. */
async function settleSteps(steps: Promise<void>[]): Promise<void> {
  await Promise.all(steps.map((step) => step.catch(console.warn)));
}

/** Opens and ends the session as the Auth account changes, one transition at a time. */
export class SessionController {
  readonly state = new Observable<SessionState>({ status: 'loading' });

  private readonly transitions = new TaskQueue();

  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly deviceStorage: EncryptedStorage,
  ) {}

  /** Returns the stop function. `onError` receives the error of a failed transition. */
  start(onError: (error: unknown) => void): () => void {
    this.transitions.run(() => this.restoreSession()).catch(onError);
    const unsubscribe = subscribeToAccount(this.dependencies.backend, () => {
      this.transitions.run(() => this.applyCurrentAccount()).catch(onError);
    });
    const stopResumption = startSessionResumption(this.dependencies, () => this.getSession());
    return () => {
      unsubscribe();
      stopResumption();
      // Queued, because a transition in progress may still open a session.
      void this.transitions.run(async () => this.detachSession());
    };
  }

  /** Deletes the user's cache, outbox, local files and device registration, then signs out of Auth. */
  signOut(): Promise<void> {
    return this.transitions.run(async () => {
      const session = this.detachSession();
      if (!session) return;
      await this.storeAccount({ userId: session.userId, email: session.email, isSigningOut: true });
      await this.completeSignOut(session.userId, session.storage);
    });
  }

  private getSession(): Session | null {
    const state = this.state.get();
    return state.status === 'signedIn' ? state.session : null;
  }

  /** Closes the current session and unmounts its screens. */
  private detachSession(): Session | null {
    const session = this.getSession();
    this.state.set({ status: 'loading' });
    if (session) closeSession(session);
    return session;
  }

  /** Without the stored copy the next launch only waits for Auth, so a failed write blocks no transition. */
  private storeAccount(account: StoredAccount): Promise<void> {
    return this.deviceStorage.write(DEVICE_STORAGE_NAMES.account, account).catch(console.warn);
  }

  /** Auth makes a request before it reports its stored user, so the app opens on its own copy of the account. */
  private async restoreSession(): Promise<void> {
    const account = await this.deviceStorage.read<StoredAccount>(DEVICE_STORAGE_NAMES.account).catch(() => null);
    if (account?.isSigningOut) {
      const storage = new EncryptedStorage(this.dependencies.device, buildUserPrefix(account.userId));
      await this.completeSignOut(account.userId, storage);
    } else if (account) {
      this.state.set({ status: 'signedIn', session: await openSession(this.dependencies, account), isRestored: true });
    }
  }

  /** Reads the account when the transition runs: the one that Auth reported may have signed out since. */
  private async applyCurrentAccount(): Promise<void> {
    const account = getCurrentAccount(this.dependencies.backend);
    if (!account && this.state.get().status === 'signedOut') return;

    const previousSession = this.getSession();
    if (previousSession && previousSession.userId !== account?.userId) await this.expireSession(previousSession);

    if (!account) {
      this.state.set({ status: 'signedOut', expiredEmail: previousSession?.email ?? null });
      return;
    }
    if (!this.getSession()) {
      await this.storeAccount(account);
      this.state.set({ status: 'signedIn', session: await openSession(this.dependencies, account), isRestored: false });
    }
    this.getSession()?.outbox.resume();
  }

  private async completeSignOut(userId: string, userStorage: EncryptedStorage): Promise<void> {
    const { backend, device, pushGateway } = this.dependencies;
    await settleSteps([
      userStorage.destroy(),
      device.files.removeDirectory(buildUserDirectory(userId)),
      pushGateway.unregister(),
    ]);
    // Auth signs out only after its launch request ends, which takes up to a minute on a stalled link.
    const authSignOut = signOutAccount(backend);
    this.state.set({ status: 'signedOut', expiredEmail: null });
    await authSignOut;
    await this.deviceStorage.remove(DEVICE_STORAGE_NAMES.account);
  }

  /** Deletes what the server can supply again. The outbox and its files remain for the same user's next sign-in. */
  private async expireSession(session: Session): Promise<void> {
    const { device, pushGateway } = this.dependencies;
    this.detachSession();
    await settleSteps([
      session.cache.evict(() => true),
      device.files.removeDirectory(buildDownloadDirectory(session.userId)),
      pushGateway.unregister(),
    ]);
    await this.deviceStorage.remove(DEVICE_STORAGE_NAMES.account);
  }
}
