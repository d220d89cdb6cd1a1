import fc from 'fast-check';

const ACTION_WEIGHTS = {
  typeWord: 6,
  sendMessage: 6,
  recordClip: 2,
  closeEditor: 2,
  setNetworkMode: 6,
  restart: 3,
  expireIdToken: 2,
  revokeSession: 1,
  signOut: 1,
};

const actions = Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action));

/** Each action reads only the parameters that apply to it. */
const stepArbitrary = fc.record(
  {
    action: fc.constantFrom(...actions),
    /** Who signs in, if the action needs a session and there is none. */
    userIndex: fc.nat(1),
    conversationIndex: fc.nat(1),
    networkMode: fc.constantFrom('connected', 'airplane', 'cut', 'stalled', 'stalled', 'losingResponses'),
    stallMs: fc.constantFrom(5_000, 14_000, 20_000, 50_000),
    /** The time until the next step: during a disk write, a request or a response, or past a timeout. */
    delayMs: fc.constantFrom(0, 1, 3, 10, 30, 100, 1_000, 16_000),
  },
  { noNullPrototype: true },
);

export const scheduleArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }));
