import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/dialog';

/**
 * Asks before a screen with unsaved changes closes. Returns `leave(navigate)`, for the
 * navigation that follows a save.
 */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({
        title: t('common:discard.title'),
        confirmLabel: t('common:discard.confirm'),
        cancelLabel: t('common:discard.keep'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (navigate) => {
    saved.current = true;
    navigate();
  };
}
