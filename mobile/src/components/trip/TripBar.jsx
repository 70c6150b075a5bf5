import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isolate } from '@core/format';
import DirectionalIcon from '@/components/ui/DirectionalIcon';
import Text from '@/components/ui/Text';
import { useActiveTrip } from '@/hooks/useActiveTrip';
import { useJob } from '@/hooks/useJobs';
import { useTripProgress } from '@/hooks/useTripProgress';
import { useTripTrouble } from '@/hooks/useTripTrouble';
import { useTrip } from '@/stores/trip';
import { colors } from '@/styles/theme';
import { etaText } from './eta-text';

function useWarning() {
  const { t } = useTranslation();
  const { sharing, isUndelivered } = useTripTrouble();
  if (sharing === 'failed') return t('trip:sharing.failed');
  if (sharing === 'paused') return t('trip:sharing.paused');
  return isUndelivered ? t('trip:link.undelivered') : null;
}

function ActiveBar({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useJob(trip.jobId).data?.customer.name;
  const progress = useTripProgress();
  const warning = useWarning();
  const needsPageOpen = useTrip(({ isSharing, limits }) => isSharing && limits.includes('browser'));
  if (!progress) return null;

  const title = name ? t('trip:bar', { name: isolate(name) }) : t('trip:title');
  const status = [etaText(progress, t), needsPageOpen && t('trip:limit.browser')];
  const detail = warning ?? status.filter(Boolean).join(' · ');
  const Icon = warning ? TriangleAlert : Navigation;
  return (
    <Pressable
      role="button"
      aria-label={[t('trip:title'), name, detail].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('LiveTrip')}
      className="active:opacity-80"
      style={{ backgroundColor: warning ? colors.warning : colors.success }}
    >
      <View className="min-h-[56px] w-full max-w-2xl flex-row items-center gap-3 self-center px-4 py-2">
        <Icon size={22} color={colors.white} />
        <View className="flex-1">
          <Text tone="white" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="detail" tone="white" numberOfLines={2}>
            {detail}
          </Text>
        </View>
        <DirectionalIcon icon={ChevronRight} size={22} color={colors.white} />
      </View>
    </Pressable>
  );
}

/** Sits above the tabs during a trip, and leads back to Live Trip. */
export default function TripBar() {
  const trip = useActiveTrip();
  return trip && <ActiveBar trip={trip} />;
}
