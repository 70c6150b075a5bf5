import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { required } from '@core/schemas/fields';
import { whatsappChanges } from '@core/schemas/whatsapp';
import { confirm } from '@/services/dialog';
import { toast } from '@/services/toast';
import { disconnectWhatsApp, saveWhatsApp, whatsappQuery } from '@/services/whatsapp';
import { useAction } from './useAction';
import { useSaveForm } from './useSaveForm';

export const useWhatsAppLink = () => useQuery(whatsappQuery);

// With no credential at all, the server would only save the auto-reply. It names any others that lack.
const connecting = whatsappChanges.extend({
  phoneNumberId: required(whatsappChanges.shape.phoneNumberId),
});

// The server never sends the secrets back.
const valuesOf = ({ phoneNumberId, wabaId, autoReplyText, enabled }) => ({
  phoneNumberId: phoneNumberId ?? '',
  wabaId: wabaId ?? '',
  accessToken: '',
  appSecret: '',
  autoReplyText,
  enabled,
});

/** The form of WhatsApp Settings. Credentials are sent only while they are being asked for. */
export function useWhatsAppForm(link) {
  const { t } = useTranslation();
  const [isReconnecting, setReconnecting] = useState(false);
  const asksCredentials = isReconnecting || link.status === 'disconnected';

  const editing = useSaveForm({
    schema: asksCredentials ? connecting : whatsappChanges,
    defaultValues: valuesOf(link),
    async save({ autoReplyText, enabled, ...credentials }, form) {
      const saved = await saveWhatsApp({
        autoReplyText,
        enabled,
        ...(asksCredentials && credentials),
      });
      form.reset(valuesOf(saved));
      setReconnecting(false);
      toast.success(t('common:saved'));
    },
  });

  const disconnect = useAction(async () => {
    const isSure = await confirm({
      title: t('settings:whatsapp.disconnect'),
      body: t('settings:whatsapp.disconnectBody'),
      confirmLabel: t('settings:whatsapp.disconnect'),
      destructive: true,
    });
    if (isSure) editing.form.reset(valuesOf(await disconnectWhatsApp()), { keepDirtyValues: true });
  });

  return { ...editing, asksCredentials, reconnect: () => setReconnecting(true), disconnect };
}
