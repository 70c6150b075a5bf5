import TripMap from '@/components/map/TripMap';
import { useTripProgress } from '@/hooks/useTripProgress';
import { useTrip } from '@/stores/trip';

/** The phone that shares shows its own position, which it knows even with no signal. */
export default function LiveMap({ job, bottomInset }) {
  const position = useTrip(({ ownPosition, readings }) => ownPosition ?? readings?.position);
  const isStale = useTripProgress()?.phase === 'stale';
  return (
    <TripMap
      destination={job.lat === null ? null : { lat: job.lat, lng: job.lng }}
      position={position ? { lat: position.lat, lng: position.lng } : null}
      stale={isStale}
      bottomInset={bottomInset}
    />
  );
}
