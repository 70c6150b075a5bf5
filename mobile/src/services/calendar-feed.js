import { Linking } from 'react-native';
import { api } from './api';
import { i18n } from './i18n';
import { copy } from './outreach';
import { queryClient } from './query-client';
import { toast } from './toast';

/** Its data is `{url}`, with null while there is no link. The link is a secret, so it is not stored. */
export const feedQuery = {
  queryKey: ['calendar-feed'],
  queryFn: async () => (await api.get('/calendar-feed')).data,
  meta: { persist: false },
};

const show = ({ data }) => queryClient.setQueryData(feedQuery.queryKey, data);

export const createFeed = () => api.post('/calendar-feed', {}).then(show);
export const revokeFeed = () => api.delete('/calendar-feed').then(show);

/** iPhones subscribe to a webcal link. Most Android calendars need it pasted in. */
export async function subscribeToFeed(url) {
  try {
    await Linking.openURL(url.replace(/^https?/, 'webcal'));
  } catch {
    await copy(url);
    toast.info(i18n.t('common:linkCopied'), i18n.t('settings:feed.pasteIt'));
  }
}
