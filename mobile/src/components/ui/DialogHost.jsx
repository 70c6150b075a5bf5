import { useEffect, useId } from 'react';
import { useDialogs } from '@/stores/dialogs';
import Button from './Button';
import Dialog from './Dialog';

/**
 * Shows the questions from services/dialog. iOS presents a modal only from the one on top, so
 * each Sheet mounts a host of its own, and the newest host is the one that speaks.
 */
export default function DialogHost() {
  const id = useId();
  const dialog = useDialogs(({ queue, hosts }) => (hosts.at(-1) === id ? queue[0] : undefined));

  useEffect(() => {
    useDialogs.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useDialogs.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!dialog) return null;
  const { actions, answer, ...content } = dialog;
  const danger = actions.some((action) => action.variant === 'danger');
  return (
    <Dialog {...content} danger={danger} onClose={() => answer(null)}>
      {actions.map(({ value, variant, ...button }, index) => (
        <Button
          key={button.label}
          variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
          onPress={() => answer(value)}
          {...button}
        />
      ))}
    </Dialog>
  );
}
