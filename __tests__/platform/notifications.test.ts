const mockNotifee = {
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1, DELIVERED: 3 },
  cancelAllNotifications: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
};
const mockBackgroundFetch = {
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
  stop: jest.fn(),
};

jest.mock('@notifee/react-native', () => mockNotifee);
jest.mock('react-native-background-fetch', () => mockBackgroundFetch);

const headlessTask = jest.fn();
let notifier;
let backgroundTasks;

beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
  mockNotifee.getInitialNotification.mockResolvedValue(null);
  mockBackgroundFetch.status.mockResolvedValue(mockBackgroundFetch.STATUS_AVAILABLE);

  require('../../src/platform/native/registerBackgroundHandlers').registerBackgroundHandlers(headlessTask);
  notifier = require('../../src/platform/native/nativeNotifier').nativeNotifier;
  backgroundTasks = require('../../src/platform/native/nativeBackgroundTasks').nativeBackgroundTasks;
});

describe('notifier', () => {
  const data = { kind: 'message', opaqueId: 'opaque1' };
  const notification = { id: 'notification1', title: 'New message', data };
  const onTap = jest.fn();

  function emitEvent(registrationMethod, type = mockNotifee.EventType.PRESS) {
    return mockNotifee[registrationMethod].mock.lastCall[0]({ type, detail: { notification } });
  }

  test('displays a notification that opens the app, on the named channel', async () => {
    await notifier.display({ ...notification, channelName: 'Actividad' });

    expect(mockNotifee.createChannel.mock.lastCall[0]).toMatchObject({ id: 'activity', name: 'Actividad' });
    expect(mockNotifee.displayNotification).toHaveBeenCalledWith({
      ...notification,
      android: { channelId: 'activity', smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    });
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a tap from %s', async (registrationMethod) => {
    notifier.subscribeToTaps(onTap);

    await emitEvent(registrationMethod);

    expect(onTap.mock.calls).toEqual([[data]]);
  });

  test('delivers the notification that launched the app', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue({ notification });

    expect(await new Promise(notifier.subscribeToTaps)).toEqual(data);
  });

  test('delivers a tap once when it is both an event and the initial notification', async () => {
    const initialNotification = Promise.resolve({ notification });
    mockNotifee.getInitialNotification.mockReturnValue(initialNotification);
    await emitEvent('onBackgroundEvent');

    notifier.subscribeToTaps(onTap);
    await initialNotification;

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  test('delivers a second tap after the same id is displayed again', async () => {
    notifier.subscribeToTaps(onTap);
    await emitEvent('onForegroundEvent');

    await notifier.display({ ...notification, channelName: 'Activity' });
    await emitEvent('onForegroundEvent');

    expect(onTap).toHaveBeenCalledTimes(2);
  });

  test('buffers a tap between subscriptions for the next subscriber', async () => {
    const removedListener = jest.fn();
    const unsubscribe = notifier.subscribeToTaps(removedListener);
    unsubscribe();

    await emitEvent('onForegroundEvent');
    notifier.subscribeToTaps(onTap);

    expect(removedListener).not.toHaveBeenCalled();
    expect(onTap.mock.calls).toEqual([[data]]);
  });

  test.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', async (typeName) => {
    notifier.subscribeToTaps(onTap);

    await emitEvent('onForegroundEvent', mockNotifee.EventType[typeName]);

    expect(onTap).not.toHaveBeenCalled();
  });

  test('cancels every notification', async () => {
    await notifier.cancelAll();

    expect(mockNotifee.cancelAllNotifications).toHaveBeenCalledWith();
  });
});

describe('background tasks', () => {
  async function scheduleTask(task) {
    await backgroundTasks.schedule(task);
    const [configuration, onEvent, onTimeout] = mockBackgroundFetch.configure.mock.lastCall;
    return { configuration, onEvent, onTimeout };
  }

  test('schedules a task that persists after termination and reboot', async () => {
    const { configuration } = await scheduleTask(jest.fn());

    expect(configuration).toMatchObject({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true });
  });

  test('signals completion only after the task resolves', async () => {
    const { onEvent } = await scheduleTask(async () => undefined);

    const pendingEvent = onEvent('task1');
    expect(mockBackgroundFetch.finish).not.toHaveBeenCalled();
    await pendingEvent;

    expect(mockBackgroundFetch.finish).toHaveBeenCalledWith('task1');
  });

  test('signals completion and logs only the reason when the task rejects', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { onEvent } = await scheduleTask(() => Promise.reject(new Error('Sensitive detail')));

    await onEvent('task1');

    expect(mockBackgroundFetch.finish).toHaveBeenCalledWith('task1');
    expect(warnSpy).toHaveBeenCalledWith('Background task task1 failed with reason unknown');
  });

  test('signals completion on timeout', async () => {
    const { onTimeout } = await scheduleTask(jest.fn());

    onTimeout('task1');

    expect(mockBackgroundFetch.finish).toHaveBeenCalledWith('task1');
  });

  test('schedules nothing when Background App Refresh is off', async () => {
    mockBackgroundFetch.status.mockResolvedValue(mockBackgroundFetch.STATUS_DENIED);

    await backgroundTasks.schedule(jest.fn());

    expect(mockBackgroundFetch.configure).not.toHaveBeenCalled();
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('finishes a headless event with timeout: %s after %i task runs', async (timeout, expectedRunCount) => {
    await mockBackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'task1', timeout });

    expect(headlessTask).toHaveBeenCalledTimes(expectedRunCount);
    expect(mockBackgroundFetch.finish).toHaveBeenCalledWith('task1');
  });

  test('stops every scheduled task', async () => {
    await backgroundTasks.stop();

    expect(mockBackgroundFetch.stop).toHaveBeenCalledWith();
  });
});
