import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { textOn } from '@core/colors';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';

// Each is dark enough to pass the contrast rule.
const SWATCHES = [
  '#181818',
  '#0F4C81',
  '#2563EB',
  '#0F766E',
  '#15803D',
  '#A16207',
  '#C2410C',
  '#B91C1C',
  '#BE185D',
  '#6D28D9',
];

export default function ColorSheet({ title, color, onChange, onClose }) {
  const { t } = useTranslation();
  // The picker is moved only by swatches: feeding its own answers back would round its position.
  const [startColor, setStartColor] = useState(color);

  function pickSwatch(swatch) {
    setStartColor(swatch);
    onChange(swatch);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {SWATCHES.map((swatch) => (
          <Pressable
            key={swatch}
            role="radio"
            aria-label={swatch}
            aria-checked={swatch === color}
            onPress={() => pickSwatch(swatch)}
            className="h-12 w-[18%] items-center justify-center rounded-xl active:opacity-70"
            style={{ backgroundColor: swatch }}
          >
            {swatch === color && <Check size={24} color={textOn(swatch)} />}
          </Pressable>
        ))}
      </View>
      {/* On Android, gestures inside a modal need a root of their own. */}
      <GestureHandlerRootView style={{ flexGrow: 0 }}>
        <ColorPicker
          value={startColor}
          onCompleteJS={({ hex }) => onChange(hex.slice(0, 7).toUpperCase())}
          sliderThickness={44}
          thumbSize={36}
          boundedThumb
          style={{ gap: 16 }}
        >
          <Panel1 style={{ height: 160, borderRadius: 12 }} />
          <HueSlider style={{ borderRadius: 22 }} />
        </ColorPicker>
      </GestureHandlerRootView>
    </Sheet>
  );
}
