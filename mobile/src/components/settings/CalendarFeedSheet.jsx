import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Loaded from '@/components/ui/Loaded';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { useCalendarFeed } from '@/hooks/useCalendarFeed';
import { subscribeToFeed } from '@/services/calendar-feed';
import CopyableText from './CopyableText';

export default function CalendarFeedSheet({ onClose }) {
  const { t } = useTranslation();
  const { feed, create, revoke } = useCalendarFeed();
  return (
    <Sheet title={t('settings:feed.title')} onClose={onClose}>
      <Text tone="muted">{t('settings:feed.about')}</Text>
      <Loaded query={feed}>
        {({ url }) =>
          url ? (
            <>
              <CopyableText text={url} />
              <Button label={t('settings:feed.subscribe')} onPress={() => subscribeToFeed(url)} />
              <Button
                variant="danger"
                label={t('settings:feed.revoke')}
                busy={revoke.isPending}
                onPress={() => revoke.mutate()}
              />
            </>
          ) : (
            <Button
              label={t('settings:feed.create')}
              busy={create.isPending}
              onPress={() => create.mutate()}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
