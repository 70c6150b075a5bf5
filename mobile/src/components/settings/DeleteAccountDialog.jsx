import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Dialog from '@/components/ui/Dialog';
import Field from '@/components/ui/Field';
import { useAction } from '@/hooks/useAction';
import { deleteAccount } from '@/services/account';
import { errorMessage } from '@/services/request-errors';
import { toast } from '@/services/toast';

const WORD = 'DELETE';

export default function DeleteAccountDialog({ onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error } = useAction(deleteAccount, {
    onSuccess: () => toast.success(t('settings:account.deleted')),
    onError: undefined,
  });

  return (
    <Dialog
      danger
      icon={TriangleAlert}
      title={t('settings:account.delete')}
      body={t('settings:account.deleteBody')}
      onClose={onClose}
    >
      <Field
        label={t('settings:account.typeWord', { word: WORD })}
        value={typed}
        onChangeText={setTyped}
        error={error ? errorMessage(error) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        className="mb-2"
      />
      <Button
        variant="danger"
        label={t('common:delete')}
        disabled={typed.normalize('NFKC').trim().toUpperCase() !== WORD}
        busy={isPending}
        onPress={() => mutate(WORD)}
      />
      <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
    </Dialog>
  );
}
