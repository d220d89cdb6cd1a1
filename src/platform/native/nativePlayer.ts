import { Buffer } from 'buffer';
import { type AudioBuffer, type AudioBufferSourceNode, AudioContext, decodeAudioData } from 'react-native-audio-api';

import type { ClipPlayer } from '../ClipPlayer';
import { type AudioActivity, startAudioActivity, stopAudioActivity } from './audioSession';
import { nativeFiles } from './nativeFiles';

/** Wideband speech. A decoded 10-minute mono clip is 38 MB at this rate, against 115 MB at a device's 48 kHz. */
const SAMPLE_RATE_HZ = 16_000;

let latestPlayback: AudioActivity | undefined;

/** Decodes from memory: given a path, the library selects the codec by extension, and stored files have none. */
async function decodeClip(name: string): Promise<AudioBuffer> {
  const base64 = await nativeFiles.readBase64(name, 0, await nativeFiles.getSize(name));
  return decodeAudioData(new Uint8Array(Buffer.from(base64, 'base64')).buffer, SAMPLE_RATE_HZ);
}

function createPlayback(name: string, onEnd: () => void): AudioActivity {
  let graph: { context: AudioContext; source: AudioBufferSourceNode } | null = null;

  const playback: AudioActivity = {
    category: 'playback',
    async start() {
      const buffer = await decodeClip(name);
      const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.onEnded = handleEnded;
      source.connect(context.destination);
      source.start();
      graph = { context, source };
    },
    async stop() {
      await graph?.context.close().finally(onEnd);
      // The source node holds the decoded samples.
      graph = null;
    },
  };

  function handleEnded() {
    void stopAudioActivity(playback);
  }

  return playback;
}

export const nativePlayer: ClipPlayer = {
  play(name, onEnd) {
    latestPlayback = createPlayback(name, onEnd);
    return startAudioActivity(latestPlayback);
  },
  async stop() {
    if (latestPlayback) await stopAudioActivity(latestPlayback);
  },
};
