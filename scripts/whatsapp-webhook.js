// Posts a signed webhook as Meta would: npm run whatsapp:message -- WEBHOOK_URL APP_SECRET PHONE_NUMBER_ID FROM [TEXT]
import { createHmac, randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

export const incomingMessage = (fields, now) => ({
  id: `wamid.${randomUUID()}`,
  timestamp: String(Math.floor(now / 1000)),
  type: 'text',
  text: { body: 'hi' },
  ...fields,
});

export function postWebhook({ webhookUrl, appSecret, phoneNumberId }, value, field = 'messages') {
  const change = {
    field,
    value: {
      messaging_product: 'whatsapp',
      metadata: { phone_number_id: phoneNumberId },
      ...value,
    },
  };
  // Indented, so that a signature checked over re-serialised JSON would fail.
  const body = JSON.stringify(
    { object: 'whatsapp_business_account', entry: [{ changes: [change] }] },
    null,
    1,
  );
  const signature = createHmac('sha256', appSecret).update(body).digest('hex');
  return fetch(webhookUrl, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', 'x-hub-signature-256': `sha256=${signature}` },
  });
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const [webhookUrl, appSecret, phoneNumberId, from, body = 'hi'] = process.argv.slice(2);
  if (!from) {
    console.error(
      'Usage: npm run whatsapp:message -- WEBHOOK_URL APP_SECRET PHONE_NUMBER_ID FROM [TEXT]',
    );
    process.exit(1);
  }
  const message = incomingMessage({ from: from.replace(/\D/g, ''), text: { body } }, Date.now());
  const response = await postWebhook(
    { webhookUrl, appSecret, phoneNumberId },
    { messages: [message] },
  );
  console.log(response.status, await response.text());
  process.exitCode = response.ok ? 0 : 1;
}
