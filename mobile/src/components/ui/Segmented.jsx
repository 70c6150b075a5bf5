import { Pressable, View } from 'react-native';
import Text from './Text';

export default function Segmented({ options, value, onChange }) {
  return (
    <View role="radiogroup" className="flex-row rounded-full border border-line bg-white p-0.5">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-[44px] flex-1 justify-center rounded-full px-3 active:opacity-70 ${selected ? 'bg-black' : 'bg-white'}`}
          >
            <Text weight="medium" tone={selected ? 'white' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
