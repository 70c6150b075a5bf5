import Clock from 'lucide-react-native/icons/clock';
import { useFormat } from '@/hooks/useFormat';
import SystemPickerField from './SystemPickerField';

/** `value` is a wall-clock `HH:MM` time, or null. */
export default function TimeField({ value, onChange, ...frame }) {
  const format = useFormat();
  return (
    <SystemPickerField
      {...frame}
      mode="time"
      icon={Clock}
      text={value && format.time(value)}
      date={new Date(`2000-01-01T${value || '09:00'}:00Z`)}
      onPick={(date) => onChange(date.toISOString().slice(11, 16))}
    />
  );
}
