import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { isolate } from '@core/format';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { useUndoableJob } from '@/hooks/useOutbox';
import { undoComplete } from '@/services/jobs/job-writes';

/** Shown for as long as the outbox holds a Complete back. */
export default function UndoBar() {
  const { t } = useTranslation();
  const job = useUndoableJob();
  const message = job && t('today:undo.completed', { name: isolate(job.customer.name) });

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!job) return null;
  return (
    <View role="status" className="flex-row items-center gap-3 rounded-2xl bg-night py-2 pe-2 ps-4">
      <Text tone="white" numberOfLines={2} className="flex-1">
        {message}
      </Text>
      <Button label={t('today:undo.action')} variant="light" onPress={() => undoComplete()} />
    </View>
  );
}
