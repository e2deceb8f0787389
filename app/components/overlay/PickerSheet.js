import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { SPACE } from '../../theme/tokens.js';
import { ChoiceRow } from '../Choices.js';
import { IconTile } from '../Icon.js';
import { Input } from '../Input.js';
import { Divider, YStack } from '../Stacks.js';
import { Text } from '../Text.js';
import { BottomSheet } from './BottomSheet.js';

const SEARCH_MIN_OPTION_COUNT = 9;

/** Ignores case, width and Latin diacritics, so that "viet" finds "Việt Nam". */
function toSearchKey(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase()
    .replaceAll('đ', 'd');
}

function SearchableList({ options, renderOption }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchKey = toSearchKey(query);
  const matchingOptions = options.filter(({ label, japaneseName, searchText }) =>
    toSearchKey([label, japaneseName, searchText].join()).includes(searchKey),
  );

  return (
    <>
      <YStack paddingHorizontal="$lg" paddingVertical="$xs">
        <Input
          icon="search"
          aria-label={t('search')}
          placeholder={t('search')}
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
      </YStack>
      {/* FlashList 2.0 throws when a row's layout event arrives after a search has removed that row. */}
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={OptionSeparator}
        ListEmptyComponent={
          <YStack alignItems="center" gap="$md" paddingVertical="$xxl">
            <IconTile icon="search" tone="neutral" size={56} />
            <Text variant="secondary" textAlign="center">
              {t('noSearchResults')}
            </Text>
          </YStack>
        }
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACE.lg }}
      />
    </>
  );
}

function OptionSeparator() {
  return <Divider />;
}

/**
 * A sheet of options, with a search box when there are many. A single choice closes it.
 *
 * @param {Omit<Parameters<typeof BottomSheet>[0], 'children'> & { options: import('../Choices.js').ChoiceOption[],
 *   selectedValues?: string[], isMultiple?: boolean, onSelect: (value: string) => void }} props
 * @returns {import('react').ReactNode}
 */
export function PickerSheet({ options, selectedValues = [], isMultiple = false, onSelect, ...sheetProps }) {
  const isSearchable = options.length >= SEARCH_MIN_OPTION_COUNT;

  function selectOption(value) {
    if (!isMultiple) {
      sheetProps.onClose();
    }
    onSelect(value);
  }

  const renderOption = ({ value, label, japaneseName, hint, language }, key) => (
    <ChoiceRow
      key={key}
      role={isMultiple ? 'checkbox' : 'radio'}
      label={label}
      japaneseName={japaneseName}
      hint={hint}
      language={language}
      isSelected={selectedValues.includes(value)}
      onPress={() => selectOption(value)}
    />
  );

  return (
    <BottomSheet isScrollable={!isSearchable} {...sheetProps}>
      {isSearchable ? (
        <SearchableList options={options} renderOption={renderOption} />
      ) : (
        <YStack>{options.map((option) => renderOption(option, option.value))}</YStack>
      )}
    </BottomSheet>
  );
}
