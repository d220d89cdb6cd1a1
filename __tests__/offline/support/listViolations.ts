/** Returns the words, clips and messages that the server stores under `parentId`, each kind in stored order. */
async function listStoredValues({ conversationIds, listMessages, readDraft }, parentId) {
  if (conversationIds.includes(parentId)) {
    return (await listMessages(parentId)).map(({ text, senderId }) => ({ value: text, userId: senderId }));
  }
  const draft = await readDraft(parentId);
  const values = draft ? [...draft.notes.split(' ').filter(Boolean), ...draft.audioKeys] : [];
  return values.map((value) => ({ value, userId: draft.authorId }));
}

/**
 * Compares the server's data with `inputs`, which are in the order of entry. An input that the app had not yet accepted
 * when it was killed may be absent. One that a sign-out discarded may be absent or, if it was in flight, late.
 */
export async function listViolations(environment, inputs) {
  const violations = environment.misattributedRequests.map((request) => ({ type: 'misattributed', ...request }));

  for (const parentId of new Set(inputs.map((input) => input.parentId))) {
    const storedValues = await listStoredValues(environment, parentId);
    const lastIndexes = new Map();
    for (const input of inputs.filter((other) => other.parentId === parentId)) {
      const copies = storedValues.filter(({ value }) => value === input.value);
      if (copies.length === 0 && input.isAccepted && !input.isDiscarded) violations.push({ type: 'lost', input });
      if (copies.length > 1) violations.push({ type: 'duplicated', input });
      if (copies.some(({ userId }) => userId !== input.userId)) violations.push({ type: 'misattributed', input });
      if (copies.length === 0 || input.isDiscarded) continue;

      const index = storedValues.indexOf(copies[0]);
      const sequenceKey = `${input.kind} ${input.userId}`;
      if (index < lastIndexes.get(sequenceKey)) violations.push({ type: 'reordered', input });
      lastIndexes.set(sequenceKey, index);
    }
  }
  return violations;
}
