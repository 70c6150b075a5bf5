import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Text from '@/components/ui/Text';
import { colors } from '@/styles/theme';

const SHORTCUTS = {
  call: { key: 'common:call', icon: Phone },
  late: { key: 'today:late.action', icon: AlarmClock },
  cancelTrip: { key: 'today:cancelTrip.action', icon: CircleX },
  menu: { key: 'today:more', icon: Ellipsis },
};

const BY_STATUS = {
  scheduled: ['call', 'late', 'menu'],
  en_route: ['call', 'cancelTrip', 'menu'],
  arrived: ['call', 'menu'],
};

/** The lesser actions along the foot of the next job's card. */
export default function Shortcuts({ job, run }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap border-t border-line px-1">
      {BY_STATUS[job.status].map((command) => {
        const { key, icon: Icon } = SHORTCUTS[command];
        return (
          <Pressable
            key={command}
            role="button"
            onPress={() => run(command, job)}
            className="min-h-[52px] max-w-full grow flex-row items-center justify-center gap-1.5 px-1.5 active:opacity-50"
          >
            <Icon size={18} color={colors.ink} />
            <Text variant="detail" tone="ink" weight="semibold" className="shrink">
              {t(key)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
