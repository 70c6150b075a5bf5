import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTripProgress } from '@/hooks/useTripProgress';
import { etaText } from './eta-text';

export default function EtaHeadline() {
  const { t } = useTranslation();
  const format = useFormat();
  const progress = useTripProgress();
  if (!progress) return null;
  const isCounting = progress.phase === 'counting';
  return (
    <View className="min-h-[60px] flex-1 justify-center">
      <Text
        role="heading"
        variant={isCounting ? 'display' : 'section'}
        weight="bold"
        tone={progress.phase === 'stale' ? 'warning' : 'ink'}
      >
        {etaText(progress, t)}
      </Text>
      {isCounting && (
        <Text variant="detail">
          {t('trip:eta.arrival', { time: format.clock(progress.arrivesAt) })}
        </Text>
      )}
    </View>
  );
}
