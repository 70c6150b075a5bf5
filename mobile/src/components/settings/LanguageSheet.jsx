import { useTranslation } from 'react-i18next';
import OptionSheet from '@/components/ui/OptionSheet';
import { chooseLanguage } from '@/services/language';
import { LANGUAGE_OPTIONS } from '@/utils/language-options';

export default function LanguageSheet({ onClose }) {
  const { t, i18n } = useTranslation();
  return (
    <OptionSheet
      title={t('settings:language.title')}
      options={LANGUAGE_OPTIONS}
      value={i18n.language}
      onChange={chooseLanguage}
      onClose={onClose}
    />
  );
}
