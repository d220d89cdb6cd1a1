import { AppError, consultationSchema, parseRecord, systemClock } from '@sorrel/domain';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { discardDraft, sendDraft, signDraft } from '../../src/offline/drafts/draftActions';
import { DraftEditorRegistry } from '../../src/offline/drafts/DraftEditorRegistry';
import { EncryptedStorage } from '../../src/offline/EncryptedStorage';
import { Outbox } from '../../src/offline/outbox/Outbox';
import { OutboxStore } from '../../src/offline/outbox/OutboxStore';
import { firestore } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { createDraftFixture } from '../support/drafts';
import { waitUntil } from '../support/waitUntil';
import { blockOutboxWrites } from './support/blockOutboxWrites';

let practice;
let patientId;
let outbox;

beforeAll(async () => {
  practice = await createSyncedPractice();
  patientId = (await practice.createPatient()).id;
});

afterEach(() => outbox.close());

/** Connects the real editor and outbox to the real callables. `network.mode` is `connected`, `cut` or `losingResponses`. */
async function createPhone() {
  const draft = createDraftFixture(practice.owner, patientId);
  const { consultationId } = draft;
  const device = createFakeDevice();
  const network = { mode: 'connected' };
  let draftEditors;

  async function callFunction(name, request) {
    const { mode } = network;
    if (mode === 'cut') throw new AppError('offline', 'The network is cut');
    const response = await practice.owner.api[name](request).catch((error) => {
      throw new AppError(error.reason, error.message, error.details);
    });
    if (mode === 'losingResponses') throw new AppError('unreachable', 'The response was lost');
    return response;
  }

  async function restartOutbox() {
    outbox?.close();
    const store = new OutboxStore(new EncryptedStorage(device, 'user/'), systemClock);
    await store.load();
    outbox = new Outbox(store, {
      send: ({ payload: { practiceId, patientName, ...request } }) => callFunction('saveDraft', request),
      cleanUp: async () => {},
    });
    draftEditors = new DraftEditorRegistry({ outbox, callFunction });
  }

  function openEditor() {
    const identity = { practiceId: practice.practiceId, consultationId, patientId, appointmentId: null };
    const editor = draftEditors.getEditor(identity);
    return Object.assign(editor, { close: draftEditors.openEditor(editor) });
  }

  async function readServerDraft() {
    return parseRecord(consultationSchema, await firestore.doc(`consultations/${consultationId}`).get());
  }

  await restartOutbox();
  return { ...draft, device, network, restartOutbox, openEditor, readServerDraft, editor: openEditor() };
}

function storeNotes(editor, notes) {
  editor.changeFields({ notes });
  return editor.storeChanges();
}

test('opening and closing without typing creates no draft', async () => {
  const { editor, network } = await createPhone();
  network.mode = 'cut';

  editor.setServerDraft(null);
  editor.close();
  await editor.storeChanges();

  expect(outbox.store.items.get()).toEqual([]);
});

test('text is there after the app is killed one second after the last keystroke', async () => {
  const { editor, restartOutbox, openEditor } = await createPhone();
  jest.useFakeTimers();

  editor.changeFields({ notes: 'Mid-note' });
  await jest.advanceTimersByTimeAsync(1_000).finally(() => jest.useRealTimers());
  await restartOutbox();

  expect(openEditor().fields.get().notes).toBe('Mid-note');
});

test('continuous typing is sent once per 15 seconds', async () => {
  const { editor, readConsultation } = await createPhone();
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] });

  for (let keystrokeCount = 1; keystrokeCount <= 78; keystrokeCount += 1) {
    editor.changeFields({ notes: 'a'.repeat(keystrokeCount) });
    await jest.advanceTimersByTimeAsync(200);
  }
  jest.useRealTimers();

  await waitUntil(async () =>
    expect(await readConsultation()).toMatchObject({ revision: 1, notes: expect.stringMatching(/^a{75,78}$/) }),
  );
});

test('a lost response followed by a restart and more typing causes no conflict', async () => {
  const { editor, network, restartOutbox, openEditor, readConsultation } = await createPhone();
  network.mode = 'losingResponses';
  await storeNotes(editor, 'One');
  await expect(sendDraft(editor)).rejects.toMatchObject({ reason: 'unreachable' });
  network.mode = 'cut';
  await storeNotes(editor, 'One two');

  await restartOutbox();
  network.mode = 'connected';
  const reopenedEditor = openEditor();
  await storeNotes(reopenedEditor, 'One two three');
  await signDraft(reopenedEditor);

  expect(await readConsultation()).toMatchObject({ notes: 'One two three', revision: 2, state: 'signed' });
});

test('the list of unacknowledged saves does not grow while saves are accepted', async () => {
  const { editor } = await createPhone();

  for (const notes of ['One', 'Two', 'Three']) {
    await storeNotes(editor, notes);
    await sendDraft(editor);
  }
  await storeNotes(editor, 'Four');

  expect(outbox.store.items.get()[0].payload.unacknowledgedSaveIds).toHaveLength(1);
});

