import { isolate } from '#core/format.js';
import { createChime } from './chime.js';
import { byId, setShown, setText } from './dom.js';
import { createNotifications } from './notifications.js';
import { createScreenLock } from './screen-lock.js';

/** The reminder's picker, its permission buttons, and the alert when it fires. */
export function createReminder({ settings, t, trip, redraw }) {
  const notifications = createNotifications(settings, redraw);
  const screenLock = createScreenLock(redraw);
  const ring = createChime();
  const picker = byId('reminder-picker');
  // A page opened after the reminder shows the banner, and stays quiet.
  let hasFired = trip.read().state.reminderSent;
  let unsaved = 0;
  let hasSaveFailed = false;
  let saving = Promise.resolve();

  picker.addEventListener('change', ({ target }) => {
    unsaved++;
    if (!hasFired) notifications.ask();
    // One after another, so that the last tap is the one that stays.
    saving = saving.then(() => save(Number(target.value)));
  });
  byId('notify').addEventListener('click', notifications.ask);
  byId('keep-awake').addEventListener('click', screenLock.hold);

  async function save(minutes) {
    hasSaveFailed = await trip.saveReminder(minutes).then(
      () => false,
      () => true,
    );
    unsaved--;
    redraw();
  }

  function hintFor(mode) {
    if (hasFired) return t('tracking:reminder.sent');
    if (mode === 'push') return t('tracking:reminder.byPush');
    if (screenLock.isHeld()) return t('tracking:reminder.awake');
    if (mode === 'page') return t('tracking:reminder.whileOpen');
    return mode === 'none' ? t('tracking:reminder.cannotNotify') : '';
  }

  return {
    draw(state, view) {
      const banner = t('tracking:reminder.banner', { name: isolate(settings.name) });
      if (state.reminderSent && !hasFired) {
        hasFired = true;
        ring();
        notifications.show({ title: banner, body: view.detail });
      }
      setText('banner', hasFired ? banner : '');
      if (unsaved === 0) picker.querySelector(`[value="${state.reminderMinutes}"]`).checked = true;

      const mode = notifications.mode();
      const needsOpenPage = !hasFired && (mode === 'page' || mode === 'none');
      setText('reminder-hint', hintFor(mode));
      setText('reminder-error', hasSaveFailed ? t('tracking:reminder.notSaved') : '');
      setShown('notify', !hasFired && mode === 'ask');
      setShown('keep-awake', needsOpenPage && screenLock.isSupported && !screenLock.isHeld());
    },

    close() {
      screenLock.release();
      notifications.close();
    },
  };
}
