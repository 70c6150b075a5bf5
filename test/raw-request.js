import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { makePhoto } from './booking.js';

const { buffer: PHOTO } = await makePhoto('photo', { width: 8, height: 8 });

const escaped = (value) => encodeURIComponent(String(value).toWellFormed());

/** Sends the path and bytes exactly as given, which fetch would tidy. Gives `{status, headers, text}`. */
export async function sendRaw(url, { method = 'GET', path, headers, bytes }) {
  const length = bytes && { 'content-length': Buffer.byteLength(bytes) };
  const request = httpRequest(url, { method, path, headers: { ...length, ...headers } });
  request.end(bytes);
  const [response] = await once(request, 'response');
  return { status: response.statusCode, headers: response.headers, text: await text(response) };
}

function contentOf({ body, fields, form, file }) {
  if (fields) return new URLSearchParams(fields);
  if (!form)
    return body === undefined
      ? null
      : new Blob([JSON.stringify(body)], { type: 'application/json' });
  const parts = new FormData();
  for (const [name, value] of Object.entries(form)) parts.append(name, value);
  parts.append(file, new Blob([PHOTO]), 'photo.jpg');
  return parts;
}

/** A case from route-cases.js, as the request that `sendRaw` takes. */
export async function requestFor(route, sample, headers) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)|\*/g, (whole, name = '*') => escaped(sample.params[name]));
  const content = new Response(contentOf(sample));
  return {
    method,
    path: sample.query ? `${path}?${new URLSearchParams(sample.query)}` : path,
    headers: { ...Object.fromEntries(content.headers), ...headers },
    bytes: content.body ? Buffer.from(await content.arrayBuffer()) : undefined,
  };
}
