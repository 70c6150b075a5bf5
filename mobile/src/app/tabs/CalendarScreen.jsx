import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { isDay } from '@core/scheduling';
import DayAgenda from '@/components/calendar/DayAgenda';
import DayPicker from '@/components/calendar/DayPicker';
import SearchButton from '@/components/navigation/SearchButton';
import Screen from '@/components/ui/Screen';
import Segmented from '@/components/ui/Segmented';
import { useDayJobs } from '@/hooks/useJobs';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';

export default function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const day = isDay(route.params?.date) ? route.params.date : today;
  const dayQuery = useDayJobs(day);
  const refresh = usePullToRefresh(dayQuery.refetch);
  const [view, setView] = useState('month');

  return (
    <Screen scroll={false} title={t('common:tabs.calendar')} actions={<SearchButton />}>
      <ScrollView refreshControl={<RefreshControl {...refresh} />}>
        <View className="bg-white px-4 pb-1 pt-3">
          <Segmented
            value={view}
            onChange={setView}
            options={[
              { value: 'month', label: t('jobs:calendar.month') },
              { value: 'day', label: t('jobs:calendar.day') },
            ]}
          />
        </View>
        <DayPicker
          day={day}
          today={today}
          showsMonth={view === 'month'}
          // Left on today, the calendar follows it past midnight.
          onChange={(date) => navigation.setParams({ date: date === today ? undefined : date })}
        />
        <DayAgenda day={day} query={dayQuery} />
      </ScrollView>
    </Screen>
  );
}
