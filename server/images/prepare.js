import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { PHOTO_PX } from '#core/job-limits.js';
import { HttpError, invalid, tooOften } from '../errors.js';
import { fileIssue } from '../http/upload.js';

const MAX_MEGAPIXELS = 64;
const MAX_WAITING = 40;
const THUMB_PX = 320;
const LOGO_PX = 256;

// Strangers' files reach only the three decoders that we need.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadHeif'] });
sharp.cache(false);
// One image at a time, on one core: the rest of the machine belongs to live trips.
sharp.concurrency(1);
const inTurn = pLimit(1);

const heicDecoder = new Piscina({
  filename: new URL('./heic-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5000,
  execArgv: [],
});

const within = (px) => ({ width: px, height: px, fit: 'inside', withoutEnlargement: true });

/** The upload as an upright image, judged by its content and never its name. */
async function openImage(upload) {
  const { format, width, height } = await sharp(upload.path, {
    limitInputPixels: false,
  }).metadata();
  const pixelCount = width * height;
  if (pixelCount > MAX_MEGAPIXELS * 1e6)
    throw invalid([fileIssue(upload, 'photoTooManyPixels', MAX_MEGAPIXELS)]);
  // Many phones write JPEGs that draw harmless warnings.
  if (format !== 'heif') return sharp(upload.path, { failOn: 'error', autoOrient: true });
  const { data, ...size } = await heicDecoder.run({ path: upload.path, pixelCount });
  return sharp(data, { raw: { ...size, channels: 4 } });
}

/** sharp writes no metadata unless asked, so EXIF and GPS tags end here. */
async function convert(upload, encode) {
  if (inTurn.pendingCount >= MAX_WAITING) throw tooOften(10);
  try {
    return await inTurn(async () => encode(await openImage(upload)));
  } catch (error) {
    throw error instanceof HttpError ? error : invalid([fileIssue(upload, 'photoUnreadable')]);
  }
}

/** `{full, thumb, width, height}`, both as JPEG. */
export const preparePhoto = (upload) =>
  convert(upload, async (image) => {
    const { data: full, info } = await image
      .resize(within(PHOTO_PX))
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer({ resolveWithObject: true });
    const thumb = await sharp(full).resize(within(THUMB_PX)).jpeg({ quality: 70 }).toBuffer();
    return { full, thumb, width: info.width, height: info.height };
  });

export const prepareLogo = (upload) =>
  convert(upload, (image) => image.resize(within(LOGO_PX)).png({ palette: true }).toBuffer());
