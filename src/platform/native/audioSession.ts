import { type AudioEventSubscription, AudioManager } from 'react-native-audio-api';

import { TaskQueue } from '../TaskQueue';

/** A recording or a playback. The device has one audio session, so at most one activity runs at a time. */
export interface AudioActivity {
  category: 'record' | 'playback';
  start(): Promise<void>;
  /** Called once after a successful `start`: on request, on a system interruption, or before another activity. */
  stop(): Promise<void>;
}

const nativeCalls = new TaskQueue();
let currentActivity: AudioActivity | null = null;
let interruptionSubscription: AudioEventSubscription | undefined;

async function activateSession(activity: AudioActivity): Promise<void> {
  AudioManager.setAudioSessionOptions({ iosCategory: activity.category, iosMode: 'default' });
  // This also requests Android's audio focus. Exclusive focus mutes notification sounds.
  AudioManager.observeAudioInterruptions(activity.category === 'record' ? 'gainTransientExclusive' : 'gainTransient');
  interruptionSubscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') void stopAudioActivity(activity);
  });
  await AudioManager.setAudioSessionActivity(true);
}

async function deactivateSession(): Promise<void> {
  interruptionSubscription?.remove();
  AudioManager.observeAudioInterruptions(false);
  // iOS can reject deactivation while the session is busy. The next activity reconfigures it in either case.
  await AudioManager.setAudioSessionActivity(false).catch(() => undefined);
}

async function stopCurrentActivity(): Promise<void> {
  if (!currentActivity) return;
  try {
    await currentActivity.stop();
  } finally {
    currentActivity = null;
    await deactivateSession();
  }
}

export function startAudioActivity(activity: AudioActivity): Promise<void> {
  return nativeCalls.run(async () => {
    await stopCurrentActivity();
    try {
      await activateSession(activity);
      await activity.start();
      currentActivity = activity;
    } catch (error) {
      await deactivateSession();
      throw error;
    }
  });
}

/** Waits for a pending start. Does nothing if `activity` has already stopped. */
export function stopAudioActivity(activity: AudioActivity): Promise<void> {
  return nativeCalls.run(async () => {
    if (currentActivity === activity) await stopCurrentActivity();
  });
}

/** Runs `task` between starts and stops of activities. Skips it if a recording is active at that time. */
export function runUnlessRecording(task: () => Promise<void>): Promise<void> {
  return nativeCalls.run(async () => {
    if (currentActivity?.category !== 'record') await task();
  });
}
