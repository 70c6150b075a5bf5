import { setError } from './errors.js';

/**
 * Has the server read the phone once it is typed, so that a slip shows before the photos are sent.
 * The numbering plans would outweigh the page. With no answer, Send checks it as ever.
 */
export function enhancePhone(form, { slug }) {
  const input = form.elements.phone;
  let refused = {};

  const errors = () => (refused.phone === input.value ? { phone: refused.message } : {});

  input.addEventListener('change', async () => {
    const phone = input.value;
    const answer = await fetch(`/f/${slug}/phone`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ phone }),
    })
      .then((response) => response.json())
      .catch(() => null);
    const message = answer?.error?.fields?.phone;
    if (!message || phone !== input.value) return;
    refused = { phone, message };
    setError('phone', message);
  });

  return { errors };
}
