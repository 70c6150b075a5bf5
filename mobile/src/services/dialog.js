import { useDialogs } from '@/stores/dialogs';
import { i18n } from './i18n';

/**
 * Shows a dialog and resolves to the `value` of the action that was pressed, or to null when it
 * is dismissed. Actions are `{label, value, variant}`, in the order shown.
 */
export function ask({ title, body, icon, actions = [{ label: i18n.t('common:ok') }] }) {
  return new Promise((resolve) => {
    const dialog = { title, body, icon, actions, answer };
    function answer(value = null) {
      useDialogs.setState(({ queue }) => ({ queue: queue.filter((other) => other !== dialog) }));
      // iOS drops a share sheet or a second dialog that opens before this one has left the screen.
      setTimeout(resolve, 0, value);
    }
    useDialogs.setState(({ queue }) => ({ queue: [...queue, dialog] }));
  });
}

export async function confirm({ confirmLabel, cancelLabel, destructive, ...dialog }) {
  const actions = [
    { label: confirmLabel, value: true, variant: destructive ? 'danger' : 'primary' },
    { label: cancelLabel ?? i18n.t('common:cancel'), variant: 'secondary' },
  ];
  return (await ask({ ...dialog, actions })) === true;
}
