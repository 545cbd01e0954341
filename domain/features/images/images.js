import {defineErrors} from '../../common/errors.js';

const MAX_IMAGE_MEGABYTES = 20;
const MAX_IMAGE_MEGAPIXELS = 70;

export const IMAGE_MEDIA_TYPES = ['image/jpeg', 'image/png'];
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_PIXEL_COUNT = MAX_IMAGE_MEGAPIXELS * 1_000_000;

export const createImageError = defineErrors({
  IMAGE_TOO_LARGE: [
    413,
    `This picture is too large. Use one of at most ${MAX_IMAGE_MEGABYTES} MB and ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
  ],
  IMAGE_UNREADABLE: [
    422,
    'This file is damaged, or is not a JPEG or PNG picture.',
  ],
});
