import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddressField from '@/components/address/AddressField';
import WithJob from '@/components/job-detail/WithJob';
import TripMap from '@/components/map/TripMap';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { editJob } from '@/services/jobs/job-writes';

/** Places the pin by search, which also serves those who cannot tap a map. */
function NearbyAddressSheet({ text, onPick, onClose }) {
  const { t } = useTranslation();
  const [address, setAddress] = useState({ text, lat: null, lng: null });

  function change(place) {
    if (!place?.placeId) return setAddress(place);
    onPick(place);
    return onClose();
  }

  return (
    <Sheet title={t('jobs:pin.search')} onClose={onClose}>
      <AddressField autoFocus label={t('jobs:editor.address')} value={address} onChange={change} />
    </Sheet>
  );
}

function PinEditor({ job, onSaved }) {
  const { t } = useTranslation();
  const [pin, setPin] = useState(job.lat === null ? null : { lat: job.lat, lng: job.lng });
  // An address typed with no signal is usually on the map as it stands.
  const [isSearching, setSearching] = useState(job.lat === null);
  const [isSaving, setSaving] = useState(false);
  const movePin = ({ lat, lng }) => setPin({ lat, lng });

  async function save() {
    setSaving(true);
    if (await editJob(job, { ...pin, approximate: false })) onSaved();
    else setSaving(false);
  }

  return (
    <Screen
      scroll={false}
      title={job.lat === null ? t('trip:pin.open') : t('jobs:pin.move')}
      subtitle={job.addressText}
      actions={
        <IconButton
          icon={Search}
          variant="onDark"
          label={t('jobs:pin.search')}
          onPress={() => setSearching(true)}
        />
      }
      footer={
        <>
          <Text tone="muted" className="text-center">
            {t('jobs:pin.hint')}
          </Text>
          <Button
            size="large"
            label={t('jobs:pin.confirm')}
            disabled={!pin}
            busy={isSaving}
            onPress={save}
          />
        </>
      }
    >
      <TripMap destination={pin} position={null} onPick={movePin} />
      {isSearching && (
        <NearbyAddressSheet
          text={job.addressText}
          onPick={movePin}
          onClose={() => setSearching(false)}
        />
      )}
    </Screen>
  );
}

export default function MovePinScreen({ navigation, route: { params } }) {
  return (
    <WithJob jobId={params.jobId}>
      {(job) => <PinEditor job={job} onSaved={() => navigation.goBack()} />}
    </WithJob>
  );
}
