import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import Text from './Text';

const initialsOf = (name, language) =>
  (name.match(/[\p{L}\p{N}][^\s]*/gu) ?? [])
    .slice(0, 2)
    .map(([letter]) => letter.toLocaleUpperCase(language))
    .join('');

/** A logo, or the initials of the name. It is decoration: the name is always written beside it. */
export default function Avatar({ name = '', uri, size = 48 }) {
  const { language } = useTranslation().i18n;
  const box = { width: size, height: size };
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden border border-line ${uri ? 'rounded-xl bg-white' : 'rounded-full bg-soft'}`}
      style={box}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={box} />
      ) : (
        <Text
          weight="semibold"
          tone="muted"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initialsOf(name, language)}
        </Text>
      )}
    </View>
  );
}
