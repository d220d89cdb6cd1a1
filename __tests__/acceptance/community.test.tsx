import { LIMITS } from '@sorrel/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { deletePost } from '../../src/api/community';
import { PAGE_SIZE } from '../../src/hooks/usePagedQuery';
import { firestore, listDocuments } from '../support/admin';
import {
  createCommunityMember,
  createReply,
  createThread,
  listReplies,
  listThreads,
  openThread,
  openThreadComposer,
  renderColleagueThread,
  renderFilledComposer,
  sendReply,
} from '../support/communityScreens';
import { listStoredQueryNames, selectMenuOption } from '../support/patientScreens';
import { renderApp } from '../support/renderApp';
import { findButton, queryButton } from '../support/schedule';
import { fillField, findField, pressButton } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

describe('deleting', () => {
  test('check 12: a deleted thread is gone from the feed', async () => {
    const { title } = await renderFilledComposer('Question');
    await pressButton('Post');
    await openThread({ title });

    await selectMenuOption('Delete thread');
    await pressButton('Delete');

    await findButton('New thread');
    await waitFor(() => expect(queryButton(new RegExp(title))).not.toBeOnTheScreen());
    expect(await listThreads(title)).toEqual([]);
  });

  test('check 12: another user’s thread has no delete option', async () => {
    await renderColleagueThread();

    await pressButton('More options');

    await findButton('Report');
    expect(queryButton(/Delete/)).toBeNull();
  });

  test('a user deletes their own reply', async () => {
    const { user, thread } = await renderColleagueThread();
    await createReply(thread, 'Answer', { author: user });

    await pressButton('Options for the reply by Priya Nair');
    await pressButton('Delete reply');
    await pressButton('Delete');

    await screen.findByText('Reply deleted');
    expect(await listReplies(thread)).toEqual([]);
  });

  test('deletePost resolves when an earlier attempt already deleted the post', async () => {
    const user = await createCommunityMember();
    const thread = await createThread(user);
    const { dependencies } = await renderApp({ user });
    await firestore.doc(`communityThreads/${thread.id}`).delete();

    await expect(deletePost(dependencies.backend, { threadId: thread.id })).resolves.toBeUndefined();
  });
});

describe('thread composer', () => {
  test('shows the reminder, counts characters and keeps a text over the limit', async () => {
    const body = 'a'.repeat(LIMITS.postLength + 1);
    await renderFilledComposer(body);

    await pressButton('Post');

    expect(await screen.findByText('A post can have up to 5,000 characters.')).toBeOnTheScreen();
    expect(screen.getByText('5,001 / 5,000')).toBeOnTheScreen();
    expect(screen.getByText('Don’t post patient data.')).toBeOnTheScreen();
    expect(await findField('Your post')).toHaveDisplayValue(body);
  });

  test('posts a text at the limit and is empty when reopened', async () => {
    const body = 'é'.repeat(LIMITS.postLength);
    const { title } = await renderFilledComposer(`${body}\n`);

    await pressButton('Post');
    await openThreadComposer();

    expect(await listThreads(title)).toMatchObject([{ body, authorName: 'Priya Nair' }]);
    expect(await findField('Your post')).toHaveDisplayValue('');
  });

  test('a retry after a lost response and a restart creates no duplicate', async () => {
    const { app, title } = await renderFilledComposer('Question');
    app.proxy.setMode('losingResponses', ['firestore']);
    await pressButton('Post');
    await screen.findByText(/Check your connection and try again/);
    await waitUntil(async () => expect(await listThreads(title)).toHaveLength(1));

    await app.restart();
    await openThreadComposer();
    await screen.findByDisplayValue('Question');
    await pressButton('Post');

    await screen.findByText('Thread posted');
    expect(await listThreads(title)).toHaveLength(1);
  });

  test('warns about a phone number and posts nothing when the user keeps editing', async () => {
    const { title } = await renderFilledComposer('Call 612 345 678');

    await pressButton('Post');
    await screen.findByText('This seems to include a phone number');
    await pressButton('Keep editing');

    await screen.findByRole('button', { name: 'Post', busy: false });
    expect(await listThreads(title)).toEqual([]);
  });

  test('a user without a display name posts after adding one', async () => {
    const { title } = await renderFilledComposer('Question', { displayName: '' });
    expect(await findButton('Post')).toBeDisabled();

    await pressButton('Add your name to your profile to post');
    await fillField('Display name', 'Dana Brooks');
    await pressButton('Save');
    await pressButton('Post');

    await screen.findByText('Thread posted');
    expect(await listThreads(title)).toMatchObject([{ authorName: 'Dana Brooks' }]);
  });
});

