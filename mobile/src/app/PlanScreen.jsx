import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import UsageCard from '@/components/settings/UsageCard';
import Button from '@/components/ui/Button';
import Group from '@/components/ui/Group';
import Loaded from '@/components/ui/Loaded';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import { usePlan } from '@/hooks/usePlan';

export default function PlanScreen() {
  const { t } = useTranslation();
  const { plan, upgrade, restore } = usePlan();

  return (
    <Screen title={t('settings:plan.title')} onRefresh={plan.refetch}>
      <Loaded query={plan}>
        {(usage) => (
          <>
            <UsageCard {...usage} />
            <Group title={t('settings:plan.pro')}>
              <Row icon={Check} label={t('settings:plan.unlimited')} />
              <Row icon={Check} label={t('settings:plan.noFooter')} />
            </Group>
            {usage.plan === 'free' && (
              <Button
                size="large"
                label={t('settings:plan.upgrade')}
                busy={upgrade.isPending}
                onPress={() => upgrade.mutate()}
              />
            )}
            <Button
              variant="outline"
              label={t('settings:plan.restore')}
              busy={restore.isPending}
              onPress={() => restore.mutate()}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
