import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import FileDown from 'lucide-react-native/icons/file-down';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { useRegion } from '@/hooks/useRegion';
import { exportTable } from '@/services/export';
import CalendarFeedSheet from './CalendarFeedSheet';
import RegionSheet from './RegionSheet';

function ExportRow({ table, label }) {
  const { mutate, isPending } = useAction(exportTable);
  return <Row icon={FileDown} label={label} busy={isPending} onPress={() => mutate(table)} />;
}

export default function DataGroup() {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const region = useRegion().data;
  const close = () => setSheet(null);

  return (
    <>
      <Group title={t('settings:data.title')}>
        <Row
          icon={CalendarSync}
          label={t('settings:feed.title')}
          onPress={() => setSheet('feed')}
        />
        <ExportRow table="customers" label={t('settings:data.customers')} />
        <ExportRow table="jobs" label={t('settings:data.jobs')} />
        <Row
          icon={MapIcon}
          label={t('settings:map.title')}
          detail={region?.isDemo ? t('common:address.demo') : region?.name}
          onPress={() => setSheet('region')}
        />
      </Group>
      {sheet === 'feed' && <CalendarFeedSheet onClose={close} />}
      {sheet === 'region' && <RegionSheet onClose={close} />}
    </>
  );
}
