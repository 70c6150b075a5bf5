import { useTranslation } from 'react-i18next';
import Text from './Text';

/** A caption in capitals. A phone's own text transform would give Turkish the wrong I. */
export default function Overline({ children, ...props }) {
  const { language } = useTranslation().i18n;
  return (
    <Text variant="caption" weight="semibold" {...props}>
      {children.toLocaleUpperCase(language)}
    </Text>
  );
}
