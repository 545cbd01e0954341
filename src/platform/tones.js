export const SAMPLE_RATE = 22_050;

/** A note that starts or ends at full amplitude clicks. */
const FADE_SAMPLE_COUNT = 100;
const WAV_HEADER_LENGTH = 44;

/**
 * The `[frequencyHz, durationMs]` notes of each tone; frequency 0 is a pause. They differ in rhythm as
 * well as pitch, and none is below the range of a phone's speaker.
 */
export const TONES = {
  accepted: [[1760, 80]],
  refused: [
    [440, 160],
    [0, 60],
    [440, 240],
  ],
  finished: [
    [1047, 100],
    [1319, 100],
    [1568, 200],
  ],
};

function renderNote([frequencyHz, durationMs]) {
  const length = Math.round((SAMPLE_RATE * durationMs) / 1000);
  return Array.from({length}, (element, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE;
    const gain =
      Math.min(index, length - index, FADE_SAMPLE_COUNT) / FADE_SAMPLE_COUNT;
    // The third harmonic makes the note louder at the same peak amplitude.
    return gain * (Math.sin(phase) + Math.sin(3 * phase) / 3);
  });
}

/** Returns the samples of the tone `toneName`, between -1 and 1. */
export function renderTone(toneName) {
  return Float32Array.from(TONES[toneName].flatMap(renderNote));
}

/** Returns the bytes of a mono 16-bit PCM WAV file. */
export function encodeWav(samples) {
  const bytes = new Uint8Array(WAV_HEADER_LENGTH + 2 * samples.length);
  const view = new DataView(bytes.buffer);
  const writeText = (offset, text) =>
    bytes.set(new TextEncoder().encode(text), offset);
  writeText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, 2 * SAMPLE_RATE, true); // Bytes per second
  view.setUint16(32, 2, true); // Bytes per frame
  view.setUint16(34, 16, true); // Bits per sample
  writeText(36, 'data');
  view.setUint32(40, 2 * samples.length, true);
  samples.forEach((sample, index) =>
    view.setInt16(WAV_HEADER_LENGTH + 2 * index, sample * 0x7fff, true),
  );
  return bytes;
}
