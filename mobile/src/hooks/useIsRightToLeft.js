import { useTranslation } from 'react-i18next';
import { I18nManager, Platform } from 'react-native';
import { isRightToLeft } from '@core/languages';

/** The direction of the layout, which on a phone follows the language only after a restart. */
export function useIsRightToLeft() {
  const { i18n } = useTranslation();
  return Platform.OS === 'web' ? isRightToLeft(i18n.language) : I18nManager.isRTL;
}
