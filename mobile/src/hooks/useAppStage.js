import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { businessQuery } from '@/services/business';
import { watchConnection } from '@/services/connection-watch';
import { offerRestartIfNeeded, restoreLanguage } from '@/services/language';
import { restoreSession } from '@/services/session';
import { useSession } from '@/stores/session';

/**
 * Starts the app from what the phone has stored, and says which part of it to show: 'starting',
 * 'signedOut', 'fetching' (only while no business is stored), 'setup' or 'working'.
 */
export function useAppStage() {
  const [hasStarted, setStarted] = useState(false);
  const isRestoring = useIsRestoring();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const business = useQuery({ ...businessQuery, enabled: isSignedIn });

  useEffect(() => {
    Promise.allSettled([restoreSession(), restoreLanguage()]).then(() => {
      setStarted(true);
      offerRestartIfNeeded();
    });
    return watchConnection();
  }, []);

  if (!hasStarted || isRestoring) return 'starting';
  if (!isSignedIn) return 'signedOut';
  if (business.data === undefined) return 'fetching';
  return business.data ? 'working' : 'setup';
}
