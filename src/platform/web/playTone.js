import {memoize, once} from 'es-toolkit';
import {runAfterPaint} from '../../services/scanner/runAfterPaint.js';
import {renderTone, SAMPLE_RATE} from '../tones.js';

const getAudioContext = once(() => new AudioContext());

/** Opening the audio device blocks the thread, so the pending frame is painted first. */
export const prepareTones = once(() =>
  new Promise(runAfterPaint).then(getAudioContext),
);

const getAudioBuffer = memoize(toneName => {
  const samples = renderTone(toneName);
  const buffer = getAudioContext().createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  return buffer;
});

const sourcesByToneName = new Map();

export default async function playTone(toneName) {
  const context = await prepareTones();
  // A browser suspends the context before the first key press or tap, and after an interruption.
  context
    .resume()
    .catch(error => console.warn(`Tone ${toneName} was not played`, error));
  // The tones of a bulk RFID read would otherwise add up and clip.
  sourcesByToneName.get(toneName)?.stop();
  const source = new AudioBufferSourceNode(context, {
    buffer: getAudioBuffer(toneName),
  });
  source.connect(context.destination);
  source.start();
  sourcesByToneName.set(toneName, source);
}
