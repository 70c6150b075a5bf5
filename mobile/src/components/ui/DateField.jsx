import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import SystemPickerField from './SystemPickerField';

/** `value` is a plain `YYYY-MM-DD` date, or null. */
export default function DateField({ value, onChange, ...frame }) {
  const format = useFormat();
  const today = useToday();
  return (
    <SystemPickerField
      {...frame}
      mode="date"
      icon={CalendarDays}
      text={value && format.day(value)}
      date={new Date(`${value || today}T12:00:00Z`)}
      onPick={(date) => onChange(date.toISOString().slice(0, 10))}
    />
  );
}
