import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isDay } from '@core/scheduling';
import DayStrip from '@/components/schedule/DayStrip';
import SlotFields from '@/components/schedule/SlotFields';
import SlotWarning from '@/components/schedule/SlotWarning';
import WindowChoices from '@/components/schedule/WindowChoices';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { NO_SLOT } from '@/utils/job-form-values';
import { setValues } from './set-values';

const NAMES = Object.keys(NO_SLOT);

const byName = (valueOf) =>
  Object.fromEntries(NAMES.map((name, index) => [name, valueOf(name, index)]));

/** The day and window. A job that `mayWait` can be saved without them, into the Inbox. */
export default function WhenFields({ form, job, mayWait }) {
  const { t } = useTranslation();
  const { control } = form;
  const values = useWatch({ control, name: NAMES });
  const { errors } = useFormState({ control });
  const slot = byName((_, index) => values[index]);
  const hasDay = isDay(slot.scheduledDate);
  const change = (changes) => setValues(form, changes);

  return (
    <>
      <Text role="heading" variant="section" className="mt-2">
        {t('jobs:editor.when')}
      </Text>
      <DayStrip
        job={job}
        value={slot.scheduledDate}
        onChange={(scheduledDate) => change({ scheduledDate })}
      />
      {hasDay && <WindowChoices job={job} slot={slot} onChange={change} />}
      <SlotFields slot={slot} errors={byName((name) => errors[name]?.message)} onChange={change} />
      {hasDay && <SlotWarning job={job} slot={slot} />}
      {mayWait &&
        (values.some(Boolean) ? (
          <Button
            size="small"
            variant="ghost"
            label={t('jobs:schedule.later')}
            onPress={() => change(NO_SLOT)}
          />
        ) : (
          <Text variant="detail">{t('jobs:editor.waits')}</Text>
        ))}
    </>
  );
}
