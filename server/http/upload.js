import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_PHOTO_BYTES, MAX_PHOTO_MB } from '#core/job-limits.js';
import { tidyLine } from '#core/text.js';
import { issueAt } from '#core/validation.js';
import { HttpError, invalid, tooLarge } from '../errors.js';

const LIMITS = { fileSize: MAX_PHOTO_BYTES + 1, fieldSize: 16 * 1024, parts: 80 };

/** A problem with one uploaded file, which the message names. */
export const fileIssue = (upload, reason, limit) =>
  issueAt(upload.field, reason, { name: upload.name, limit });

/** Saves a file part, stopping at the first byte too many. Gives its size. */
async function saveFile(part, upload) {
  let size = 0;
  async function* withinLimit(chunks) {
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > MAX_PHOTO_BYTES)
        throw tooLarge([fileIssue(upload, 'photoTooLarge', MAX_PHOTO_MB)]);
      yield chunk;
    }
  }
  await pipeline(part.file, withinLimit, createWriteStream(upload.path));
  return size;
}

async function readParts(request, folder, { field, maxFiles, fields }) {
  const uploads = [];
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'field') {
      if (typeof part.value === 'string') fields?.append(part.fieldname, part.value);
      continue;
    }
    const name = tidyLine(part.filename ?? '').slice(0, 100);
    const upload = { field, name, path: join(folder, String(uploads.length)) };
    const size = await saveFile(part, upload);
    // A browser sends an empty, nameless part for a file input left alone.
    if (size === 0 && !name) continue;
    if (part.fieldname !== field) throw invalid([issueAt(field, 'invalid')]);
    if (uploads.length === maxFiles)
      throw invalid([fileIssue(upload, 'photoOneTooMany', maxFiles)]);
    uploads.push(upload);
  }
  return uploads;
}

/** Reads a multipart body: its text into `options.fields`, and its files into `folder`. Gives the files. */
export async function readUploads(request, folder, options) {
  if (!request.isMultipart()) throw invalid([]);
  return readParts(request, folder, options).catch((error) => {
    // The rest is discarded unread, since a sender that is cut off never sees the answer.
    request.raw.unpipe().resume();
    throw error instanceof HttpError || error.syscall || error.statusCode === 413
      ? error
      : invalid([]);
  });
}
