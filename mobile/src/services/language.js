import { usePreferences } from '@/stores/preferences';
import { confirm } from './dialog';
import { applyDirection, needsRestartFor, restartApp } from './direction';
import { deviceLanguage, i18n, loadLanguage } from './i18n';
import { toast } from './toast';

async function speak(language) {
  await loadLanguage(language);
  applyDirection(language);
  await i18n.changeLanguage(language);
}

export async function restoreLanguage() {
  await usePreferences.persist.rehydrate();
  await speak(usePreferences.getState().language ?? deviceLanguage());
}

/** On a phone, the layout's direction follows the language only after a restart. */
export async function offerRestartIfNeeded() {
  if (!needsRestartFor(i18n.language)) return;
  const restart = await confirm({
    title: i18n.t('settings:language.restartTitle'),
    body: i18n.t('settings:language.restartBody'),
    confirmLabel: i18n.t('settings:language.restart'),
  });
  if (restart) await restartApp();
}

export async function chooseLanguage(language) {
  const before = usePreferences.getState().language;
  await usePreferences.setState({ language });
  try {
    await speak(language);
  } catch {
    // The web build downloads a language when it is first chosen.
    await usePreferences.setState({ language: before });
    return toast.error(i18n.t('common:unreachable'));
  }
  await offerRestartIfNeeded();
}
