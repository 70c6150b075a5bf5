import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '@/components/ui/Chip';
import { useActiveTrip, useIsUnshared } from '@/hooks/useActiveTrip';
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

/** A job's live minutes, or that its sharing was stopped. Nothing unless it is on the way. */
export default function TripEta({ job }) {
  const { t } = useTranslation();
  const trip = useActiveTrip();
  const isUnshared = useIsUnshared(job);
  if (isUnshared) return <Chip tone="warning" icon={EyeOff} label={t('trip:sharing.stopped')} />;
  if (trip?.jobId !== job.id) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      <EtaChip />
      <LinkChip trip={trip} />
    </View>
  );
}
