import MapPin from 'lucide-react-native/icons/map-pin';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Text from '@/components/ui/Text';
import { useAddressSuggestions } from '@/hooks/useAddressSuggestions';
import { useRegion } from '@/hooks/useRegion';
import { colors } from '@/styles/theme';

const SHOWN = 5;

function Choice({ icon: Icon, label, detail, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 border-b border-line px-4 py-2 active:bg-soft"
    >
      <Icon size={20} color={colors.muted} />
      <View className="flex-1">
        <Text>{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
    </Pressable>
  );
}

export default function AddressSuggestions({ text, onPick, onKeepTyped }) {
  const { t } = useTranslation();
  const { data: places, isError, isPending, refetch } = useAddressSuggestions(text);
  const region = useRegion().data;

  return (
    <View className="overflow-hidden rounded-2xl border border-line bg-white">
      {(isPending || places?.length === 0) && (
        <Text variant="detail" aria-live="polite" className="p-4">
          {isPending ? t('common:loading') : t('common:address.none')}
        </Text>
      )}
      {isError && (
        <Choice
          icon={RotateCw}
          label={t('common:retry')}
          detail={t('common:address.failed')}
          onPress={() => refetch()}
        />
      )}
      {places?.slice(0, SHOWN).map((place) => (
        <Choice
          key={place.placeId}
          icon={MapPin}
          label={place.text}
          detail={place.approximate && t('common:address.approximate')}
          onPress={() => onPick({ approximate: false, ...place })}
        />
      ))}
      {onKeepTyped && (
        <Choice icon={PencilLine} label={t('common:address.useTyped')} onPress={onKeepTyped} />
      )}
      {region && (
        <Text variant="caption" className="bg-page px-4 py-2">
          {region.isDemo ? t('common:address.demo') : t('common:address.credit')}
        </Text>
      )}
    </View>
  );
}
