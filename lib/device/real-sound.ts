import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import clickSound from '@/assets/sounds/click.wav';
import type { Device } from './device';
import { isFeedbackAllowed, whenPlayable } from './real-readiness';

async function createPlayer(): Promise<AudioPlayer> {
  // The default mode ignores the silent switch and stops the user's music.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const player = createAudioPlayer(clickSound, { keepAudioSessionActive: true });
  await whenPlayable(player);
  return player;
}

/** One player serves, since the click is over long before a thumb can press again. */
export function createRealSound(): Device['sound'] {
  let loading: Promise<AudioPlayer> | undefined;
  const load = (): Promise<AudioPlayer> => (loading ??= createPlayer());

  return {
    load,
    async click() {
      if (!isFeedbackAllowed()) return;
      const player = await load();
      await player.seekTo(0);
      player.play();
    },
    async release() {
      const released = loading;
      loading = undefined;
      const player = await released;
      // On Android `remove` only unregisters a player. It is `release` that ends its media session.
      player?.remove();
      player?.release();
    },
  };
}
