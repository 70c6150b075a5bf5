import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { toast } from '@/services/toast';
import BestOrderSheet from './BestOrderSheet';

export default function BestOrder({ date, findBestOrder }) {
  const { t } = useTranslation();
  const [proposal, setProposal] = useState(null);

  function propose() {
    const found = findBestOrder();
    if (found) setProposal(found);
    else toast.success(t('today:bestOrder.already'));
  }

  return (
    <>
      <Button
        label={t('today:bestOrder.title')}
        icon={Waypoints}
        variant="ghost"
        size="small"
        className="-me-4 ms-auto max-w-full"
        onPress={propose}
      />
      {proposal && (
        <BestOrderSheet date={date} proposal={proposal} onClose={() => setProposal(null)} />
      )}
    </>
  );
}
