import { Pressable } from 'react-native';
import RowLabel from './RowLabel';
import Toggle from './Toggle';

/** The whole row is the switch. `bare` drops the side padding, for use among fields. */
export default function SwitchRow({ value, onChange, disabled = false, bare = false, ...label }) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-[56px] flex-row items-center gap-3 active:opacity-70 ${bare ? '' : 'px-4 py-3'} ${disabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <RowLabel {...label} />
      <Toggle value={value} />
    </Pressable>
  );
}
