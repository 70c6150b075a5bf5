import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isolate } from '@core/format';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { useRefusedWrites, useStuckWriteCount } from '@/hooks/useOutbox';
import { confirm } from '@/services/dialog';
import { discardRefused } from '@/services/jobs/job-writes';
import Fact from './Fact';

const WITH_TYPING = ['save', 'edit'];

function RefusedWrite({ write: { id, kind, job, body, error } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTyping = WITH_TYPING.includes(kind);

  async function discard() {
    const question = {
      title: t('common:discard.title'),
      confirmLabel: t('common:discard.confirm'),
    };
    if (!hasTyping || (await confirm({ ...question, destructive: true }))) await discardRefused(id);
  }

  return (
    <View role="alert" className="gap-2 rounded-2xl bg-dangerSoft p-4">
      <Fact icon={CircleAlert} tone="danger" variant="body" weight="semibold">
        {job
          ? t('today:outbox.refused', { name: isolate(job.customer.name) })
          : t('common:notSaved')}
      </Fact>
      <Text variant="detail" tone="ink">
        {[error.message, ...Object.values(error.fields ?? {})].join(' ')}
      </Text>
      {body?.notes ? (
        <Text selectable variant="detail" tone="ink" numberOfLines={4} className="italic">
          {body.notes}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {hasTyping && (
          <Button
            label={t('today:outbox.fix')}
            size="small"
            onPress={() => navigation.navigate('JobEditor', { refusedWriteId: id })}
          />
        )}
        <Button
          label={hasTyping ? t('common:discard.confirm') : t('common:ok')}
          variant="outline"
          size="small"
          onPress={discard}
        />
      </View>
    </View>
  );
}

/** What the server refused, and how much has yet to reach it. */
export default function OutboxNotices() {
  const { t } = useTranslation();
  const refused = useRefusedWrites();
  const stuck = useStuckWriteCount();
  return (
    <>
      {stuck > 0 && <Fact icon={CloudUpload}>{t('today:outbox.waiting', { number: stuck })}</Fact>}
      {refused.map((write) => (
        <RefusedWrite key={write.id} write={write} />
      ))}
    </>
  );
}
