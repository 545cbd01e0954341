import {
  createImageError,
  MAX_IMAGE_PIXEL_COUNT,
} from '@aisleworks/domain/features/images/images.js';
import {attemptAsync, once} from 'es-toolkit';

const THUMBNAIL_SIDE = 256;

/** Loads libvips on the first upload, with only its JPEG and PNG decoders enabled. */
const loadSharp = once(async () => {
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({
    operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'],
  });
  return sharp;
});

const limitSide = (image, side) =>
  image.resize(side, side, {fit: 'inside', withoutEnlargement: true});

/**
 * Returns `{mediaType, content, thumbnail}`: the Buffer `upload` upright, without metadata, and at most
 * `maxSide` pixels wide and high. It becomes a JPEG, unless it is a PNG and `keepsPng` is set.
 */
export async function scaleImage(upload, {maxSide, keepsPng}) {
  const sharp = await loadSharp();
  const [, metadata] = await attemptAsync(async () =>
    sharp(upload, {limitInputPixels: false}).metadata(),
  );
  if (!metadata) {
    throw createImageError('IMAGE_UNREADABLE');
  }
  if (metadata.width * metadata.height > MAX_IMAGE_PIXEL_COUNT) {
    throw createImageError('IMAGE_TOO_LARGE');
  }

  const isPng = keepsPng && metadata.format === 'png';
  // The default level, `warning`, also refuses JPEGs that decode completely.
  const image = limitSide(
    sharp(upload, {autoOrient: true, failOn: 'error'}),
    maxSide,
  );
  const [, content] = await attemptAsync(() =>
    (isPng
      ? image.png()
      : image.flatten({background: 'white'}).jpeg()
    ).toBuffer(),
  );
  if (!content) {
    throw createImageError('IMAGE_UNREADABLE');
  }
  return {
    mediaType: isPng ? 'image/png' : 'image/jpeg',
    content,
    thumbnail: await limitSide(sharp(content), THUMBNAIL_SIDE).toBuffer(),
  };
}
