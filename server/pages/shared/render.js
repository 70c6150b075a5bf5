import { randomBytes } from 'node:crypto';
import { Eta } from 'eta';
import { brandPalette, DEFAULT_COLORS } from '#core/colors.js';
import { isRightToLeft, localeOf } from '#core/languages.js';
import { languageOf, translator } from '../../i18n.js';
import { loadAssets, PAGES_DIR } from './assets.js';

const eta = new Eta({ views: PAGES_DIR, cache: true, rmWhitespace: true });

function contentPolicy(nonce, socketOrigin, extra) {
  const directives = {
    'default-src': ["'none'"],
    'script-src': ["'self'", `'nonce-${nonce}'`],
    'style-src': [`'nonce-${nonce}'`],
    'img-src': ["'self'", 'data:', 'blob:'],
    // Older Safari does not count a socket to the same host as 'self'.
    'connect-src': ["'self'", socketOrigin],
    'worker-src': ["'self'"],
    'form-action': ["'self'"],
    'base-uri': ["'none'"],
    'frame-ancestors': ["'none'"],
  };
  for (const [name, sources] of Object.entries(extra)) {
    directives[name] = [
      ...(directives[name] ?? []).filter((source) => source !== "'none'"),
      ...sources,
    ];
  }
  return Object.entries(directives)
    .map(([name, sources]) => `${name} ${sources.join(' ')}`)
    .join('; ');
}

const brandVariables = (business) =>
  Object.entries(brandPalette(business ?? DEFAULT_COLORS))
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');

/** The customer's language, else the business's, with all that follows from it. */
export function readerOf(request, business) {
  const language = languageOf(request, business?.language);
  return { language, locale: localeOf(language, business?.country), t: translator(language) };
}

export async function createPages({ links }) {
  const assets = await loadAssets();

  /**
   * Sends `<name>/page.eta` in the shared layout. The template gets `t`, `locale`, `business` and
   * `view`'s fields; the script reads `data` with `pageData()`. `policy` adds CSP sources.
   */
  function send(reply, name, { business, title, description, url, view, data, policy = {} }) {
    const reader = readerOf(reply.request, business);
    const nonce = randomBytes(16).toString('base64');
    const html = eta.render('shared/layout', {
      ...reader,
      ...assets.pages.get(name),
      title,
      description,
      url,
      nonce,
      direction: isRightToLeft(reader.language) ? 'rtl' : 'ltr',
      brand: brandVariables(business),
      themeColor: (business ?? DEFAULT_COLORS).primaryColor,
      logoUrl: business?.logoUrl && links.to(business.logoUrl),
      // No user's text can end the script element.
      json: data && JSON.stringify(data).replaceAll('<', '\\u003c'),
      content: eta.render(`${name}/page`, { ...reader, business, ...view }),
    });
    return reply
      .type('text/html; charset=utf-8')
      .header(
        'content-security-policy',
        contentPolicy(nonce, links.origin().replace('http', 'ws'), policy),
      )
      .header('cache-control', 'no-store')
      .header('x-robots-tag', 'noindex, nofollow')
      .send(html);
  }

  const sendError = (reply, heading, message) =>
    send(reply, 'error', { title: heading, view: { heading, message } });

  return { send, sendError };
}
