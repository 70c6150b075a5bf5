import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { isolate } from '@core/format';
import { ask, confirm } from '@/services/dialog';
import { act, reorderDay } from '@/services/jobs/job-writes';
import { call } from '@/services/outreach';
import { arrive, arriveWithoutTrip } from '@/services/trip/arrive';
import { openRoute } from '@/services/trip/route';
import { useActiveTrip } from './useActiveTrip';
import { useCustomerMessage } from './useCustomerMessage';
import { useStartTrip } from './useStartTrip';

const LATE_MINUTES = [15, 30, 60];

const nameOf = (job) => isolate(job.customer.name);

/**
 * What Today's rows can do, as one `run(command, job)` that never changes, so that it renders no
 * row again. `day` is the day's `{date, jobs, stops}`; `onReschedule(job)` opens the sheet.
 */
export function useJobCommands({ date, jobs, stops }, onReschedule) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { start, startingJobId } = useStartTrip();
  const trip = useActiveTrip();
  const { offerMessage } = useCustomerMessage();

  const actIfSure = (action, questionFor) => async (job) =>
    (await confirm(questionFor(nameOf(job)))) && act(job, action);

  async function move(job, step) {
    const ids = jobs.map(({ id }) => id);
    const from = ids.indexOf(job.id);
    const to = from + step;
    if (!ids[to]) return;
    [ids[from], ids[to]] = [ids[to], ids[from]];
    if (!(await reorderDay(date, ids))) return;
    AccessibilityInfo.announceForAccessibility(
      t('today:moved', { place: to + 1, total: ids.length }),
    );
  }

  async function sayLate(job) {
    const forecast = stops[job.id]?.lateMinutes ?? 0;
    const likely = LATE_MINUTES.find((minutes) => minutes >= forecast) ?? LATE_MINUTES.at(-1);
    const choices = LATE_MINUTES.map((minutes) => ({
      label: t('today:late.by', { minutes }),
      value: minutes,
      variant: minutes === likely ? 'primary' : 'secondary',
    }));
    const minutes = await ask({
      icon: AlarmClock,
      title: t('today:late.action'),
      body: nameOf(job),
      actions: [...choices, { label: t('common:cancel'), variant: 'ghost' }],
    });
    if (minutes) await offerMessage('late', job, { minutes });
  }

  async function openMenu(job) {
    const place = jobs.findIndex(({ id }) => id === job.id);
    const offered = [
      ['late', t('today:late.action'), job.status !== 'arrived'],
      ['arriveWithoutTrip', t('today:here.action'), job.status === 'scheduled'],
      ['start', t('today:shareAgain'), job.status === 'en_route' && trip?.jobId !== job.id],
      ['cancelTrip', t('trip:cancel'), job.status === 'en_route'],
      ['call', t('common:call'), true],
      ['reschedule', t('jobs:schedule.move'), job.status === 'scheduled'],
      ['moveUp', t('today:moveUp'), place > 0],
      ['moveDown', t('today:moveDown'), place < jobs.length - 1],
    ];
    const actions = offered
      .filter(([, , applies]) => applies)
      .map(([value, label]) => ({ value, label, variant: 'secondary' }));
    const command = await ask({
      title: nameOf(job),
      actions: [...actions, { label: t('common:close'), variant: 'ghost' }],
    });
    if (command) await commands[command](job);
  }

  const commands = {
    start,
    route: openRoute,
    late: sayLate,
    menu: openMenu,
    reschedule: onReschedule,
    open: (job) => navigation.navigate('JobDetail', { jobId: job.id }),
    call: (job) => call(job.customer.phone),
    arrive,
    arriveWithoutTrip,
    complete: (job) => act(job, 'complete'),
    reorder: (ids) => reorderDay(date, ids),
    moveUp: (job) => move(job, -1),
    moveDown: (job) => move(job, 1),
    // Neither of these can be taken back, and a gloved thumb slips.
    cancelTrip: actIfSure('cancelTrip', (name) => ({
      title: t('today:cancelTrip', { name }),
      confirmLabel: t('trip:cancel'),
      cancelLabel: t('common:back'),
      destructive: true,
    })),
    cancel: actIfSure('cancel', (name) => ({
      title: t('today:cancelJob', { name }),
      confirmLabel: t('status:action.cancel'),
      cancelLabel: t('common:back'),
      destructive: true,
    })),
  };

  const latest = useRef(commands);
  useLayoutEffect(() => {
    latest.current = commands;
  });
  const run = useCallback((command, job) => latest.current[command](job), []);
  return { run, startingJobId };
}
