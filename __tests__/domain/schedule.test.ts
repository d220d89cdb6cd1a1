import { findOverlappingAppointment, getAppointmentActions, MINUTE_MS } from '@sorrel/domain';

const START = Date.parse('2027-03-01T10:00Z');

describe('getAppointmentActions', () => {
  test.each([
    ['pending', ['canConfirm', 'canReschedule', 'canCancel']],
    ['confirmed', ['canReschedule', 'canCancel', 'canMarkNoShow']],
    ['completed', []],
    ['cancelled', []],
    ['no_show', []],
  ])('a started %s appointment allows %j', (state, expectedActions) => {
    const actions = getAppointmentActions({ state, start: START }, START);

    expect(Object.keys(actions).filter((name) => actions[name])).toEqual(expectedActions);
  });

  test('does not offer no-show before the start time', () => {
    expect(getAppointmentActions({ state: 'confirmed', start: START }, START - 1).canMarkNoShow).toBe(false);
  });
});

describe('findOverlappingAppointment', () => {
  const slot = { id: 'slot', providerUserId: 'provider', start: START, durationMin: 30 };
  const confirmed = { ...slot, id: 'other', state: 'confirmed' };

  test.each([
    ['has the same time', {}],
    ['ends one minute into the slot', { start: START - 29 * MINUTE_MS }],
    ['starts in the last minute of the slot', { start: START + 29 * MINUTE_MS }],
    ['contains the slot', { start: START - 60 * MINUTE_MS, durationMin: 180 }],
  ])('finds a confirmed appointment that %s', (_, fields) => {
    expect(findOverlappingAppointment(slot, [{ ...confirmed, ...fields }])).toMatchObject({ id: 'other' });
  });

  test.each([
    ['ends when the slot starts', { start: START - 30 * MINUTE_MS }],
    ['starts when the slot ends', { start: START + 30 * MINUTE_MS }],
    ['is pending', { state: 'pending' }],
    ['is cancelled', { state: 'cancelled' }],
    ['has another provider', { providerUserId: 'colleague' }],
    ['is the one being moved', { id: 'slot' }],
  ])('ignores an appointment that %s', (_, fields) => {
    expect(findOverlappingAppointment(slot, [{ ...confirmed, ...fields }])).toBeUndefined();
  });
});
