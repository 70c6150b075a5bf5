import { useTranslation } from 'react-i18next';
import Chip from '@/components/ui/Chip';

const LOOKS = {
  new: { key: 'status:new', tone: 'warning' },
  scheduled: { key: 'status:scheduled', tone: 'neutral' },
  en_route: { key: 'status:en_route', tone: 'info' },
  arrived: { key: 'status:arrived', tone: 'warning' },
  completed: { key: 'status:completed', tone: 'success' },
  cancelled: { key: 'status:cancelled', tone: 'danger' },
  declined: { key: 'status:declined', tone: 'danger' },
};

export default function StatusChip({ status }) {
  const { t } = useTranslation();
  const { key, tone } = LOOKS[status];
  return <Chip label={t(key)} tone={tone} />;
}
