import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JOB_LIMITS } from '@core/job-limits';
import Button from '@/components/ui/Button';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import ScrollingContent from '@/components/ui/ScrollingContent';
import { useJobForm } from '@/hooks/useJobForm';
import { NO_SLOT } from '@/utils/job-form-values';
import CustomerFields from './CustomerFields';
import PlaceFields from './PlaceFields';
import WhenFields from './WhenFields';

export default function JobForm({ start, editedJob, refused }) {
  const { t } = useTranslation();
  const { form, jobId, wasBooked, submit } = useJobForm({ start, editedJob, refused });
  const content = useRef(null);
  // Once the visit has begun or is off, another day means Cancel trip or Book again.
  const isMovable = !editedJob || ['new', 'scheduled'].includes(editedJob.status);

  // The form focuses a text field that is at fault, but cannot focus a day or a time.
  function reveal(errors) {
    if (Object.keys(errors).every((name) => name in NO_SLOT)) content.current.scrollToEnd();
  }

  return (
    <Screen
      scroll={false}
      surface="white"
      title={editedJob || refused ? t('jobs:editor.editTitle') : t('jobs:add')}
      footer={
        <Button
          label={t('common:save')}
          busy={form.formState.isSubmitting}
          onPress={() => submit(reveal)}
        />
      }
    >
      <ScrollingContent ref={content}>
        <View className="gap-4 p-4">
          {refused && (
            <Notice tone="danger" title={t('common:notSaved')}>
              {refused.error.message}
            </Notice>
          )}
          <CustomerFields form={form} findsRepeats={!start.customer} />
          <PlaceFields form={form} />
          <FormField
            multiline
            control={form.control}
            name="request"
            label={t('jobs:editor.request')}
            counter={JOB_LIMITS.request}
          />
          {isMovable && (
            <WhenFields
              form={form}
              job={editedJob ?? { id: jobId, preferredDays: [] }}
              mayWait={!wasBooked}
            />
          )}
        </View>
      </ScrollingContent>
    </Screen>
  );
}
