import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import IconButton from '@/components/ui/IconButton';

/** For a tab's header. */
export default function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      variant="onDark"
      label={t('common:search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
