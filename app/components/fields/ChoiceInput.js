import { capitalizeText } from '@sorotta/domain/text/capitalizeText.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { Button } from '../Button.js';
import { ChoiceRow, SegmentedChoice, SelectButton } from '../Choices.js';
import { PickerSheet } from '../overlay/PickerSheet.js';
import { YStack } from '../Stacks.js';

const MAX_INLINE_OPTION_COUNT = 5;
// About as many Latin characters as fit across a small phone in one row of segments.
const SEGMENT_ROW_CHARACTER_COUNT = 33;

/** A combining mark has no width, and a CJK character is as wide as two Latin ones. */
function estimateCharacterWidth(text) {
  return text.replace(/\p{Mn}/gu, '').replace(/[\u3000-\u9fff]/g, '00').length;
}

function canUseSegments(options) {
  return options.every(
    ({ label, hint }) => !hint && estimateCharacterWidth(label) * options.length <= SEGMENT_ROW_CHARACTER_COUNT,
  );
}

function PickerInput({ label, options, selectedValues, isMultiple, isRequired, onSelect, onClear, ...buttonProps }) {
  const { t } = useTranslation('fields');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));
  const closeSheet = () => setIsOpen(false);

  function clearSelection() {
    closeSheet();
    onClear();
  }

  const clearButton = !isRequired && selectedOptions.length > 0 && (
    <Button label={t('clearChoice')} variant="text" onPress={clearSelection} />
  );
  return (
    <>
      <SelectButton
        label={label}
        valueLabel={selectedOptions.map((option) => option.label).join(t('listSeparator'))}
        japaneseName={selectedOptions
          .map((option) => option.japaneseName)
          .filter(Boolean)
          .join('、')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <PickerSheet
        isOpen={isOpen}
        title={label}
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        footer={isMultiple ? <Button label={t('common:done')} onPress={closeSheet} /> : clearButton}
        onSelect={onSelect}
        onClose={closeSheet}
      />
    </>
  );
}

/**
 * Shows domain options as segments, rows or a picker, by their number and length. Selecting an optional field's
 * answer again clears it.
 *
 * @param {{ label: string, options: import('@sorotta/domain/fields/types.js').Option[], value: string,
 *   isMultiple: boolean, isRequired: boolean, isDisabled?: boolean, hasError: boolean,
 *   onChange: (value: string) => void }} props
 * @returns {import('react').ReactNode}
 */
export function ChoiceInput({
  label,
  options: domainOptions,
  value,
  isMultiple,
  isRequired,
  isDisabled,
  hasError,
  onChange,
}) {
  const localize = useLocalizedText();
  const selectedValues = value.split(',').filter((item) => domainOptions.some((option) => option.value === item));
  const options = domainOptions.map((option) => ({
    value: option.value,
    // Some labels start in lower case, because letters and findings quote them inside a sentence.
    label: capitalizeText(localize(option.label)),
    japaneseName: localize(option.label).includes(option.label.ja) ? undefined : option.label.ja,
    hint: localize(option.hint),
    searchText: option.label.en,
  }));

  function selectOption(optionValue) {
    Keyboard.dismiss();
    const isSelected = selectedValues.includes(optionValue);
    if (isMultiple) {
      onChange(
        (isSelected ? selectedValues.filter((item) => item !== optionValue) : [...selectedValues, optionValue]).join(
          ',',
        ),
      );
    } else {
      onChange(isSelected && !isRequired ? '' : optionValue);
    }
  }

  if (options.length > MAX_INLINE_OPTION_COUNT) {
    return (
      <PickerInput
        label={label}
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        isRequired={isRequired}
        isDisabled={isDisabled}
        hasError={hasError}
        onSelect={selectOption}
        onClear={() => onChange('')}
      />
    );
  }
  if (!isMultiple && options.length > 1 && canUseSegments(options)) {
    return (
      <SegmentedChoice label={label} options={options} value={value} isDisabled={isDisabled} onChange={selectOption} />
    );
  }
  return (
    <YStack role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} gap="$sm">
      {options.map((option) => (
        <ChoiceRow
          key={option.value}
          role={isMultiple ? 'checkbox' : 'radio'}
          hasBorder
          label={option.label}
          japaneseName={option.japaneseName}
          hint={option.hint}
          isSelected={selectedValues.includes(option.value)}
          isDisabled={isDisabled}
          onPress={() => selectOption(option.value)}
        />
      ))}
    </YStack>
  );
}
