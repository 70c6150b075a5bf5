import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Field from '@/components/ui/Field';
import { ScrollToTop } from '@/components/ui/ScrollingContent';
import AddressSuggestions from './AddressSuggestions';

const SEARCH_FROM_LENGTH = 2;

const typedAddress = (text) => ({ text, placeId: null, lat: null, lng: null, approximate: false });

/**
 * An address with suggestions. `value` is `{text, placeId, lat, lng, approximate}` or null; text
 * that is only typed has no coordinates. `allowTyped` offers to keep it that way.
 */
export default function AddressField({ value, onChange, hint, allowTyped = false, ...field }) {
  const { t } = useTranslation();
  // The suggestions would otherwise open behind the keyboard.
  const scrollToTop = useContext(ScrollToTop);
  const box = useRef(null);
  const [isSearching, setSearching] = useState(false);
  const text = value?.text ?? '';
  const isTyped = text !== '' && typeof value.lat !== 'number';

  function type(newText) {
    setSearching(true);
    onChange(newText ? typedAddress(newText) : null);
  }

  function pick(place) {
    setSearching(false);
    onChange(place);
  }

  function currentHint() {
    if (value?.approximate) return t('common:address.approximate');
    return isTyped && allowTyped && !isSearching ? t('common:address.typed') : hint;
  }

  return (
    <View ref={box} collapsable={false} className="gap-2">
      <Field
        {...field}
        hint={currentHint()}
        value={text}
        onChangeText={type}
        onFocus={() => setSearching(true)}
        maxLength={200}
        autoComplete="off"
        autoCorrect={false}
      />
      {isSearching && isTyped && text.trim().length >= SEARCH_FROM_LENGTH && (
        <View onLayout={() => scrollToTop(box.current)}>
          <AddressSuggestions
            text={text.trim()}
            onPick={pick}
            onKeepTyped={allowTyped ? () => setSearching(false) : undefined}
          />
        </View>
      )}
    </View>
  );
}
