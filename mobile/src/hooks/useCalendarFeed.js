import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createFeed, feedQuery, revokeFeed } from '@/services/calendar-feed';
import { confirm } from '@/services/dialog';
import { useAction } from './useAction';

export function useCalendarFeed() {
  const { t } = useTranslation();
  const feed = useQuery(feedQuery);
  const create = useAction(createFeed);
  const revoke = useAction(async () => {
    const isSure = await confirm({
      title: t('settings:feed.revoke'),
      body: t('settings:feed.revokeBody'),
      confirmLabel: t('settings:feed.revoke'),
      destructive: true,
    });
    if (isSure) await revokeFeed();
  });
  return { feed, create, revoke };
}
