import { useTranslation } from 'react-i18next';
import Loaded from '@/components/ui/Loaded';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { useRegion } from '@/hooks/useRegion';
import CopyableText from './CopyableText';

const LOAD_COMMAND = 'node server/cli.js region your-area.osm.pbf';

export default function RegionSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings:map.title')} onClose={onClose}>
      <Loaded query={useRegion()}>
        {({ name, isDemo }) => (
          <>
            <Text variant="row">{name}</Text>
            <Text tone="muted">
              {isDemo ? t('common:address.demo') : t('common:address.credit')}
            </Text>
            <Text tone="muted">{t('settings:map.howToLoad')}</Text>
            <CopyableText text={LOAD_COMMAND} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