test('a lost response followed by more saves than a request can list causes no conflict', async () => {
  const { editor, network, readConsultation } = await createPhone();
  network.mode = 'losingResponses';
  await storeNotes(editor, 'Save 0');
  await expect(sendDraft(editor)).rejects.toMatchObject({ reason: 'unreachable' });
  network.mode = 'cut';
  for (let saveCount = 1; saveCount <= 1_010; saveCount += 1) editor.chain.appendSave(editor.fields.get());

  network.mode = 'connected';
  await storeNotes(editor, 'Last save');
  await sendDraft(editor);

  expect(await readConsultation()).toMatchObject({ notes: 'Last save', revision: 2 });
});

test('server data fills an untouched editor and never replaces typed text', async () => {
  const { editor, saveFields, readServerDraft } = await createPhone();
  await saveFields({ notes: 'Stored' });
  editor.setServerDraft(await readServerDraft());
  editor.changeFields({ reason: 'Typed' });

  await saveFields({ notes: 'Changed elsewhere' }, { baseRevision: 1 });
  editor.setServerDraft(await readServerDraft());

  expect(editor.fields.get()).toMatchObject({ reason: 'Typed', notes: 'Stored' });
  await expect(sendDraft(editor)).rejects.toMatchObject({ reason: 'revision_conflict' });
});

test('signing refuses text from another phone that the editor has not shown', async () => {
  const { editor, saveFields, readConsultation } = await createPhone();
  await storeNotes(editor, 'Mine');
  await sendDraft(editor);
  await saveFields({ notes: 'Theirs' }, { baseRevision: 1 });

  await expect(signDraft(editor)).rejects.toMatchObject({ reason: 'revision_conflict' });

  expect(editor.conflict.get()).toMatchObject({ revision: 2, fields: { notes: 'Theirs' } });
  expect(await readConsultation()).toMatchObject({ state: 'draft' });
});

test('two screens of one draft keep each other’s unstored text', async () => {
  const { editor, openEditor, readConsultation } = await createPhone();
  openEditor().changeFields({ notes: 'From the second screen' });

  editor.changeFields({ reason: 'From the first screen' });
  await sendDraft(editor);

  expect(await readConsultation()).toMatchObject({ reason: 'From the first screen', notes: 'From the second screen' });
});

test('reopening during a slow storage write keeps the text that is queued behind that write', async () => {
  const { editor, device, openEditor, readConsultation } = await createPhone();
  const unblockWrites = blockOutboxWrites(device);
  void storeNotes(editor, 'One');
  await waitUntil(() => expect(editor.chain.getLastSave()).not.toBeNull());
  editor.changeFields({ notes: 'One two' });
  editor.close();

  const reopenedEditor = openEditor();
  reopenedEditor.changeFields({ reason: 'Review' });
  unblockWrites();
  await sendDraft(reopenedEditor);

  expect(await readConsultation()).toMatchObject({ reason: 'Review', notes: 'One two' });
});

test('reopening after the writes have settled shows a newer server draft', async () => {
  const { editor, openEditor, saveFields, readServerDraft } = await createPhone();
  await storeNotes(editor, 'Sent');
  await sendDraft(editor);
  editor.close();
  await saveFields({ notes: 'Changed elsewhere' }, { baseRevision: 1 });

  const reopenedEditor = openEditor();
  reopenedEditor.setServerDraft(await readServerDraft());

  expect(reopenedEditor.fields.get().notes).toBe('Changed elsewhere');
});

test('with a full disk the text goes directly to the server', async () => {
  const { editor, device, readConsultation } = await createPhone();
  await storeNotes(editor, 'Stored');
  device.storage.setFull(true);

  await storeNotes(editor, 'Stored, then more');

  await waitUntil(() => expect(outbox.store.items.get()).toEqual([]));
  expect(await readConsultation()).toMatchObject({ notes: 'Stored, then more' });
  expect(editor.fields.get().notes).toBe('Stored, then more');
});

test('discarding deletes a draft that a save with a lost response created', async () => {
  const { editor, network, readConsultation } = await createPhone();
  network.mode = 'losingResponses';
  await storeNotes(editor, 'Wrong patient');
  await expect(sendDraft(editor)).rejects.toMatchObject({ reason: 'unreachable' });
  network.mode = 'connected';

  await discardDraft(editor);
  editor.close();

  await waitUntil(async () => expect(await readConsultation()).toBeUndefined());
  expect(outbox.store.items.get()).toEqual([]);
});

test('a discard that cannot reach the server keeps the unsent text', async () => {
  const { editor, network } = await createPhone();
  await storeNotes(editor, 'Sent');
  await sendDraft(editor);
  network.mode = 'cut';
  editor.changeFields({ notes: 'Sent, then more' });

  await expect(discardDraft(editor)).rejects.toMatchObject({ reason: 'offline' });

  expect(outbox.store.items.get()).toMatchObject([{ payload: { fields: { notes: 'Sent, then more' } } }]);
});
