import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { useConnection } from '@/stores/connection';
import { colors } from '@/styles/theme';

const SHORTCUTS = {
  call: { key: 'common:call', icon: Phone },
  late: { key: 'today:late.action', icon: AlarmClock },
  arriveWithoutTrip: { key: 'today:here.action', icon: MapPinCheck },
  cancelTrip: { key: 'trip:cancel', icon: CircleX },
};

const BY_STATUS = {
  scheduled: ['call', 'late'],
  en_route: ['call', 'cancelTrip'],
  arrived: ['call'],
};

// Start needs the server, so without it the way on is to arrive with no trip.
const BY_STATUS_OFFLINE = { ...BY_STATUS, scheduled: ['call', 'arriveWithoutTrip'] };

/** The lesser actions along the foot of the next job's card. */
export default function Shortcuts({ job, run }) {
  const { t } = useTranslation();
  const offline = useConnection((connection) => connection.offline);
  return (
    <View className="flex-row items-center border-t border-line px-1">
      <View className="flex-1 flex-row flex-wrap">
        {(offline ? BY_STATUS_OFFLINE : BY_STATUS)[job.status].map((command) => {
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
      <IconButton icon={Ellipsis} label={t('today:more')} onPress={() => run('menu', job)} />
    </View>
  );
}
