import { describeValueError } from '@sorotta/domain/check/describeFinding.js';
import { getFieldOptions } from '@sorotta/domain/fields/parsers/choiceParsers.js';
import { MEMBER_FIELDS, REQUIRED_MEMBER_PROPERTIES } from '@sorotta/domain/members/memberFields.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressLookup } from '../../components/fields/AddressLookup.js';
import { FieldInput } from '../../components/fields/FieldInput.js';
import { Card, Section } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { listVisibleProperties, MEMBER_SECTIONS, REQUIRED_ERROR_CODE, toFormValues } from './memberSchema.js';

function MemberAddressLookup({ form: { control, setValue }, postalCode }) {
  const address = useWatch({ control, name: 'address' });
  return (
    <AddressLookup
      postalCode={postalCode}
      address={address}
      onChangeAddress={(text) => setValue('address', text, { shouldDirty: true })}
    />
  );
}

function MemberField({ form, property, nextProperty, source, ...inputProps }) {
  const { t } = useTranslation('family');
  const language = useLanguage();
  const today = useToday();
  const { field: controller, fieldState } = useController({ control: form.control, name: property });
  const field = MEMBER_FIELDS[property];
  const errorCode = fieldState.error?.message;
  const isNextTyped = nextProperty && !getFieldOptions(MEMBER_FIELDS[nextProperty]);

  function finishTyping() {
    form.setValue(property, toFormValues({ [property]: controller.value }, today)[property], { shouldDirty: true });
    controller.onBlur();
  }

  return (
    <FieldInput
      field={field}
      value={controller.value}
      inputRef={controller.ref}
      source={fieldState.isDirty ? 'typed' : source}
      error={
        errorCode === REQUIRED_ERROR_CODE
          ? t('form.required')
          : errorCode && describeValueError(field, errorCode, language)
      }
      isRequired={REQUIRED_MEMBER_PROPERTIES.includes(property)}
      onChange={controller.onChange}
      onBlur={finishTyping}
      onNext={isNextTyped ? () => form.setFocus(nextProperty) : undefined}
      {...inputProps}
    >
      {field.addressKey && fieldState.isDirty && <MemberAddressLookup form={form} postalCode={controller.value} />}
    </FieldInput>
  );
}

/**
 * @param {{ form: import('react-hook-form').UseFormReturn, canBeSelf: boolean, fieldSources?: Record<string, string>,
 *   scrollRequest: { property: string } | null }} props A new `scrollRequest` scrolls to its property's field.
 * @returns {import('react').ReactNode}
 */
export function MemberFields({ form, canBeSelf, fieldSources, scrollRequest }) {
  const { t } = useTranslation('family');
  const visibleProperties = useWatch({ control: form.control, compute: listVisibleProperties });
  const relationOptions = MEMBER_FIELDS.relation.options.filter(({ value }) => canBeSelf || value !== 'self');

  return MEMBER_SECTIONS.map((section) => {
    const properties = section.properties.filter((property) => visibleProperties.includes(property));
    return (
      <Section
        key={section.key}
        title={t(`form.sections.${section.key}`)}
        description={section.isOptional && t('form.optionalSection')}
      >
        <Card gap={20}>
          {properties.map((property, index) => (
            <MemberField
              key={property}
              form={form}
              property={property}
              nextProperty={properties[index + 1]}
              source={fieldSources?.[property]}
              options={property === 'relation' ? relationOptions : undefined}
              hasOptionalLabel={!section.isOptional}
              scrollRequest={scrollRequest?.property === property && scrollRequest}
            />
          ))}
        </Card>
      </Section>
    );
  });
}
