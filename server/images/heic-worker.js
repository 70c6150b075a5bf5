// sharp's build cannot decode HEVC. This decoder takes seconds of CPU, so it has a thread of its own.
import { readFile } from 'node:fs/promises';
import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

/** Whether the file holds all the boxes that it declares. The decoder would paint missing tiles blank. */
function isWhole(buffer) {
  let end = 0;
  while (end + 16 <= buffer.length) {
    const size = buffer.readUInt32BE(end);
    const length = size === 1 ? Number(buffer.readBigUInt64BE(end + 8)) : size;
    // Zero means "to the end of the file"; and some phones append notes of their own after the pixels.
    if (length < 8) return length === 0;
    const isPixels = buffer.toString('latin1', end + 4, end + 8) === 'mdat';
    end += length;
    if (isPixels) break;
  }
  return end <= buffer.length;
}

/** The photo's upright pixels, as RGBA. */
export default async function decodeHeic({ path, pixelCount }) {
  const buffer = await readFile(path);
  if (!isWhole(buffer)) throw new Error('The file is cut short');
  const images = await decode.all({ buffer });
  try {
    // A file can hold several images; the one whose size was checked is the primary.
    const pixels = await images.find(({ width, height }) => width * height === pixelCount).decode();
    return move({ [transferableSymbol]: [pixels.data.buffer], [valueSymbol]: pixels });
  } finally {
    images.dispose();
  }
}
