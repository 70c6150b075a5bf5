import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isolate } from '@core/format';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { reorderDay } from '@/services/jobs/job-writes';
import { shortAddress } from '@/utils/short-address';
import { finishText } from './finish-text';

function describeGain(t, { savedSeconds, savedLateMinutes }) {
  const minutes = Math.round(savedSeconds / 60);
  return [
    savedLateMinutes > 0 && t('today:bestOrder.lessLate', { minutes: savedLateMinutes }),
    minutes > 0 && t('today:bestOrder.lessDriving', { minutes }),
    minutes < 0 && t('today:bestOrder.moreDriving', { minutes: -minutes }),
  ].filter(Boolean);
}

/** Shows a proposal from core's `bestOrder`. Nothing changes unless it is accepted. */
export default function BestOrderSheet({ date, proposal, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [gain, cost] = describeGain(t, proposal);
  const finish = finishText(proposal.finishMinute, t, format);
  const waiting = proposal.jobs.filter((job) => job.status === 'scheduled');

  async function accept() {
    if (await reorderDay(date, proposal.jobIds)) onClose();
  }

  return (
    <Sheet
      title={t('today:bestOrder.title')}
      onClose={onClose}
      footer={<Button label={t('today:bestOrder.accept')} size="large" onPress={accept} />}
    >
      <Notice tone="success" title={gain}>
        {cost ? `${cost} · ${finish}` : finish}
      </Notice>
      {waiting.map((job, index) => (
        <View key={job.id} accessible className="flex-row items-center gap-3">
          <View className="min-h-[32px] min-w-[32px] items-center justify-center rounded-full bg-black px-2">
            <Text variant="detail" tone="white" weight="bold">
              {index + 1}
            </Text>
          </View>
          <View className="flex-1">
            <Text weight="medium" numberOfLines={1}>
              {job.customer.name}
            </Text>
            <Text variant="detail" numberOfLines={2}>
              {format.window(job.windowStart, job.windowEnd)} · {isolate(shortAddress(job))}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}
