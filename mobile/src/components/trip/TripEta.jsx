import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '@/components/ui/Chip';
import { useActiveTrip } from '@/hooks/useActiveTrip';
import { useTripProgress } from '@/hooks/useTripProgress';
import { etaText } from './eta-text';
import LinkChip from './LinkChip';

function EtaChip() {
  const { t } = useTranslation();
  const progress = useTripProgress();
  if (!progress) return null;
  const isPaused = progress.phase === 'stale';
  return (
    <Chip
      tone={isPaused ? 'warning' : 'dark'}
      icon={isPaused ? TriangleAlert : Clock}
      label={etaText(progress, t)}
    />
  );
}

/** The live minutes for a job's row, and nothing unless that job has the trip. */
export default function TripEta({ jobId }) {
  const trip = useActiveTrip();
  if (trip?.jobId !== jobId) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      <EtaChip />
      <LinkChip trip={trip} />
    </View>
  );
}
