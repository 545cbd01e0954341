import sharp from 'sharp';

/** Returns a sharp pipeline of one colour. */
export function createImage(width, height) {
  return sharp({create: {width, height, channels: 4, background: '#3B82F680'}});
}

export function uploadImage(client, path, content, mediaType = 'image/png') {
  return client.request('PUT', path, content, {'content-type': mediaType});
}
