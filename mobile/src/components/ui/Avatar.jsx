import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from './Text';

const initialsOf = (name, language) =>
  (name.match(/[\p{L}\p{N}][^\s]*/gu) ?? [])
    .slice(0, 2)
    .map(([letter]) => letter.toLocaleUpperCase(language))
    .join('');

/** The initials of a name. It is decoration: the name is always written beside it. */
export default function Avatar({ name }) {
  const { language } = useTranslation().i18n;
  return (
    <View
      aria-hidden
      className="h-12 w-12 items-center justify-center rounded-full border border-line bg-soft"
    >
      <Text variant="row" weight="semibold" tone="muted" allowFontScaling={false}>
        {initialsOf(name, language)}
      </Text>
    </View>
  );
}
