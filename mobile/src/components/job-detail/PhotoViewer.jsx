import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import JobPhoto from '@/components/job/JobPhoto';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { useIsRightToLeft } from '@/hooks/useIsRightToLeft';
import { colors } from '@/styles/theme';

/** The photos at full size: pinch or double tap to zoom, swipe for the next. */
export default function PhotoViewer({ photos, firstIndex, onClose }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isRightToLeft = useIsRightToLeft();
  const gallery = useRef(null);
  const [index, setIndex] = useState(firstIndex);
  const labelOf = (shown) => t('jobs:detail.photo', { number: shown + 1, total: photos.length });

  return (
    <Modal statusBarTranslucent aria-label={labelOf(index)} onRequestClose={onClose}>
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.black }}>
        <Gallery
          ref={gallery}
          data={photos}
          keyExtractor={(photo) => photo.id}
          initialIndex={firstIndex}
          onIndexChange={setIndex}
          rtl={isRightToLeft}
          renderItem={(photo, shown) => (
            <JobPhoto
              full
              photo={photo}
              label={labelOf(shown)}
              style={fitContainer(photo.width / photo.height, { width, height })}
            />
          )}
        />
        <View
          className="absolute inset-x-0 top-0 flex-row items-center bg-black/70 px-1 pb-2"
          style={{ paddingTop: top + 8 }}
        >
          <IconButton icon={X} variant="onDark" label={t('common:close')} onPress={onClose} />
          <Text aria-live="polite" tone="white" weight="semibold" className="flex-1 px-1">
            {labelOf(index)}
          </Text>
          {photos.length > 1 && (
            <IconButton
              directional
              icon={ChevronRight}
              variant="onDark"
              label={t('jobs:detail.nextPhoto')}
              onPress={() => gallery.current.setIndex((index + 1) % photos.length)}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
