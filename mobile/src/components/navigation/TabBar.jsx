import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import TripBar from '@/components/trip/TripBar';
import Text from '@/components/ui/Text';
import { useErasureRequests } from '@/hooks/useErasure';
import { useInbox } from '@/hooks/useJobs';
import { colors } from '@/styles/theme';

const ICONS = { Today: Truck, Inbox, Calendar: CalendarDays, Settings };

function Tab({ icon: Icon, label, badge, selected, onPress }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={badge ? t('common:tabs.inboxWaiting', { number: badge }) : label}
      onPress={onPress}
      className="min-h-[60px] flex-1 items-center justify-center gap-0.5 px-1 py-1.5 active:opacity-60"
    >
      <View>
        <Icon size={26} color={selected ? colors.white : colors.dim} />
        {badge > 0 && (
          <View className="absolute -top-1 start-4 min-w-[20px] rounded-full bg-danger px-1.5 py-0.5">
            <Text
              variant="caption"
              tone="white"
              weight="bold"
              allowFontScaling={false}
              className="text-center"
            >
              {badge > 99 ? '99+' : badge}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        tone={selected ? 'white' : 'dim'}
        weight={selected ? 'semibold' : 'normal'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** The dark tabs, with the trip under way above them. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const requestCount = (useInbox().data?.length ?? 0) + useErasureRequests().length;

  function open({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View>
      <TripBar />
      <View className="bg-night" style={{ paddingBottom: insets.bottom }}>
        <View role="tablist" className="w-full max-w-2xl flex-row self-center">
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              icon={ICONS[route.name]}
              label={descriptors[route.key].options.title}
              badge={route.name === 'Inbox' ? requestCount : 0}
              selected={index === state.index}
              onPress={() => open(route)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
