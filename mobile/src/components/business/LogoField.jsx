import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import FieldFrame from '@/components/ui/FieldFrame';
import IconButton from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { pickLogo } from '@/services/logo';

/** The logo itself shows in the preview above. */
export default function LogoField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'logo' });
  const pick = useAction(pickLogo, {
    onSuccess: (uri) => uri && field.onChange(uri),
    onError: undefined,
  });

  return (
    <FieldFrame error={pick.isError ? t('business:logoUnreadable') : fieldState.error?.message}>
      <View className="flex-row items-center gap-2">
        <Button
          variant="outline"
          icon={ImagePlus}
          label={field.value ? t('business:changeLogo') : t('business:addLogo')}
          className="flex-1"
          onPress={() => pick.mutate()}
        />
        {field.value ? (
          <IconButton
            icon={X}
            variant="soft"
            label={t('business:removeLogo')}
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}
