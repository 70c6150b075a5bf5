import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '@/components/ui/Chip';
import { useActiveTrip } from '@/hooks/useActiveTrip';
import { useTripProgress } from '@/hooks/useTripProgress';
import { useTripActivity } from '@/stores/trip';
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

/** The live minutes for the row of a job that is on the way, or that it has no trip. */
export default function TripEta({ jobId }) {
  const { t } = useTranslation();
  const trip = useActiveTrip();
  const isUnsure = useTripActivity((state) => state.isCatchingUp || state.startingJobId === jobId);
  if (trip?.jobId !== jobId) {
    return isUnsure ? null : (
      <Chip tone="warning" icon={EyeOff} label={t('trip:sharing.stopped')} />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <EtaChip />
      <LinkChip trip={trip} />
    </View>
  );
}
