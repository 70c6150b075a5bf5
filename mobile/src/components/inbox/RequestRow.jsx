import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { dayIn } from '@core/calendar-days';
import Avatar from '@/components/ui/Avatar';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { colors } from '@/styles/theme';
import { shortAddress } from '@/utils/short-address';

function Fact({ icon: Icon, children }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View>
        <Icon size={14} color={colors.muted} />
      </View>
      <Text variant="detail" numberOfLines={1} className="shrink">
        {children}
      </Text>
    </View>
  );
}

export default function RequestRow({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const sentAt = Date.parse(job.createdAt);
  const sentOn = dayIn(sentAt, format.timeZone);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      className="flex-row gap-3 bg-white p-4 active:bg-soft"
    >
      <Avatar name={job.customer.name} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="row" weight="semibold" numberOfLines={1} className="flex-1">
            {job.customer.name}
          </Text>
          <Text variant="detail">
            {sentOn === today ? format.clock(sentAt) : format.day(sentOn, 'dayAndMonth')}
          </Text>
        </View>
        {job.request ? <Text numberOfLines={2}>{job.request}</Text> : null}
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Fact icon={MapPin}>{shortAddress(job)}</Fact>
          {job.photos.length > 0 && (
            <Fact icon={Camera}>{t('jobs:inbox.photos', { number: job.photos.length })}</Fact>
          )}
        </View>
        {job.preferredDays.length > 0 && (
          <Fact icon={CalendarDays}>
            {job.preferredDays.map((day) => format.day(day)).join(' · ')}
          </Fact>
        )}
      </View>
    </Pressable>
  );
}
