import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDay } from '@core/scheduling';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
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
  const [isCustom, setCustom] = useState(false);
  const hasDay = isDay(slot.scheduledDate);
  const summary = [
    hasDay && format.day(slot.scheduledDate, 'long'),
    slot.windowStart && slot.windowEnd && format.window(slot.windowStart, slot.windowEnd),
  ];

  return (
    <Sheet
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
            onPress={() => confirm(onClose)}
          />
        </>
      }
    >
      <DayStrip job={job} value={slot.scheduledDate} onChange={pickDay} />
      {isCustom || Object.keys(errors).length > 0 ? (
        <SlotFields
          slot={slot}
          errors={errors}
          onChange={(changes) => {
            setCustom(true);
            pick(changes);
          }}
        />
      ) : null}
      {hasDay && <WindowChoices job={job} slot={slot} onChange={pick} />}
      {!isCustom && (
        <Button
          size="small"
          variant="secondary"
          icon={Pencil}
          label={t('jobs:schedule.custom')}
          onPress={() => setCustom(true)}
        />
      )}
    </Sheet>
  );
}
