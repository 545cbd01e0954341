import {memoize, once} from 'es-toolkit';
import {renderTone, SAMPLE_RATE} from '../tones.js';

const getAudioContext = once(() => new AudioContext());

const getAudioBuffer = memoize(toneName => {
  const samples = renderTone(toneName);
  const buffer = getAudioContext().createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  return buffer;
});

const sourcesByToneName = new Map();

export default function playTone(toneName) {
  const context = getAudioContext();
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
