import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isDay } from '@core/scheduling';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import Overline from '@/components/ui/Overline';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useScheduleChoice } from '@/hooks/useScheduleChoice';
import DayStrip from './DayStrip';
import SlotFields from './SlotFields';
import SlotWarning from './SlotWarning';
import WindowChoices from './WindowChoices';

/** Books or moves a job, then offers the customer's message. `day` is the one to open on. */
export default function ScheduleSheet({ job, day, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { slot, errors, isWaiting, pick, pickDay, confirm } = useScheduleChoice(job, day);
  const content = useRef(null);
  const hasUsedFields = useRef(false);
  const hasDay = isDay(slot.scheduledDate);
  const summary = [
    hasDay && format.day(slot.scheduledDate),
    slot.windowStart && slot.windowEnd && format.window(slot.windowStart, slot.windowEnd),
  ];
  const showTimeFields = () => content.current.scrollToEnd();

  // A warning makes the footer taller, and an error the list. Neither may hide the times at fault.
  function keepFieldsInView() {
    if (hasUsedFields.current) showTimeFields();
    hasUsedFields.current = false;
  }

  function showFault() {
    hasUsedFields.current = true;
    showTimeFields();
  }

  function pickCustom(changes) {
    hasUsedFields.current = true;
    pick(changes);
  }

  return (
    // At a fixed height, the days stay under the thumb as their windows change.
    <Sheet
      scroll={false}
      title={job.scheduledDate ? t('jobs:schedule.move') : t('jobs:schedule.title')}
      onClose={onClose}
      footer={
        <>
          {hasDay && <SlotWarning job={job} slot={slot} />}
          <Text weight="semibold" aria-live="polite" className="text-center">
            {summary.filter(Boolean).join(' · ')}
          </Text>
          <Button
            size="large"
            label={t('jobs:schedule.confirm')}
            busy={isWaiting}
            onPress={() => confirm({ onValid: onClose, onInvalid: showFault })}
          />
        </>
      }
    >
      <ScrollView ref={content} onLayout={keepFieldsInView} onContentSizeChange={keepFieldsInView}>
        <View className="gap-4 px-4 pb-8 pt-2">
          <DayStrip job={job} value={slot.scheduledDate} onChange={pickDay} />
          {hasDay && <WindowChoices job={job} slot={slot} onChange={pick} />}
          <View className="gap-2 border-t border-line pt-4">
            <Overline>{t('jobs:schedule.custom')}</Overline>
            <SlotFields slot={slot} errors={errors} onChange={pickCustom} />
          </View>
        </View>
      </ScrollView>
    </Sheet>
  );
}
