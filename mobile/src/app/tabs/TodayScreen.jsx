import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UndoBar from '@/components/job/UndoBar';
import SearchButton from '@/components/navigation/SearchButton';
import Day from '@/components/today/Day';
import IconButton from '@/components/ui/IconButton';
import Loaded from '@/components/ui/Loaded';
import Screen from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useIsDayEmpty, useTodayJobs } from '@/hooks/useJobs';
import { useToday } from '@/hooks/useToday';

// Apart from the screen, so that a change to a job does not render the header again.
function Content({ onAdd }) {
  const query = useTodayJobs();
  return (
    <Loaded query={query}>
      {(day) => <Day day={day} onAdd={onAdd} onRefresh={query.refetch} />}
    </Loaded>
  );
}

export default function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const date = useToday();
  // An empty day has its own, larger Add job.
  const isEmpty = useIsDayEmpty(date);
  const addJob = () => navigation.navigate('JobEditor', { date });

  const actions = (
    <>
      <SearchButton />
      {!isEmpty && (
        <IconButton
          icon={Plus}
          label={t('jobs:add')}
          variant="soft"
          className="me-3 ms-1"
          onPress={addJob}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('common:tabs.today')}
      subtitle={format.day(date, 'long')}
      actions={actions}
      scroll={false}
    >
      <Content onAdd={addJob} />
      <View className="absolute inset-x-3 bottom-3">
        <UndoBar />
      </View>
    </Screen>
  );
}
