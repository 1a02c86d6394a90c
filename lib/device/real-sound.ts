import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import clickSound from '@/assets/sounds/click.wav';
import type { Device } from './device';
import { browserAwaitsFirstTap } from './real-browser';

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
    if (browserAwaitsFirstTap()) return;
    const player = (await load())[clicks++ % PLAYER_COUNT];
    // The web player's failure cannot be caught. Android calls a player that has ended "not loaded".
    if (!player || (Platform.OS === 'web' && !player.isLoaded)) return;
    await player.seekTo(0);
    player.play();
  }

  return { load, click };
}
