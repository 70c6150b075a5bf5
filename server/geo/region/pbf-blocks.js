// The framing of an .osm.pbf: https://wiki.openstreetmap.org/wiki/PBF_Format
// osm-pbf-parser-node decodes each block. Its own stream is not used, because it throws
// outside the stream on a damaged file and cannot say what was wrong.
import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import Pbf from 'pbf';
import { RegionError } from './region-error.js';

const inflateAsync = promisify(inflate);
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const CONVERT = 'Convert it with: osmium cat FILE -o region.osm.pbf';

const OTHER_FORMATS = [
  [/^\s*(ï»¿)?<(!doctype html|html)/i, 'a web page. Use the direct link to the .osm.pbf file.'],
  [/^\s*(ï»¿)?<(\?xml|osm)/, `XML. ${CONVERT}`],
  [/^BZh/, `a bzip2 archive. ${CONVERT}`],
  [/^PK/, 'a zip archive. Download the .osm.pbf version.'],
];

function wrongType(start) {
  const text = start.toString('latin1');
  const [, format] = OTHER_FORMATS.find(([pattern]) => pattern.test(text)) ?? [];
  return new RegionError(`This is not an .osm.pbf file${format ? `: it is ${format}` : '.'}`);
}

const truncated = () =>
  new RegionError('The file is truncated: it ends in the middle of a block. Download it again.');

const damaged = (position, cause) =>
  new RegionError(`The file is damaged near byte ${position}. Download it again.`, { cause });

const readFields = (bytes, readers) =>
  new Pbf(bytes).readFields((field, result, pbf) => readers[field]?.(result, pbf), {});

const BLOB_HEADER = {
  1: (header, pbf) => (header.type = pbf.readString()),
  3: (header, pbf) => (header.size = pbf.readVarint()),
};
const BLOB = {
  1: (blob, pbf) => (blob.raw = pbf.readBytes()),
  3: (blob, pbf) => (blob.zlib = pbf.readBytes()),
};
const FILE_HEADER = { 4: (header, pbf) => (header.features ??= []).push(pbf.readString()) };

async function readExactly(file, position, length) {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
  if (bytesRead < length) throw truncated();
  return buffer;
}

async function readFrame(file, position) {
  const headerSize = (await readExactly(file, position, 4)).readUInt32BE();
  if (headerSize > MAX_HEADER_BYTES) throw damaged(position);
  const { type, size } = readFields(await readExactly(file, position + 4, headerSize), BLOB_HEADER);
  if (!(size <= MAX_BLOCK_BYTES)) throw damaged(position);
  const blob = readFields(await readExactly(file, position + 4 + headerSize, size), BLOB);
  if (!blob.raw && !blob.zlib) {
    throw new RegionError(`The file uses a compression other than zlib. ${CONVERT}`);
  }
  const data = blob.raw
    ? Buffer.from(blob.raw)
    : await inflateAsync(blob.zlib, { maxOutputLength: MAX_BLOCK_BYTES });
  return { type, data, end: position + 4 + headerSize + size };
}

function checkFeatures(data) {
  const unknown = readFields(data, FILE_HEADER).features?.find((f) => !KNOWN_FEATURES.includes(f));
  if (unknown) {
    throw new RegionError(`The file needs the feature "${unknown}". Use an ordinary extract.`);
  }
}

async function checkFileType(file) {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(64), 0, 64, 0);
  if (bytesRead === 0) throw new RegionError('The file is empty.');
  if (buffer.readUInt16BE() !== 0 || !buffer.includes('OSMHeader')) throw wrongType(buffer);
}

/** Yields `{elements, fraction}` for each block of the file, `fraction` being the share read. */
export async function* readBlocks(pbfPath) {
  const file = await open(pbfPath);
  let position = 0;
  try {
    await checkFileType(file);
    const { size } = await file.stat();
    while (position < size) {
      const { type, data, end } = await readFrame(file, position);
      if (type === 'OSMHeader') checkFeatures(data);
      if (type === 'OSMData') yield { elements: parse(data, true), fraction: end / size };
      position = end;
    }
  } catch (error) {
    throw error instanceof RegionError || error.syscall ? error : damaged(position, error);
  } finally {
    await file.close();
  }
}
