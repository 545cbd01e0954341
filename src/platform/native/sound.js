import {mapValues} from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import Sound from 'react-native-sound';
import {encodeWav, renderTone, TONES} from '../tones.js';

async function loadSound(toneName) {
  const path = `${BlobUtil.fs.dirs.CacheDir}/tone-${toneName}.wav`;
  // The `ascii` encoding takes an array of bytes.
  await BlobUtil.fs.writeFile(
    path,
    Array.from(encodeWav(renderTone(toneName))),
    'ascii',
  );
  return new Promise((resolve, reject) => {
    const sound = new Sound(path, '', error =>
      error ? reject(error) : resolve(sound),
    );
  });
}

/** Loads every tone, so that the first scan is not delayed, and returns `playTone(toneName)`. */
export function createTonePlayer() {
  // Playback uses the media volume and ignores the silent switch. `true` leaves other audio running.
  Sound.setCategory('Playback', true);
  const sounds = mapValues(TONES, (notes, toneName) =>
    loadSound(toneName).catch(error =>
      console.warn(`Tone ${toneName} was not loaded`, error),
    ),
  );
  return async function playTone(toneName) {
    const sound = await sounds[toneName];
    // play() is ignored while the same sound is playing.
    sound?.stop(() => sound.play());
  };
}
