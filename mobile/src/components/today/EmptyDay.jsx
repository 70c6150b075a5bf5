import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useBusiness } from '@/hooks/useBusiness';
import { shareFormLink } from '@/services/outreach';

export default function EmptyDay({ onAdd }) {
  const { t } = useTranslation();
  const business = useBusiness();
  return (
    <EmptyState icon={CalendarCheck} title={t('today:empty.title')} body={t('today:empty.body')}>
      <Button label={t('common:shareForm')} icon={Share2} onPress={() => shareFormLink(business)} />
      <Button label={t('jobs:add')} icon={Plus} variant="outline" onPress={onAdd} />
    </EmptyState>
  );
}
