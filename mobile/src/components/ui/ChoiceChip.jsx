import { Pressable } from 'react-native';
import Text from './Text';

export default function ChoiceChip({ label, detail, selected = false, className = '', ...props }) {
  const box = selected ? 'border-black bg-black' : 'border-outline bg-white';
  const shape = detail ? 'rounded-2xl' : 'rounded-full';
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      className={`min-h-[44px] items-center justify-center border px-4 py-2 active:opacity-70 ${box} ${shape} ${className}`}
      {...props}
    >
      <Text weight="medium" tone={selected ? 'white' : 'ink'} className="text-center">
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" tone={selected ? 'white' : 'muted'} className="text-center">
          {detail}
        </Text>
      ) : null}
    </Pressable>
  );
}
