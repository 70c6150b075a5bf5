import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LiveMap from '@/components/trip/LiveMap';
import NoTrip from '@/components/trip/NoTrip';
import TripSheet from '@/components/trip/TripSheet';
import Button from '@/components/ui/Button';
import ErrorState from '@/components/ui/ErrorState';
import LoadingState from '@/components/ui/LoadingState';
import Screen from '@/components/ui/Screen';
import { useActiveTrip } from '@/hooks/useActiveTrip';
import { useJob } from '@/hooks/useJobs';
import { useTripActions } from '@/hooks/useTripActions';
import { openRoute } from '@/services/trip/route';
import { useTripActivity } from '@/stores/trip';

function TripUnderWay({ trip, job }) {
  const { t } = useTranslation();
  const actions = useTripActions(trip, job);
  const [sheetHeight, setSheetHeight] = useState(0);

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        size="large"
        variant="secondary"
        icon={Navigation}
        label={t('status:action.route')}
        onPress={() => openRoute(job)}
      />
      <Button
        size="large"
        className="grow"
        icon={MapPinCheck}
        label={t('status:action.arrive')}
        onPress={actions.arrive}
      />
    </View>
  );
  return (
    <Screen title={t('trip:title')} subtitle={job.customer.name} scroll={false} footer={footer}>
      <LiveMap job={job} bottomInset={sheetHeight} />
      <TripSheet
        trip={trip}
        job={job}
        actions={actions}
        onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
      />
    </Screen>
  );
}

export default function LiveTripScreen() {
  const { t } = useTranslation();
  const trip = useActiveTrip();
  const isCatchingUp = useTripActivity((state) => state.isCatchingUp);
  const { data: job, error, refetch } = useJob(trip?.jobId);

  if (trip && job) return <TripUnderWay trip={trip} job={job} />;

  let content = <NoTrip />;
  if (error) content = <ErrorState error={error} onRetry={refetch} />;
  else if (trip || isCatchingUp) content = <LoadingState />;
  return <Screen title={t('trip:title')}>{content}</Screen>;
}
