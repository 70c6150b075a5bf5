import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import FormField from '@/components/ui/FormField';
import ColorField from './ColorField';
import LogoField from './LogoField';
import PlaceFields from './PlaceFields';
import TrackingPreview from './TrackingPreview';

export default function BusinessFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('business:name')}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <FormField
          control={control}
          name="trade"
          label={t('business:trade')}
          placeholder={t('business:tradeExample')}
        />
      </Card>
      <Card title={t('business:branding')}>
        <TrackingPreview control={control} />
        <LogoField control={control} />
        <ColorField control={control} name="primaryColor" label={t('business:primaryColor')} />
        <ColorField control={control} name="accentColor" label={t('business:accentColor')} />
      </Card>
      <Card title={t('business:where')}>
        <PlaceFields control={control} />
      </Card>
    </>
  );
}
