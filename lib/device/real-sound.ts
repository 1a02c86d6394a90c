import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import clickSound from '@/assets/sounds/click.wav';
import type { Device } from './device';
import { canPlay, isFeedbackAllowed } from './real-readiness';

// Players take turns, so that a fast press does not cut the click before it short.
const PLAYER_COUNT = 3;

async function createPlayers(): Promise<AudioPlayer[]> {
  // The default mode ignores the silent switch and stops the user's music.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  return Array.from({ length: PLAYER_COUNT }, () =>
    createAudioPlayer(clickSound, { keepAudioSessionActive: true }),
  );
}

export function createRealSound(): Device['sound'] {
  let players: Promise<AudioPlayer[]> | undefined;
  let clicks = 0;
  const load = (): Promise<AudioPlayer[]> => (players ??= createPlayers());

  async function click(): Promise<void> {
    if (!isFeedbackAllowed()) return;
    const player = (await load())[clicks++ % PLAYER_COUNT];
    if (!player || !canPlay(player)) return;
    await player.seekTo(0);
    player.play();
  }

  return { load, click };
}
