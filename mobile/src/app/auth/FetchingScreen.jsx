import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ErrorState from '@/components/ui/ErrorState';
import LoadingState from '@/components/ui/LoadingState';
import Screen from '@/components/ui/Screen';
import { useBusinessQuery } from '@/hooks/useBusiness';
import { useSignOut } from '@/hooks/useSignOut';
import { APP_NAME } from '@/styles/theme';

/** Between signing in and the first answer about the business. */
export default function FetchingScreen() {
  const { t } = useTranslation();
  const { error, refetch } = useBusinessQuery();
  const { signOut } = useSignOut();
  return (
    <Screen title={APP_NAME}>
      {error ? (
        <>
          <ErrorState error={error} onRetry={refetch} />
          <Button variant="ghost" label={t('settings:account.signOut')} onPress={signOut} />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
