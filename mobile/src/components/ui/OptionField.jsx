import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import OptionSheet from './OptionSheet';
import PickerButton from './PickerButton';

export default function OptionField({ options, value, onChange, ...frame }) {
  const [isOpen, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <PickerButton {...frame} text={text} icon={ChevronDown} onPress={() => setOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={frame.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
