import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import { useSignOut } from '@/hooks/useSignOut';
import { useSession } from '@/stores/session';
import DeleteAccountDialog from './DeleteAccountDialog';

export default function AccountGroup() {
  const { t } = useTranslation();
  const email = useSession((session) => session.email);
  const [isDeleting, setDeleting] = useState(false);
  const { signOut, isSigningOut } = useSignOut();

  return (
    <>
      <Group title={t('settings:account.title')}>
        <Row
          danger
          icon={LogOut}
          label={t('settings:account.signOut')}
          detail={email}
          busy={isSigningOut}
          onPress={signOut}
        />
        <Row
          danger
          icon={Trash}
          label={t('settings:account.delete')}
          onPress={() => setDeleting(true)}
        />
      </Group>
      {isDeleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </>
  );
}
