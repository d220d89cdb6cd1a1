import { signOutAccount, subscribeToAccount, type Account } from '../api/account';
import { buildDownloadDirectory, buildUserDirectory } from '../constants/localFileNames';
import { DEVICE_STORAGE_NAMES } from '../constants/storageNames';
import type { AppDependencies } from '../dependencies/AppDependencies';
import type { EncryptedStorage } from '../offline/EncryptedStorage';
import { Observable } from '../offline/Observable';
import { TaskQueue } from '../offline/TaskQueue';
import { closeSession, openSession, type Session } from './openSession';

export type SessionState =
  | { status: 'loading' }
  /** `expiredEmail` is set when the previous session ended because Auth refused its token. */
  | { status: 'signedOut'; expiredEmail: string | null }
  /** `isRestored` is true when the session was opened at launch, without entering credentials. */
  | { status: 'signedIn'; session: Session; isRestored: boolean };

/** Opens and ends the session as the Auth account changes, one transition at a time. */
export class SessionController {
  readonly state = new Observable<SessionState>({ status: 'loading' });

  private readonly transitions = new TaskQueue();

  constructor(
    private readonly dependencies: AppDependencies,
    private readonly deviceStorage: EncryptedStorage,
  ) {}

  /** Returns the stop function. `onError` receives the error of a failed transition. */
  start(onError: (error: unknown) => void): () => void {
    this.transitions.run(() => this.restoreSession()).catch(onError);
    const unsubscribe = subscribeToAccount(this.dependencies.backend, (account) => {
      this.transitions.run(() => this.applyAccount(account)).catch(onError);
    });
    return () => {
      unsubscribe();
      this.detachSession();
    };
  }

  /** Deletes the user's cache, outbox, local files and device registration, then signs out of Auth. */
  signOut(): Promise<void> {
    return this.transitions.run(async () => {
      const { backend, device, pushGateway } = this.dependencies;
      const session = this.detachSession();
      if (!session) return;
      // A failed step must neither skip the others nor leave the account signed in.
      await Promise.all(
        [
          this.deviceStorage.remove(DEVICE_STORAGE_NAMES.account),
          session.storage.destroy(),
          device.files.removeDirectory(buildUserDirectory(session.userId)),
          pushGateway.unregister(),
        ].map((step) => step.catch(console.warn)),
      );
      await signOutAccount(backend);
      this.state.set({ status: 'signedOut', expiredEmail: null });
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

  /** Auth makes a request before it reports its stored user, so the app opens on its own copy of the account. */
  private async restoreSession(): Promise<void> {
    const account = await this.deviceStorage.read<Account>(DEVICE_STORAGE_NAMES.account).catch(() => null);
    if (!account) return;
    this.state.set({ status: 'signedIn', session: await openSession(this.dependencies, account), isRestored: true });
  }

  private async applyAccount(account: Account | null): Promise<void> {
    const previousSession = this.getSession();
    if (previousSession && previousSession.userId !== account?.userId) await this.expireSession(previousSession);

    if (!account) {
      this.state.set({ status: 'signedOut', expiredEmail: previousSession?.email ?? null });
      return;
    }
    if (!this.getSession()) {
      // Without the stored copy the next launch only waits for Auth, so a failed write does not block sign-in.
      await this.deviceStorage.write(DEVICE_STORAGE_NAMES.account, account).catch(console.warn);
      this.state.set({ status: 'signedIn', session: await openSession(this.dependencies, account), isRestored: false });
    }
    this.getSession()?.outbox.resume();
  }

  /** Deletes what the server can supply again. The outbox and its files remain for the same user's next sign-in. */
  private async expireSession(session: Session): Promise<void> {
    const { device, pushGateway } = this.dependencies;
    this.detachSession();
    await Promise.all([
      session.cache.evict(() => true),
      device.files.removeDirectory(buildDownloadDirectory(session.userId)),
      pushGateway.unregister(),
    ]);
    await this.deviceStorage.remove(DEVICE_STORAGE_NAMES.account);
  }
}
