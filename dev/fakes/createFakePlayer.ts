import type { ClipPlayer } from '../../src/platform/ClipPlayer';
import type { FakeFiles } from './createFakeFiles';

export interface FakePlayer extends ClipPlayer {
  getPlayingName(): string | null;
  /** Simulates reaching the end of the clip. */
  finishPlayback(): void;
}

export function createFakePlayer(files: FakeFiles): FakePlayer {
  let playback: { name: string; onEnd: () => void } | null = null;

  function finishPlayback() {
    const onEnd = playback?.onEnd;
    playback = null;
    onEnd?.();
  }

  return {
    async play(name, onEnd) {
      finishPlayback();
      if (!files.entries.has(name)) throw new Error(`Clip ${name} does not exist`);
      playback = { name, onEnd };
    },
    stop: async () => finishPlayback(),
    getPlayingName: () => playback?.name ?? null,
    finishPlayback,
  };
}
