import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import JobPhoto from '@/components/job/JobPhoto';
import Text from '@/components/ui/Text';
import Fact from './Fact';

const PHOTO = { width: 72, height: 72, borderRadius: 12 };

/** What the owner needs at the door: the request, the way in and the first photo. */
export default function JobBrief({ job: { request, unit, accessNotes, photos }, onPress }) {
  const { t } = useTranslation();
  if (!request && !unit && !accessNotes && photos.length === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row gap-3 rounded-xl bg-soft p-3 active:opacity-60"
    >
      <View className="flex-1 gap-1.5">
        {request ? <Text numberOfLines={3}>{request}</Text> : null}
        {unit ? (
          <Fact icon={DoorOpen} tone="ink" weight="semibold">
            {unit}
          </Fact>
        ) : null}
        {accessNotes ? (
          <Fact icon={KeyRound} tone="ink" numberOfLines={3}>
            {accessNotes}
          </Fact>
        ) : null}
      </View>
      {photos[0] && <JobPhoto photo={photos[0]} label={t('today:photo')} style={PHOTO} />}
    </Pressable>
  );
}
