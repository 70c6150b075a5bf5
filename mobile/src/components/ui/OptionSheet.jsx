import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { colors } from '@/styles/theme';
import Field from './Field';
import RowLabel from './RowLabel';
import Sheet from './Sheet';
import Text from './Text';

const SEARCH_FROM = 20;

const plain = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();

function Option({ option, selected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:bg-soft"
    >
      <RowLabel label={option.label} detail={option.detail} />
      {selected && <Check size={22} color={colors.ink} />}
    </Pressable>
  );
}

function SearchableOptions({ options, renderOption }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = plain(search);
  const matches = options.filter(({ label, detail = '' }) =>
    plain(`${label} ${detail}`).includes(wanted),
  );
  return (
    <>
      <Field
        aria-label={t('common:search')}
        placeholder={t('common:search')}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        className="px-4 py-2"
      />
      <FlashList
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text tone="muted" className="p-4">
            {t('common:noMatches')}
          </Text>
        }
      />
    </>
  );
}

/** Picks one of `options`, which are `{value, label, detail}`. A long list can be searched. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  const isLong = options.length >= SEARCH_FROM;
  const renderOption = (option) => (
    <Option
      key={isLong ? undefined : option.value}
      option={option}
      selected={option.value === value}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} scroll={!isLong}>
      {isLong ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View className="-mx-4">{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}
