import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import Text from '@/components/ui/Text';

const HEIGHT = 44;
const WIDEST = 140;

/** The logo as the customer's pages draw it: as wide as it needs, or else the name's first letter. */
export default function PreviewLogo({ name, uri, palette }) {
  const [ratio, setRatio] = useState(1);
  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setRatio(width / height),
      () => setRatio(1),
    );
  }, [uri]);

  const box = {
    height: HEIGHT,
    width: uri ? Math.min(HEIGHT * Math.max(ratio, 1), WIDEST) : HEIGHT,
  };
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-xl border border-line bg-white"
      style={box}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={box} />
      ) : (
        <Text variant="title" allowFontScaling={false} style={{ color: palette.primaryInk }}>
          {[...name][0].toUpperCase()}
        </Text>
      )}
    </View>
  );
}
