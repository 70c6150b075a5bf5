import { useTranslation } from 'react-i18next';
import BusinessFields from '@/components/business/BusinessFields';
import Button from '@/components/ui/Button';
import Screen from '@/components/ui/Screen';
import { useBusiness } from '@/hooks/useBusiness';
import { useBusinessForm } from '@/hooks/useBusinessForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { toast } from '@/services/toast';

export default function BusinessDetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, submit, isDirty, isSaving } = useBusinessForm(useBusiness());
  const leave = useDiscardGuard(isDirty);

  async function save() {
    if (!(await submit())) return;
    toast.success(t('common:saved'));
    leave(() => navigation.goBack());
  }

  return (
    <Screen
      title={t('settings:details')}
      footer={<Button label={t('common:save')} busy={isSaving} onPress={save} />}
    >
      <BusinessFields control={form.control} />
    </Screen>
  );
}
