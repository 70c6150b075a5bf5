import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Text from '@/components/ui/Text';
import Fact from './Fact';

export default function LateWarning({ minutes, onPress }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[44px] flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-xl bg-dangerSoft px-3 py-2 active:opacity-70"
    >
      <Fact icon={AlarmClock} tone="danger" weight="semibold" className="max-w-full">
        {minutes === Infinity ? t('today:late.overAnHour') : t('today:late.forecast', { minutes })}
      </Fact>
      <Text variant="detail" tone="danger" className="max-w-full underline">
        {t('today:late.action')}
      </Text>
    </Pressable>
  );
}
