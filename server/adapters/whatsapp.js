// Start waits for a send, so an owner is never kept longer than this.
const TIMEOUT_MS = 7000;

/** `graphCode` is Meta's error code, or null if no usable answer came. */
export class GraphError extends Error {
  constructor(message, { graphCode = null, mayHaveSucceeded = false } = {}) {
    super(message);
    Object.assign(this, { graphCode, mayHaveSucceeded });
  }
}

/** The WhatsApp Cloud API. Each call takes `{accessToken, wabaId, phoneNumberId}`. */
export function createWhatsApp({ whatsappApiUrl }) {
  async function call({ accessToken }, path, body) {
    let response;
    let answer;
    try {
      response = await fetch(`${whatsappApiUrl}/${path}`, {
        method: body ? 'POST' : 'GET',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      answer = await response.json();
    } catch (error) {
      throw new GraphError('WhatsApp did not answer', {
        mayHaveSucceeded: error.name === 'TimeoutError',
      });
    }
    if (response.ok) return answer;
    // Meta's message can quote the token or the number.
    const graphCode =
      response.status < 500 && Number.isInteger(answer?.error?.code) ? answer.error.code : null;
    throw new GraphError(`WhatsApp answered ${response.status}`, { graphCode });
  }

  return {
    listNumbers: async (link) => (await call(link, `${link.wabaId}/phone_numbers`)).data ?? [],
    subscribe: (link) => call(link, `${link.wabaId}/subscribed_apps`, {}),
    listTemplates: async (link, name) =>
      (await call(link, `${link.wabaId}/message_templates?name=${name}`)).data ?? [],
    addTemplate: (link, template) => call(link, `${link.wabaId}/message_templates`, template),
    /** Gives the message's id. That means accepted: delivery is reported later, by webhook. */
    send: async (link, message) =>
      (
        await call(link, `${link.phoneNumberId}/messages`, {
          messaging_product: 'whatsapp',
          ...message,
        })
      ).messages?.[0]?.id ?? null,
  };
}
