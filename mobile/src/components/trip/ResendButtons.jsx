import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Text from '@/components/ui/Text';
import { copyLink } from '@/services/outreach';
import { colors } from '@/styles/theme';

function Tile({ icon: Icon, label, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[60px] min-w-[60px] grow basis-0 items-center justify-center gap-1 rounded-2xl border border-line bg-soft py-2 active:opacity-60"
    >
      <Icon size={22} color={colors.ink} />
      <Text variant="caption" tone="ink" weight="medium" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** `onSend` takes a channel of the business's `linkChannel` setting. */
export default function ResendButtons({ url, onSend }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('trip:link.resend')} className="flex-row flex-wrap gap-2">
      <Tile icon={MessageSquare} label={t('trip:link.text')} onPress={() => onSend('sms')} />
      <Tile
        icon={MessageCircle}
        label={t('trip:link.whatsapp')}
        onPress={() => onSend('whatsapp')}
      />
      <Tile icon={Share} label={t('common:share')} onPress={() => onSend('share')} />
      <Tile icon={Copy} label={t('common:copy')} onPress={() => copyLink(url)} />
    </View>
  );
}