describe('replies', () => {
  test('a reply with an email address is posted after a confirmation', async () => {
    const { thread } = await renderColleagueThread();

    await sendReply('Write to priya@example.com');
    await screen.findByText('This seems to include an email address');
    await pressButton('Post anyway');

    await findButton('Options for the reply by Priya Nair');
    expect(await listReplies(thread)).toMatchObject([{ body: 'Write to priya@example.com' }]);
  });

  test('a reply that fails offline keeps its text', async () => {
    const { app } = await renderColleagueThread();
    app.setOnline(false);

    await sendReply('Answer');

    await screen.findByText(/This needs a connection/);
    expect(await findField('Your reply')).toHaveDisplayValue('Answer');
  });

  test('the same text can be posted again after a success', async () => {
    const { thread } = await renderColleagueThread();
    await sendReply('Thanks');
    await screen.findByText('0 / 5,000');

    await sendReply('Thanks');

    await waitUntil(async () => expect(await listReplies(thread)).toHaveLength(2));
  });

  test('a long thread loads the new reply first and earlier replies on request', async () => {
    const [user, thread] = await Promise.all([createCommunityMember(), createThread()]);
    const bodies = Array.from({ length: PAGE_SIZE }, (_, index) => `Answer ${index}`);
    await Promise.all(bodies.map((body, index) => createReply(thread, body, { createdAt: index })));
    await renderApp({ user });
    await openThread(thread);
    // Without layout events the list renders only its first rows, so the test reads its data.
    const listLoadedBodies = () =>
      screen
        .UNSAFE_getAllByType(FlatList)
        .at(-1)
        .props.data.map(({ body }) => body);
    await waitFor(() => expect(listLoadedBodies()).toEqual(bodies));

    await sendReply('Latest');
    await waitUntil(async () => expect(await listReplies(thread)).toHaveLength(PAGE_SIZE + 1));
    await waitFor(() => expect(listLoadedBodies()).toEqual([...bodies.slice(1), 'Latest']));
    await pressButton('Show earlier replies');

    await waitFor(() => expect(listLoadedBodies()).toEqual([...bodies, 'Latest']));
  });

  test('a thread deleted while open says so and shows the unsent reply', async () => {
    const { thread } = await renderColleagueThread();
    await fillField('Your reply', 'Unfinished answer');

    await firestore.doc(`communityThreads/${thread.id}`).delete();

    await screen.findByText('This thread has been deleted');
    expect(await screen.findByText('Unfinished answer')).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  test('a reported thread cannot be reported again, even after a restart', async () => {
    const { app, user, thread } = await renderColleagueThread();
    await selectMenuOption('Report');
    await pressButton('Report');
    await waitUntil(async () => expect(await listStoredQueryNames(app.device, user)).toContain('reportedPosts'));

    await app.restart();
    await openThread(thread);

    await screen.findByText('You reported this');
    expect(queryButton('More options')).toBeNull();
  });

  test('reporting a reply does not report its thread', async () => {
    const { user, thread } = await renderColleagueThread();
    const reply = await createReply(thread, 'Advertisement');

    await pressButton('Options for the reply by Hannah Lindqvist');
    await pressButton('Report');
    await pressButton('Report');

    await screen.findByText('You reported this');
    expect(queryButton('More options')).toBeOnTheScreen();
    expect(await listDocuments('communityReports', { reporterId: user.id })).toMatchObject([{ replyId: reply.id }]);
  });
});
