import { isRightToLeft } from '@core/languages';

export function applyDirection(language) {
  document.documentElement.lang = language;
  document.documentElement.dir = isRightToLeft(language) ? 'rtl' : 'ltr';
}

export const needsRestartFor = () => false;

export const restartApp = () => window.location.reload();
