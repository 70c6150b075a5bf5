import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { addDays, daysFrom } from '@core/calendar-days';
import { addMonths, monthStart, weekOf } from '@core/calendar-grid';
import { loadOn } from '@core/scheduling';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useCalendarDays } from '@/hooks/useJobs';
import { firstWeekday } from '@/utils/first-weekday';
import DayCell from './DayCell';

const GRID_THEME = { weekVerticalMargin: 0 };
const GRID_STYLE = { paddingLeft: 0, paddingRight: 0 };

// The library's own header and days read the phone's zone and speak English.
const NoHeader = () => null;
const GridDay = ({ date, marking, onPress }) => (
  <DayCell day={date.dateString} {...marking} onPress={() => onPress(date)} />
);

/** The month around `day`, or only its week, with each day's load. */
export default function DayPicker({ day, today, showsMonth, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const firstDay = firstWeekday();
  const month = monthStart(day);
  const week = weekOf(day, firstDay);
  // A week at either end reaches six days into the next month.
  const from = addDays(month, -6);
  const to = addDays(month, 36);
  const { data: loads } = useCalendarDays(from, to);

  const marksOf = (shown) => ({
    load: loads && loadOn(loads, shown),
    isSelected: shown === day,
    isToday: shown === today,
    isPast: shown < today,
  });

  function step(count) {
    if (!showsMonth) return onChange(addDays(day, 7 * count));
    const first = addMonths(month, count);
    return onChange(first === monthStart(today) ? today : first);
  }

  return (
    <View className="border-b border-line bg-white px-1 pb-2">
      <View className="flex-row items-center ps-3">
        <Text role="heading" aria-live="polite" variant="section" className="flex-1">
          {format.day(month, 'month')}
        </Text>
        {day !== today && (
          <Button
            size="small"
            variant="ghost"
            className="!px-2"
            label={t('common:tabs.today')}
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          directional
          icon={ChevronLeft}
          label={t('jobs:calendar.previous')}
          onPress={() => step(-1)}
        />
        <IconButton
          directional
          icon={ChevronRight}
          label={t('jobs:calendar.next')}
          onPress={() => step(1)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {week.map((shown) => (
          <View key={shown} className="flex-1 items-center">
            <Text variant="caption" weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {format.day(shown, 'weekday')}
            </Text>
          </View>
        ))}
      </View>
      {showsMonth ? (
        <Calendar
          key={month}
          current={month}
          firstDay={firstDay}
          hideExtraDays
          disableMonthChange
          customHeader={NoHeader}
          dayComponent={GridDay}
          markedDates={Object.fromEntries(daysFrom(month, 31).map((each) => [each, marksOf(each)]))}
          onDayPress={({ dateString }) => onChange(dateString)}
          theme={GRID_THEME}
          style={GRID_STYLE}
        />
      ) : (
        <View className="flex-row">
          {week.map((shown) => (
            <View key={shown} className="flex-1">
              <DayCell day={shown} {...marksOf(shown)} onPress={() => onChange(shown)} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
