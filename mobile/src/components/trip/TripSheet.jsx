import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { call } from '@/services/outreach';
import { shortAddress } from '@/utils/short-address';
import EtaHeadline from './EtaHeadline';
import LinkChip from './LinkChip';
import ResendButtons from './ResendButtons';
import { StandingNotices, TroubleNotices } from './TripNotices';

/** The white panel over the map. `actions` come from `useTripActions`. */
export default function TripSheet({ trip, job, actions, onLayout }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(true);
  return (
    <View
      onLayout={onLayout}
      className="absolute inset-x-0 bottom-0 max-h-[56%] rounded-t-2xl border border-b-0 border-line bg-white"
    >
      <View className="flex-row items-center gap-1 pb-2 pe-1 ps-4 pt-3">
        <EtaHeadline />
        <IconButton
          icon={Phone}
          label={t('common:call')}
          variant="soft"
          onPress={() => call(job.customer.phone)}
        />
        <IconButton
          icon={isOpen ? ChevronDown : ChevronUp}
          label={t('trip:details')}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </View>
      <ScrollView style={!isOpen && { display: 'none' }}>
        <View className="gap-3 px-4 pb-3">
          <TroubleNotices onText={() => actions.sendLink('sms')} onShareHere={actions.shareHere} />
          <View>
            <Text weight="medium">{[job.unit, shortAddress(job)].filter(Boolean).join(', ')}</Text>
            {job.accessNotes ? <Text variant="detail">{job.accessNotes}</Text> : null}
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Button
              size="small"
              variant="outline"
              className="grow"
              label={t('trip:stop')}
              onPress={actions.stopSharing}
            />
            <Button
              size="small"
              variant="danger"
              className="grow"
              label={t('trip:cancel')}
              onPress={actions.cancelTrip}
            />
          </View>
          <LinkChip trip={trip} />
          <ResendButtons url={trip.url} onSend={actions.sendLink} />
          <StandingNotices trip={trip} />
        </View>
      </ScrollView>
    </View>
  );
}
