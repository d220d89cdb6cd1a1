import { randomUUID } from 'node:crypto';
import { buildConsultationId, HOUR_MS } from '@sorrel/domain';
import { buildUploadName } from '../../../src/constants/localFileNames';
import { createClipBytes } from '../../support/mediaFiles';
import { launchHeadlessApp } from './launchHeadlessApp';
import { listViolations } from './listViolations';
import { buildMessageRequest } from './outboxRequests';

/** Typed text must be stored within this time. */
const STORE_DEADLINE_MS = 1_000;
const CLIP_BYTES = createClipBytes();

/** Performs a user's actions as the screens do, and records each word, clip and message in `inputs`. */
class ScheduleRunner {
  inputs = [];
  consultationIdsByUserId = new Map();
  pendingWrites = new Set();
  openDraft = null;

  constructor(environment) {
    this.environment = environment;
  }

  async typeWord({ userIndex }) {
    const { editor, userId, words } = await this.ensureOpenDraft(userIndex);
    const word = this.addInput('word', userId, editor.identity.consultationId);
    words.push(word);
    editor.changeFields({ notes: `${editor.fields.get().notes} ${word.value}` });
  }

  async recordClip({ userIndex }) {
    const { editor, userId } = await this.ensureOpenDraft(userIndex);
    const clip = this.addInput('clip', userId, editor.identity.consultationId, randomUUID());
    const localName = buildUploadName(userId, clip.value);
    this.app.device.files.entries.set(localName, CLIP_BYTES);
    const localClip = { key: clip.value, localName, sizeBytes: CLIP_BYTES.length, durationSeconds: 5 };
    this.acceptAfterWrite([clip], editor.addClip(localClip));
  }

  async sendMessage({ userIndex, conversationIndex }) {
    const { practiceId, conversationIds } = this.environment;
    const { userId, outbox } = await this.ensureSession(userIndex);
    const conversationId = conversationIds[conversationIndex];
    const message = this.addInput('message', userId, conversationId);
    const request = buildMessageRequest(message.value, { conversationId, senderId: userId, practiceId });
    this.acceptAfterWrite([message], outbox.enqueue(request));
  }

  closeEditor() {
    if (!this.openDraft) return;
    const { editor, words, close } = this.openDraft;
    this.openDraft = null;
    close();
    this.acceptAfterWrite(words, editor.storeChanges());
  }

  setNetworkMode({ networkMode, stallMs }) {
    this.app.setNetworkMode(networkMode, stallMs);
  }

  restart() {
    this.openDraft = null;
    this.pendingWrites.clear();
    return this.app.restart();
  }

  expireIdToken() {
    jest.setSystemTime(Date.now() + HOUR_MS);
  }

  async revokeSession({ userIndex }) {
    const { userId } = await this.ensureSession(userIndex);
    await this.environment.setUserDisabled({ id: userId }, true);
    this.app.device.lifecycle.setState('active');
  }

  /** By confirming, the user discards what is unsent. */
  signOut() {
    const { session } = this.app.getState();
    if (!session) return;
    for (const input of this.inputs.filter(({ userId }) => userId === session.userId)) {
      const itemId = input.kind === 'word' ? input.parentId : input.value;
      if (!input.isAccepted || session.outbox.store.findItem(itemId)) input.isDiscarded = true;
    }
    this.consultationIdsByUserId.delete(session.userId);
    this.app.controller.signOut().catch((error) => this.app.errors.push(error));
  }

  async runStep(step) {
    await this[step.action](step);
    await this.environment.runTimers(step.delayMs);
    if (step.delayMs >= STORE_DEADLINE_MS && this.openDraft) acceptInputs(this.openDraft.words);
  }

  /** Restores the network, then lets the current user and each other user send their outbox. */
  async drainOutboxes() {
    const { app, environment } = this;
    const remainingUsers = new Set(environment.users);
    this.closeEditor();
    await this.waitForWrites();
    app.setNetworkMode('connected');
    while (remainingUsers.size > 0) {
      const session = await this.ensureSession(environment.users.findIndex((user) => remainingUsers.has(user)));
      const isActive = () => app.getState().session === session;
      await environment.waitUntil(() => !isActive() || session.outbox.store.items.get().length === 0);
      if (!isActive()) continue;
      remainingUsers.delete(environment.users.find(({ id }) => id === session.userId));
      if (remainingUsers.size > 0) await this.runStep({ action: 'signOut', delayMs: 0 });
    }
  }

  addInput(kind, userId, parentId, value = `${kind}-${this.inputs.length}`) {
    const input = { kind, userId, parentId, value, isAccepted: false, isDiscarded: false };
    this.inputs.push(input);
    return input;
  }

  acceptAfterWrite(inputs, write) {
    this.pendingWrites.add(write);
    void write.then(() => {
      this.pendingWrites.delete(write);
      acceptInputs(inputs);
    });
  }

  waitForWrites() {
    return this.environment.waitUntil(() => this.pendingWrites.size === 0);
  }

  async ensureSession(userIndex) {
    while (!this.app.getState().session) {
      const { status } = await this.app.waitForLoadedState();
      if (status === 'signedOut') await this.app.signIn(this.environment.users[userIndex]);
    }
    return this.app.getState().session;
  }

  /** Repeats when the session ends while the draft loads. */
  async ensureOpenDraft(userIndex) {
    const { practiceId, patientId, readDraft } = this.environment;
    while (!this.openDraft) {
      const { userId, draftEditors } = await this.ensureSession(userIndex);
      const consultationId = this.consultationIdsByUserId.get(userId) ?? buildConsultationId(randomUUID(), userId);
      this.consultationIdsByUserId.set(userId, consultationId);
      const editor = draftEditors.getEditor({ practiceId, consultationId, patientId, appointmentId: null });
      this.openDraft = { editor, userId, words: [], close: draftEditors.openEditor(editor) };
      editor.setServerDraft(await readDraft(consultationId));
    }
    return this.openDraft;
  }
}

function acceptInputs(inputs) {
  for (const input of inputs) input.isAccepted = true;
}

/** Runs `steps`, sends everything that remains, and returns the violations of the outbox's guarantees. */
export async function runSchedule(environment, steps) {
  const runner = new ScheduleRunner(environment);
  // A change of session state unmounts the screens.
  runner.app = await launchHeadlessApp(environment, () => runner.closeEditor());
  try {
    for (const step of steps) await runner.runStep(step);
    await runner.drainOutboxes();
    return [...runner.app.errors, ...(await listViolations(environment, runner.inputs))];
  } finally {
    await runner.app.kill();
  }
}
