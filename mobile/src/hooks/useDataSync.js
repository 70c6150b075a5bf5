import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { businessQuery } from '@/services/business';
import { i18n } from '@/services/i18n';
import { engine, jobsQuery, refreshJobs } from '@/services/jobs/sync';
import { onLive, startLive, wakeLive } from '@/services/live';
import { navigationRef } from '@/services/navigation';
import { queryClient } from '@/services/query-client';
import { toast } from '@/services/toast';
import { useConnection } from '@/stores/connection';

const refreshBusiness = () => queryClient.invalidateQueries({ queryKey: businessQuery.queryKey });

function catchUp() {
  engine.outbox.send();
  refreshJobs();
}

function comeBack() {
  wakeLive();
  catchUp();
}

// Today explains a refusal, but the owner may be on another screen.
function announceRefusal({ refused }, before) {
  const isNew = before.isOpen && refused.length > before.refused.length;
  if (isNew && navigationRef.getCurrentRoute()?.name !== 'Today') {
    toast.error(i18n.t('common:notSaved'), refused.at(-1).error.message);
  }
}

function startSync() {
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') comeBack();
    // Timers stop in the background, where a Complete would otherwise wait for hours.
    else if (state === 'background') engine.outbox.release();
  });
  const stops = [
    () => appState.remove(),
    useConnection.subscribe(({ offline }, before) => before.offline && !offline && comeBack()),
    engine.outbox.store.subscribe(announceRefusal),
    onLive('ready', catchUp),
    onLive('ready', refreshBusiness),
    onLive('jobs', refreshJobs),
    onLive('request', refreshJobs),
    onLive('business', refreshBusiness),
    startLive(),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Keeps this phone and the server in step. Mounted once, while signed in. */
export function useDataSync() {
  useQuery({ ...jobsQuery('agenda'), notifyOnChangeProps: [] });
  useEffect(() => startSync(), []);
}
