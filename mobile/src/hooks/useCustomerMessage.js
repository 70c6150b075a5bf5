import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { formatDay, formatWindow, isolate } from '@core/format';
import { localeOf } from '@core/languages';
import { ask } from '@/services/dialog';
import { translatorFor } from '@/services/i18n';
import { sendToCustomer } from '@/services/outreach';
import { useBusiness } from './useBusiness';

/**
 * Ready-written messages in the customer's language. A `kind` is a key of the `messages`
 * catalogue; `details` holds `minutes` for `late` and `url` for `trackingLink`.
 */
export function useCustomerMessage() {
  const { t } = useTranslation();
  const business = useBusiness();

  function messageFor(kind, job, details) {
    const language = job.language ?? business.language;
    const locale = localeOf(language, business.country);
    return translatorFor(language)(`messages:${kind}`, {
      customer: job.customer.name,
      business: business.name,
      day: job.scheduledDate && formatDay(job.scheduledDate, locale, 'long'),
      window: job.windowStart && formatWindow(job.windowStart, job.windowEnd, locale),
      ...details,
    });
  }

  const sendMessage = (kind, job, details) =>
    sendToCustomer({
      phone: job.customer.phone,
      message: messageFor(kind, job, details),
      channel: business.linkChannel,
    });

  /** Asks which app to write in, with the message shown. Both open addressed to the customer. */
  async function writeTo(job, message) {
    const channels = [
      { label: t('messages:offer.sms'), value: 'sms' },
      { label: t('messages:offer.whatsapp'), value: 'whatsapp' },
    ];
    if (business.linkChannel === 'whatsapp') channels.reverse();
    const name = isolate(job.customer.name);
    const channel = await ask({
      icon: MessageSquare,
      title: message ? t('messages:offer.title', { name }) : name,
      body: message,
      actions: [...channels, { label: t('messages:offer.skip'), variant: 'ghost' }],
    });
    return channel ? sendToCustomer({ phone: job.customer.phone, message, channel }) : 'dismissed';
  }

  const offerMessage = (kind, job, details) => writeTo(job, messageFor(kind, job, details));

  return { messageFor, sendMessage, offerMessage, writeTo };
}
