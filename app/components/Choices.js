import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices.js';
import { CONTROL_HEIGHT } from '../theme/tokens.js';
import { useLayout } from '../theme/useLayout.js';
import { ChoiceChip, getChoiceColors } from './Chip.js';
import { Icon } from './Icon.js';
import { XStack, YStack } from './Stacks.js';
import { JapaneseName, Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MAX_EQUAL_SEGMENT_COUNT = 3;

/**
 * @typedef {{ value: string, label: string, japaneseName?: string, hint?: string, searchText?: string,
 *   language?: string }} ChoiceOption `language` is that of `label`, where it is not the app's.
 */

/**
 * A few short options side by side. None is selected while `value` matches none.
 *
 * @param {{ label: string, options: ChoiceOption[], value?: string, onChange: (value: string) => void,
 *   isDisabled?: boolean }} props `label` is the group's accessible name.
 * @returns {import('react').ReactNode}
 */
export function SegmentedChoice({ label, options, value, onChange, isDisabled }) {
  const { haptics } = useServices().platform;
  const { isLargeText } = useLayout();
  return (
    <XStack role="radiogroup" aria-label={label} flexWrap="wrap" gap="$sm">
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          flexGrow={1}
          flexBasis={isLargeText || options.length > MAX_EQUAL_SEGMENT_COUNT ? 'auto' : 0}
          minHeight={48}
          paddingHorizontal="$xs"
          borderRadius="$input"
          onPress={() => {
            haptics.playSelection();
            onChange(option.value);
          }}
        />
      ))}
    </XStack>
  );
}

/**
 * One radio or checkbox with its text.
 *
 * @param {Parameters<typeof Touchable>[0] & { label: string, japaneseName?: string, hint?: string,
 *   language?: string, isSelected: boolean, role?: 'radio' | 'checkbox', hasBorder?: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function ChoiceRow({
  label,
  japaneseName,
  hint,
  language,
  isSelected,
  role = 'radio',
  hasBorder,
  onPress,
  ...props
}) {
  const { haptics } = useServices().platform;
  const { accentColor, ...surfaceColors } = getChoiceColors({ isSelected, isDisabled: props.isDisabled });
  const borderProps = hasBorder && {
    paddingHorizontal: '$md',
    borderRadius: '$input',
    borderWidth: 1,
    ...surfaceColors,
  };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      paddingVertical="$md"
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      {...borderProps}
      {...props}
    >
      <YStack
        width={22}
        height={22}
        alignItems="center"
        justifyContent="center"
        borderRadius={role === 'radio' ? '$full' : 6}
        borderWidth={isSelected ? 0 : 1.5}
        borderColor="$placeholderText"
        backgroundColor={isSelected ? accentColor : 'transparent'}
      >
        {isSelected && <Icon name="check" size={14} strokeWidth={3} color="$onPrimary" />}
      </YStack>
      <YStack flex={1}>
        <Text language={language}>{label}</Text>
        <JapaneseName variant="caption" translatedName={label}>
          {japaneseName}
        </JapaneseName>
        {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
      </YStack>
    </Touchable>
  );
}

/**
 * Looks like an input, shows the chosen value, and opens a picker.
 *
 * @param {Parameters<typeof Touchable>[0] & { label: string, valueLabel?: string, japaneseName?: string,
 *   hasError?: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function SelectButton({ label, valueLabel, japaneseName, hasError, ...props }) {
  const { t } = useTranslation();
  const displayedText = valueLabel || t('choose');
  return (
    <Touchable
      aria-label={[`${label}:`, displayedText, japaneseName].filter(Boolean).join(' ')}
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      minHeight={CONTROL_HEIGHT}
      paddingHorizontal="$md"
      paddingVertical="$sm"
      borderRadius="$input"
      borderWidth={1}
      borderColor={hasError ? '$error' : '$inputBorder'}
      backgroundColor={props.isDisabled ? '$neutralTint' : '$card'}
      {...props}
    >
      <XStack flex={1} flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap="$sm">
        <Text color={valueLabel ? '$color' : '$placeholderText'}>{displayedText}</Text>
        <JapaneseName translatedName={valueLabel}>{japaneseName}</JapaneseName>
      </XStack>
      <Icon name="chevron-down" color="$secondaryText" />
    </Touchable>
  );
}
