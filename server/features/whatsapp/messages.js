// The Cloud API's message and template shapes.
import { buttonLabel } from '#core/whatsapp.js';
import { translator } from '../../i18n.js';
import { hashToken } from '../../secrets.js';

const META_LANGUAGES = { pt: 'pt_BR', zh: 'zh_CN' };
// A link delivered hours late would only confuse.
const TEMPLATE_TTL_SECONDS = 3600;

/** A username user may have no number. Without its plus, a number can get the business's country code. */
export const addressOf = ({ waId, waUserId }) =>
  waId ? { to: `+${waId}` } : { recipient: waUserId };

const linkButton = (text, label, url) => ({
  type: 'interactive',
  interactive: {
    type: 'cta_url',
    body: { text },
    action: { name: 'cta_url', parameters: { display_text: buttonLabel(label), url } },
  },
});

export function autoReply(business, link, formUrl, phone) {
  const t = translator(business.language);
  return linkButton(
    link.autoReplyText || t('whatsapp:autoReply', { business: business.name }),
    business.formButtonLabel || t('whatsapp:formButton'),
    `${formUrl}?${new URLSearchParams({ ...(phone && { phone }), via: 'whatsapp' })}`,
  );
}

/** Allowed only within 24 hours of the customer's last message. */
export function trackingMessage(business, job, trip) {
  const t = translator(job.language ?? business.language);
  return linkButton(
    t('whatsapp:onMyWay', { business: business.name }),
    t('whatsapp:trackButton'),
    trip.url,
  );
}

/** A template holds the server's address, so a new address needs a new one. */
export const templateNameFor = (links) => `on_my_way_${hashToken(links.origin()).slice(0, 8)}`;

export function trackingTemplate(business, links) {
  const t = translator(business.language);
  const button = {
    type: 'URL',
    text: buttonLabel(t('whatsapp:trackButton')),
    url: links.tracking('{{1}}'),
    example: [links.tracking('example')],
  };
  return {
    name: templateNameFor(links),
    language: META_LANGUAGES[business.language] ?? business.language,
    category: 'UTILITY',
    message_send_ttl_seconds: TEMPLATE_TTL_SECONDS,
    components: [
      {
        type: 'BODY',
        text: t('whatsapp:onMyWay', { business: '{{1}}' }),
        example: { body_text: [[business.name]] },
      },
      { type: 'BUTTONS', buttons: [button] },
    ],
  };
}

export const trackingTemplateMessage = (business, link, trip) => ({
  type: 'template',
  template: {
    name: link.templateName,
    language: { code: link.templateLanguage },
    components: [
      { type: 'body', parameters: [{ type: 'text', text: business.name }] },
      {
        type: 'button',
        sub_type: 'url',
        index: 0,
        parameters: [{ type: 'text', text: trip.token }],
      },
    ],
  },
});
