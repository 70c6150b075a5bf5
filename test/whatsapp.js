import { incomingMessage, postWebhook } from '../scripts/whatsapp-webhook.js';
import { ok } from './client.js';

/** Connects an owner to a new account on the stand-in Graph API, and plays Meta's side of its webhook. */
export async function connectWhatsApp(server, graph, owner, settings) {
  const account = graph.addAccount();
  const link = ok(await owner.put('/whatsapp', { ...account.credentials, ...settings }));
  const webhook = {
    ...account.credentials,
    webhookUrl: server.url + new URL(link.webhookUrl).pathname,
  };
  const post = (value, field) => postWebhook(webhook, value, field);
  return {
    account,
    link,
    webhook,
    post,
    write: (fields) => post({ messages: [incomingMessage(fields, server.clock.now())] }),
    approveTemplate() {
      const [template] = account.templates;
      template.status = 'APPROVED';
      const verdict = {
        event: 'APPROVED',
        message_template_name: template.name,
        message_template_language: template.language,
      };
      return post(verdict, 'message_template_status_update');
    },
  };
}
