/** Writes the key click: a short, quickly fading tick, as 16-bit mono WAV. */
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 44_100;
const SECONDS = 0.03;
const HEADER_BYTES = 44;

function sampleAt(time: number): number {
  const tone = (hertz: number, fadeSeconds: number): number =>
    Math.sin(2 * Math.PI * hertz * time) * Math.exp(-time / fadeSeconds);
  return 0.3 * tone(1900, 0.002) + 0.22 * tone(620, 0.004);
}

const sampleCount = Math.round(SAMPLE_RATE * SECONDS);
const wav = Buffer.alloc(HEADER_BYTES + 2 * sampleCount);
wav.write('RIFF', 0);
wav.writeUInt32LE(wav.length - 8, 4);
wav.write('WAVEfmt ', 8);
wav.writeUInt32LE(16, 16); // Length of the format chunk
wav.writeUInt16LE(1, 20); // PCM
wav.writeUInt16LE(1, 22); // Channels
wav.writeUInt32LE(SAMPLE_RATE, 24);
wav.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes a second
wav.writeUInt16LE(2, 32); // Bytes a sample
wav.writeUInt16LE(16, 34); // Bits a sample
wav.write('data', 36);
wav.writeUInt32LE(2 * sampleCount, 40);
for (let index = 0; index < sampleCount; index++) {
  wav.writeInt16LE(Math.round(0x7fff * sampleAt(index / SAMPLE_RATE)), HEADER_BYTES + 2 * index);
}
writeFileSync('assets/sounds/click.wav', wav);
