import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BusinessFields from '@/components/business/BusinessFields';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import { useBusinessForm } from '@/hooks/useBusinessForm';
import { useSignOut } from '@/hooks/useSignOut';
import { newBusinessDefaults } from '@/services/device-defaults';

export default function BusinessSetupScreen() {
  const { t } = useTranslation();
  const [defaults] = useState(newBusinessDefaults);
  const { form, submit, isSaving } = useBusinessForm(defaults);
  const { signOut } = useSignOut();

  return (
    <Screen
      title={t('business:setupTitle')}
      subtitle={t('business:setupSubtitle')}
      actions={
        <IconButton
          icon={LogOut}
          variant="onDark"
          label={t('settings:account.signOut')}
          onPress={signOut}
        />
      }
      footer={<Button size="large" label={t('business:start')} busy={isSaving} onPress={submit} />}
    >
      <BusinessFields control={form.control} />
    </Screen>
  );
}
