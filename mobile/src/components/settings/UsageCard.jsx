import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Notice from '@/components/ui/Notice';
import ProgressBar from '@/components/ui/ProgressBar';
import Overline from '@/components/ui/Overline';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

const WARN_WITH_TRIPS_LEFT = 5;

export default function UsageCard({ plan, expiresAt, tripsStarted, limit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLimited = limit !== null;
  const left = isLimited ? Math.max(0, limit - tripsStarted) : Infinity;

  return (
    <Card>
      <View>
        <Overline>{t('settings:plan.current')}</Overline>
        <Text variant="display" weight="bold">
          {plan === 'pro' ? t('settings:plan.pro') : t('settings:plan.free')}
        </Text>
        {plan === 'pro' && expiresAt ? (
          <Text variant="detail">
            {t('settings:plan.until', { date: format.moment(expiresAt) })}
          </Text>
        ) : null}
      </View>
      <View className="flex-row justify-between gap-3">
        <Text className="shrink">{t('settings:plan.trips')}</Text>
        <Text weight="semibold">
          {isLimited ? t('settings:plan.usedOf', { used: tripsStarted, limit }) : tripsStarted}
        </Text>
      </View>
      {isLimited && (
        <ProgressBar
          value={tripsStarted}
          max={limit}
          label={t('settings:plan.trips')}
          tone={left === 0 ? 'danger' : 'black'}
        />
      )}
      {left <= WARN_WITH_TRIPS_LEFT && (
        <Notice tone={left === 0 ? 'danger' : 'warning'}>
          {left === 0 ? t('errors:code.plan_limit') : t('settings:plan.left', { count: left })}
        </Notice>
      )}
    </Card>
  );
}
