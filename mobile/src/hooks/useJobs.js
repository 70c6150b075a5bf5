// Each hook gives `{data, isPending, isError, error, refetch}`, with waiting writes already shown.
// Stored data is never an error, however the last refresh went.
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import * as lists from '@/services/jobs/lists';
import { calendarQuery, engine, jobsQuery } from '@/services/jobs/sync';
import { useConnection } from '@/stores/connection';
import { useToday } from './useToday';

/** Keeps the last result while a new one is equal to it, so that other jobs' changes render nothing. */
function createReader() {
  let last = {};
  return (select) => {
    const state = engine.shown.getState();
    if (state !== last.state || select !== last.select) {
      const data = state.isOpen ? replaceEqualDeep(last.data, select(state)) : undefined;
      last = { state, select, data };
    }
    return last.data;
  };
}

function useShown(select) {
  const [read] = useState(createReader);
  return useSyncExternalStore(engine.shown.subscribe, () => read(select));
}

function toResult(data, query) {
  const error = data === undefined ? query.error : null;
  const isError = Boolean(error);
  return {
    data,
    error,
    isError,
    isPending: data === undefined && !isError,
    refetch: query.refetch,
  };
}

const ifKnown = (list, isComplete) => (isComplete || list.length > 0 ? list : undefined);

export function useTodayJobs() {
  const today = useToday();
  const query = useQuery(jobsQuery('agenda'));
  const select = useCallback(
    ({ jobs, hasAgenda }) => {
      const view = lists.todayView(jobs, today);
      return hasAgenda || view.jobs.length > 0 ? view : undefined;
    },
    [today],
  );
  return toResult(useShown(select), query);
}

export const useIsDayEmpty = (date) =>
  useStore(
    engine.shown,
    ({ jobs, hasAgenda }) => hasAgenda && lists.dayList(jobs, date).length === 0,
  );

const selectInbox = ({ jobs, hasAgenda }) => ifKnown(lists.inboxList(jobs), hasAgenda);

export const useInbox = () => toResult(useShown(selectInbox), useQuery(jobsQuery('agenda')));

export function useDayJobs(date) {
  const isInAgenda = date >= useToday();
  const query = useQuery({ ...jobsQuery('day', date), enabled: Boolean(date) });
  const isAnswered = Boolean(query.data);
  const select = useCallback(
    ({ jobs, hasAgenda }) =>
      ifKnown(lists.dayList(jobs, date), isAnswered || (hasAgenda && isInAgenda)),
    [date, isAnswered, isInAgenda],
  );
  return toResult(useShown(select), query);
}

/** `data` is null for a job that was deleted. */
export function useJob(id) {
  const query = useQuery({ ...jobsQuery('job', id), enabled: Boolean(id) });
  const isAnswered = Boolean(query.data);
  const select = useCallback(
    ({ jobs }) =>
      jobs[id] ?? (isAnswered || engine.known.store.getState().jobs[id] ? null : undefined),
    [id, isAnswered],
  );
  return toResult(useShown(select), query);
}

/** Searches the stored jobs until the server answers, or when it cannot. */
export function useJobSearch(typed) {
  const offline = useConnection((connection) => connection.offline);
  const query = useQuery(jobsQuery('matching', { q: typed }));
  const { data: foundIds } = query;
  const isComplete = Boolean(foundIds) || offline;
  const select = useCallback(
    ({ jobs }) => ifKnown(lists.searchList(jobs, typed, foundIds), isComplete),
    [typed, foundIds, isComplete],
  );
  return toResult(useShown(select), query);
}

export function useCustomerJobs(customerId) {
  const query = useQuery({
    ...jobsQuery('matching', { customerId }),
    enabled: Boolean(customerId),
  });
  const isAnswered = Boolean(query.data);
  const select = useCallback(
    ({ jobs }) => (customerId ? ifKnown(lists.customerList(jobs, customerId), isAnswered) : []),
    [customerId, isAnswered],
  );
  return toResult(useShown(select), query);
}

/** Counts the stored jobs until the server has answered, and offline, where they are the newer. */
export function useCalendarDays(from, to) {
  const query = useQuery(calendarQuery({ from, to }));
  const known = useStore(engine.known.store, (state) => state.jobs);
  const { jobs, hasAgenda } = useStore(engine.shown);
  const offline = useConnection((connection) => connection.offline);
  const today = useToday();
  const { data: days } = query;
  const data = useMemo(() => {
    const answered = days && lists.shiftLoads(days, { from, to }, known, jobs);
    if (!hasAgenda || (answered && !offline)) return answered;
    const stored = lists.shiftLoads([], { from, to }, {}, jobs);
    const isPast = ({ date }) => date < today;
    return [...(answered ?? stored).filter(isPast), ...stored.filter((day) => !isPast(day))];
  }, [days, from, to, known, jobs, hasAgenda, offline, today]);
  return toResult(data, query);
}
