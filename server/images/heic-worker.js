// sharp's build cannot decode HEVC. This decoder takes seconds of CPU, so it has a thread of its own.
import { readFile } from 'node:fs/promises';
import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

/** The photo's upright pixels, as RGBA. */
export default async function decodeHeic({ path, pixelCount }) {
  const images = await decode.all({ buffer: await readFile(path) });
  try {
    // A file can hold several images; the one whose size was checked is the primary.
    const pixels = await images.find(({ width, height }) => width * height === pixelCount).decode();
    return move({ [transferableSymbol]: [pixels.data.buffer], [valueSymbol]: pixels });
  } finally {
    images.dispose();
  }
}
