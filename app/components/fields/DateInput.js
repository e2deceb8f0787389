import { useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../theme/useLayout.js';
import { Input } from '../Input.js';
import { XStack, YStack } from '../Stacks.js';
import { Text } from '../Text.js';

const PARTS = [
  { name: 'year', digitCount: 4, flex: 3 },
  { name: 'month', digitCount: 2, flex: 2 },
  { name: 'day', digitCount: 2, flex: 2 },
];
const PASTED_DATE_MIN_LENGTH = 6;
// Focus that moves between two parts arrives as a blur event and then a focus event.
const FOCUS_TRANSFER_TIMEOUT_MS = 80;

/**
 * Boxes for year, month and, for a `date`, day. `value` is their text joined by hyphens, complete or not.
 *
 * @param {Parameters<typeof Input>[0] & { type: 'date' | 'yearMonth', label: string }} props
 * @returns {import('react').ReactNode}
 */
export function DateInput({
  ref,
  type,
  label,
  value,
  autoFocus,
  onChangeText,
  onBlur,
  onSubmitEditing,
  enterKeyHint,
  ...inputProps
}) {
  const { t } = useTranslation('fields');
  const { isLargeText } = useLayout();
  const inputRefs = useRef([]);
  const blurTimeoutRef = useRef(undefined);
  const onBlurRef = useRef(onBlur);
  const parts = type === 'date' ? PARTS : PARTS.slice(0, 2);
  const texts = parts.map((part, index) => value.split('-')[index] ?? '');

  useImperativeHandle(ref, () => ({ focus: () => inputRefs.current[0].focus() }), []);
  useEffect(() => {
    onBlurRef.current = onBlur;
  });
  useEffect(() => () => clearTimeout(blurTimeoutRef.current), []);

  function changePart(index, text) {
    if (text.length >= PASTED_DATE_MIN_LENGTH && text.length > texts[index].length + 1) {
      onChangeText(text);
      return;
    }
    const newTexts = texts.map((oldText, partIndex) => (partIndex === index ? text.replaceAll('-', '') : oldText));
    onChangeText(newTexts.some(Boolean) ? newTexts.join('-') : '');
    if (text.length === parts[index].digitCount && /^\d+$/.test(text)) {
      inputRefs.current[index + 1]?.focus();
    }
  }

  return (
    <XStack gap="$sm" maxWidth={400}>
      {parts.map(({ name, flex }, index) => {
        const isLastPart = index === parts.length - 1;
        return (
          <YStack key={name} flex={flex} gap={2}>
            <Input
              {...inputProps}
              ref={(input) => {
                inputRefs.current[index] = input;
              }}
              aria-label={`${label}: ${t(`date.${name}`)}`}
              inputMode="numeric"
              selectTextOnFocus
              autoFocus={autoFocus && index === 0}
              enterKeyHint={isLastPart ? enterKeyHint : 'next'}
              value={texts[index]}
              onChangeText={(text) => changePart(index, text)}
              onSubmitEditing={isLastPart ? onSubmitEditing : () => inputRefs.current[index + 1].focus()}
              onFocus={() => clearTimeout(blurTimeoutRef.current)}
              onBlur={() => {
                blurTimeoutRef.current = setTimeout(() => onBlurRef.current?.(), FOCUS_TRANSFER_TIMEOUT_MS);
              }}
            />
            <Text aria-hidden variant="caption" style={{ paddingLeft: isLargeText ? 0 : 13 }}>
              {t(`date.${name}`)}
            </Text>
          </YStack>
        );
      })}
    </XStack>
  );
}
