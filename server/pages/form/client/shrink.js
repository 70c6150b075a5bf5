import { PHOTO_PX } from '#core/job-limits.js';

/** A photo as a JPEG of the size that is kept: a tenth of the upload. Rejects if the browser cannot read it. */
export async function shrink(file) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_PX / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);

  const pen = canvas.getContext('2d');
  // JPEG would turn transparency black.
  pen.fillStyle = '#fff';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return new Promise((resolve, reject) =>
    canvas.toBlob((blob) => (blob ? resolve(blob) : reject()), 'image/jpeg', 0.85),
  );
}
