import { useEffect } from 'react';
import { startTripSync } from '@/services/trip/sync';

/** Mounted once, while signed in. */
export function useTripSync() {
  useEffect(() => startTripSync(), []);
}
