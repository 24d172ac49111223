import {brandColors, LIMITS, type CallableInput} from '@zuckerl/contracts';
import type {Area} from 'react-easy-crop';

export const IMAGE_ASPECT_RATIO = 4 / 3;

/** Every browser encodes JPEG; Safari does not encode WebP. */
const CONTENT_TYPE = 'image/jpeg';

/** Tried in order until the file fits `LIMITS.imageByteCount`. */
const ENCODINGS = [
  {maxWidth: 1200, quality: 0.86},
  {maxWidth: 1200, quality: 0.74},
  {maxWidth: 1000, quality: 0.68},
  {maxWidth: 800, quality: 0.6},
  {maxWidth: 600, quality: 0.5},
];

function drawCrop(
  image: HTMLImageElement,
  crop: Area,
  maxWidth: number,
): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = Math.min(maxWidth, crop.width);
  canvas.height = Math.round(canvas.width / IMAGE_ASPECT_RATIO);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('the canvas has no 2d context');
  }
  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = brandColors.light.surface;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    image,
    crop.x,
    crop.y,
    crop.width,
    crop.height,
    0,
    0,
    canvas.width,
    canvas.height,
  );
  return canvas;
}

/** Encodes the `crop` of `image`, given in image pixels, as a request for `uploadImage`. */
export function compressImage(
  image: HTMLImageElement,
  crop: Area,
): CallableInput<'uploadImage'> {
  for (const {maxWidth, quality} of ENCODINGS) {
    const dataUrl = drawCrop(image, crop, maxWidth).toDataURL(
      CONTENT_TYPE,
      quality,
    );
    const base64Data = dataUrl.slice(dataUrl.indexOf(',') + 1);
    if ((base64Data.length / 4) * 3 <= LIMITS.imageByteCount) {
      return {contentType: CONTENT_TYPE, base64Data};
    }
  }
  throw new Error(
    `no encoding fits the image into ${LIMITS.imageByteCount} bytes`,
  );
}
