import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UndoBar from '@/components/job/UndoBar';
import Day from '@/components/today/Day';
import ErrorState from '@/components/ui/ErrorState';
import IconButton from '@/components/ui/IconButton';
import LoadingState from '@/components/ui/LoadingState';
import Screen from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useTodayJobs } from '@/hooks/useJobs';
import { useToday } from '@/hooks/useToday';

export default function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const date = useToday();
  const { data: day, error, isPending, refetch } = useTodayJobs();
  const addJob = () => navigation.navigate('JobEditor', { date });

  const actions = (
    <>
      <IconButton
        icon={Search}
        label={t('common:search')}
        variant="onDark"
        onPress={() => navigation.navigate('Search')}
      />
      {day?.jobs.length !== 0 && (
        <IconButton
          icon={Plus}
          label={t('today:addJob')}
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
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {day && <Day day={day} onAdd={addJob} onRefresh={refetch} />}
      <View className="absolute inset-x-3 bottom-3">
        <UndoBar />
      </View>
    </Screen>
  );
}
