import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FieldFrame from '@/components/ui/FieldFrame';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { copy } from '@/services/outreach';
import { toast } from '@/services/toast';

/** A link, key or command, with a button that copies it. */
export default function CopyableText({ label, text }) {
  const { t } = useTranslation();

  async function copyText() {
    if (await copy(text)) toast.success(t('common:copied'));
    else toast.error(t('common:failed'));
  }

  return (
    <FieldFrame label={label}>
      <View className="flex-row items-center rounded-2xl bg-soft py-1 pe-1 ps-4">
        <Text selectable variant="detail" tone="ink" dir="ltr" className="flex-1 py-2">
          {text}
        </Text>
        <IconButton
          icon={Copy}
          label={label ? `${t('common:copy')}: ${label}` : t('common:copy')}
          onPress={copyText}
        />
      </View>
    </FieldFrame>
  );
}
