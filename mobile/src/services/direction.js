import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { isRightToLeft } from '@core/languages';

/** Phones lay out in one direction for a whole run; this sets it for the next. */
export function applyDirection(language) {
  I18nManager.allowRTL(isRightToLeft(language));
  I18nManager.forceRTL(isRightToLeft(language));
}

export const needsRestartFor = (language) => I18nManager.isRTL !== isRightToLeft(language);

export const restartApp = () => reloadAppAsync('The layout direction changed');
