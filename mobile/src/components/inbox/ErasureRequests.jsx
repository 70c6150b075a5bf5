import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isolate } from '@core/format';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useErasure, useErasureRequests } from '@/hooks/useErasure';
import { useFormat } from '@/hooks/useFormat';
import { dismissErasureRequest } from '@/services/customers';
import { call } from '@/services/outreach';

function ErasureRequest({ customer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { erase, isErasing } = useErasure(customer);
  const dismissing = useAction(dismissErasureRequest);
  const button = { size: 'small', variant: 'secondary', className: 'max-w-full grow' };
  return (
    <Card>
      <View className="gap-1">
        <Text variant="row" weight="semibold">
          {t('jobs:erasure.title', { name: isolate(customer.name) })}
        </Text>
        <Text variant="detail">
          {t('jobs:erasure.body', { phone: format.phone(customer.phone) })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button {...button} label={t('common:call')} onPress={() => call(customer.phone)} />
        <Button
          {...button}
          label={t('jobs:erasure.dismiss')}
          busy={dismissing.isPending}
          onPress={() => dismissing.mutate(customer.id)}
        />
        <Button
          {...button}
          variant="danger"
          label={t('jobs:action.erase')}
          busy={isErasing}
          onPress={erase}
        />
      </View>
    </Card>
  );
}

export default function ErasureRequests() {
  const customers = useErasureRequests();
  if (customers.length === 0) return null;
  return (
    <View className="gap-3 p-4">
      {customers.map((customer) => (
        <ErasureRequest key={customer.id} customer={customer} />
      ))}
    </View>
  );
}
