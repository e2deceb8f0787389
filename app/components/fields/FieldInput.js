import { getFieldOptions } from '@sorotta/domain/fields/parsers/choiceParsers.js';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { SPACE } from '../../theme/tokens.js';
import { useLayout } from '../../theme/useLayout.js';
import { Chip } from '../Chip.js';
import { FormControl, InlineError } from '../FormControl.js';
import { Input } from '../Input.js';
import { YStack } from '../Stacks.js';
import { SwitchRow } from '../SwitchRow.js';
import { JapaneseName, Text } from '../Text.js';
import { useScrollIntoView } from '../useScrollIntoView.js';
import { ChoiceInput } from './ChoiceInput.js';
import { DateInput } from './DateInput.js';

const NUMERIC_PROPS = { inputMode: 'numeric' };
// A long value wraps instead of scrolling out of sight. A browser submits such an input only with blurOnSubmit.
const WRAPPING_PROPS = { multiline: true, minHeight: 0, blurOnSubmit: true };
const UPPERCASE_PROPS = { autoCapitalize: 'characters' };

// No input has a maxLength, which would cut off text that an input method is still composing.
const INPUT_PROPS_BY_TYPE = {
  text: WRAPPING_PROPS,
  longText: { multiline: true, enterKeyHint: undefined, submitBehavior: 'newline', onSubmitEditing: undefined },
  romanName: UPPERCASE_PROPS,
  cardNumber: UPPERCASE_PROPS,
  passportNumber: UPPERCASE_PROPS,
  katakana: { language: 'ja' },
  address: { ...WRAPPING_PROPS, language: 'ja', autoComplete: 'street-address' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none' },
  integer: NUMERIC_PROPS,
  yen: NUMERIC_PROPS,
  digits: NUMERIC_PROPS,
  corporateNumber: NUMERIC_PROPS,
  postalCode: { ...NUMERIC_PROPS, autoComplete: 'postal-code' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  internationalPhone: { inputMode: 'tel' },
};

const SOURCE_ICONS = { photoRead: 'scan-line', otherCase: 'history', suggested: 'lightbulb' };

function TypedInput({ field, label, onNext, ...inputProps }) {
  const { t } = useTranslation('fields');
  const localize = useLocalizedText();
  const { isLargeText } = useLayout();
  const example = typeof field.example === 'string' ? field.example : localize(field.example);
  const sharedProps = {
    autoCorrect: false,
    autoComplete: 'off',
    submitBehavior: 'submit',
    enterKeyHint: onNext ? 'next' : 'done',
    onSubmitEditing: onNext ?? Keyboard.dismiss,
    ...inputProps,
  };
  if (field.type === 'date' || field.type === 'yearMonth') {
    return <DateInput type={field.type} label={label} {...sharedProps} />;
  }
  const exampleText = field.example && t('example', { example });
  // A placeholder does not wrap, so at a large text size the example goes under the input.
  return (
    <>
      <Input
        aria-label={label}
        placeholder={isLargeText ? undefined : exampleText}
        suffix={field.type === 'yen' ? t('yen') : undefined}
        {...sharedProps}
        {...INPUT_PROPS_BY_TYPE[field.type]}
      />
      {isLargeText && !inputProps.value && exampleText && <Text variant="secondary">{exampleText}</Text>}
    </>
  );
}

/**
 * @typedef {object} FieldInputProps
 * @property {import('@sorotta/domain/fields/types.js').Field} field
 * @property {string} value
 * @property {(value: string) => void} onChange
 * @property {() => void} [onBlur] Called for typed fields only.
 * @property {() => void} [onNext] Makes the return key move to the next field.
 * @property {import('@sorotta/domain/fields/types.js').Option[]} [options] Required when they depend on the case.
 * @property {import('@sorotta/domain/fields/types.js').ResolvedField['source']} [source] Flags a pre-filled value.
 * @property {string} [error]
 * @property {boolean} [isRequired]
 * @property {boolean} [hasOptionalLabel] False when the enclosing section already says that its fields are optional.
 * @property {boolean} [isDisabled]
 * @property {unknown} [scrollRequest] Each new truthy value scrolls to the field.
 * @property {boolean} [autoFocus] Scrolls to the field, and focuses it if it is typed.
 * @property {import('react').Ref<{ focus(): void }>} [inputRef]
 * @property {string} [testID]
 * @property {import('react').ReactNode} [children] Shown under the field.
 */

/**
 * The labelled control for any field type. It stores nothing.
 *
 * @param {FieldInputProps} props
 * @returns {import('react').ReactNode}
 */
export function FieldInput({
  field,
  options = getFieldOptions(field),
  value,
  source,
  error,
  isRequired = true,
  isDisabled = false,
  autoFocus = false,
  scrollRequest,
  hasOptionalLabel = true,
  inputRef,
  onChange,
  onBlur,
  onNext,
  testID = `field-${field.key}`,
  children,
}) {
  const { t } = useTranslation('fields');
  const localize = useLocalizedText();
  const viewRef = useScrollIntoView(scrollRequest || autoFocus);
  const label = localize(field.label);
  const hint = field.addressKey && !field.hint ? t('postalCodeHint') : localize(field.hint);
  const controlProps = { label, value, hasError: Boolean(error) };

  return (
    <View ref={viewRef} testID={testID} style={{ gap: SPACE.sm }}>
      {field.type === 'toggle' ? (
        <YStack gap="$xs">
          <SwitchRow
            title={label}
            titleVariant="label"
            paddingVertical={0}
            value={value === 'yes'}
            isDisabled={isDisabled}
            onChange={(isOn) => onChange(isOn ? 'yes' : 'no')}
          >
            <JapaneseName variant="caption" translatedName={label}>
              {field.label.ja}
            </JapaneseName>
          </SwitchRow>
          {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
          <InlineError message={error} />
        </YStack>
      ) : (
        <FormControl
          label={label}
          japaneseName={field.label.ja}
          hint={hint}
          error={error}
          isOptional={hasOptionalLabel && !isRequired}
          note={source === 'family' ? t('source.family') : undefined}
        >
          {options ? (
            <ChoiceInput
              {...controlProps}
              options={options}
              isMultiple={field.type === 'multiChoice'}
              isRequired={isRequired}
              isDisabled={isDisabled}
              onChange={onChange}
            />
          ) : (
            <TypedInput
              {...controlProps}
              ref={inputRef}
              field={field}
              readOnly={isDisabled}
              autoFocus={autoFocus && !isDisabled}
              onChangeText={onChange}
              onBlur={onBlur}
              onNext={onNext}
            />
          )}
        </FormControl>
      )}
      {source in SOURCE_ICONS && <Chip tone="info" icon={SOURCE_ICONS[source]} label={t(`source.${source}`)} />}
      {children}
    </View>
  );
}
