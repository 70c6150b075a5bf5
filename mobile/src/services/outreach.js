import * as Clipboard from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { isLoopbackLink } from '@core/loopback';
import { i18n, translatorFor } from './i18n';
import { openShareSheet } from './share-sheet';
import { toast } from './toast';

// Senders resolve to 'opened', 'copied', 'dismissed' or 'failed', and explain the bad ones themselves.

export const copy = (text) => Clipboard.setStringAsync(text).catch(() => false);

export async function copyLink(url) {
  if (!(await copy(url))) return toast.error(i18n.t('common:failed'));
  toast.success(i18n.t('common:linkCopied'), isLoopbackLink(url) && i18n.t('common:loopback'));
}

async function copyInstead(text, title, reason) {
  if (!(await copy(text))) {
    toast.error(i18n.t('common:failed'), reason);
    return 'failed';
  }
  toast.info(title, reason);
  return 'copied';
}

async function send(message, open) {
  const loopbackLink = message.match(/https?:\/\/[!-~]+/g)?.find(isLoopbackLink);
  if (loopbackLink) {
    return copyInstead(loopbackLink, i18n.t('common:linkCopied'), i18n.t('common:loopback'));
  }
  try {
    return await open();
  } catch {
    return copyInstead(message, i18n.t('common:copied'), i18n.t('common:pasteIt'));
  }
}

const openUrl = (url) => Linking.openURL(url).then(() => 'opened');

export const call = (phone) =>
  openUrl(`tel:${phone}`).catch(() => copyInstead(phone, i18n.t('common:copied')));

export function sendText(phone, message = '') {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  const body = message && `${separator}body=${encodeURIComponent(message)}`;
  return send(message, () => openUrl(`sms:${phone}${body}`));
}

function sendWhatsApp(phone, message = '') {
  const text = message && `?text=${encodeURIComponent(message)}`;
  return send(message, () => openUrl(`https://wa.me/${phone.replace('+', '')}${text}`));
}

const share = (message) => send(message, () => openShareSheet(message));

/** Sends by the business's `linkChannel` setting. */
export function sendToCustomer({ phone, message, channel }) {
  if (channel === 'sms') return sendText(phone, message);
  if (channel === 'whatsapp') return sendWhatsApp(phone, message);
  return share(message);
}

export function shareFormLink({ name, language, formUrl }) {
  return share(`${translatorFor(language)('common:formInvitation', { name })}\n${formUrl}`);
}
