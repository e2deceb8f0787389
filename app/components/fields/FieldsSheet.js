import { zodResolver } from '@hookform/resolvers/zod';
import { describeValueError } from '@sorotta/domain/check/describeFinding.js';
import { normalizeValue } from '@sorotta/domain/fields/normalizeValue.js';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FieldInput } from './FieldInput.js';
import { Banner, Button } from '../index.js';
import { useToday } from '../../hooks/useToday.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { FormSheet } from '../overlay/FormSheet.js';

/**
 * @typedef {import('@sorotta/domain/fields/types.js').Field & { isOptional?: boolean, defaultValue?: string,
 *   findError?: (value: string, values: Record<string, string>) => string | false | undefined }} SheetField
 *   `findError` returns a message for a normalised value.
 */

function useFieldsSchema(fields) {
  const { t } = useTranslation('send');
  const language = useLanguage();
  const today = useToday();

  return z.record(z.string(), z.string()).transform((rawValues, context) => {
    const values = {};
    for (const field of fields) {
      const { value = '', errorCode } = normalizeValue(field, rawValues[field.key], { today });
      const message =
        (errorCode && describeValueError(field, errorCode, language)) ||
        (!value && !field.isOptional && t('required')) ||
        field.findError?.(value, values);
      if (message) {
        context.addIssue({ code: 'custom', path: [field.key], message });
      }
      values[field.key] = value;
    }
    return values;
  });
}

/**
 * An open sheet with a short form. It closes once `onSubmit` succeeds, and keeps the input if that fails.
 *
 * @param {{ title: string, subtitle?: string, fields: SheetField[], submitLabel: string,
 *   onSubmit: (values: Record<string, string>) => unknown, onClose: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function FieldsSheet({ fields, submitLabel, onSubmit, ...sheetProps }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(useFieldsSchema(fields)),
    defaultValues: Object.fromEntries(fields.map(({ key, defaultValue = '' }) => [key, defaultValue])),
  });
  const { mutate, isPending, isError } = useMutation({
    mutationFn: async (values) => onSubmit(values),
    onSuccess: () => sheetProps.onClose(),
  });
  const footer = (
    <>
      {isError && <Banner tone="error" message={t('error.message')} />}
      <Button
        testID="submit-sheet"
        label={submitLabel}
        isLoading={isPending}
        onPress={handleSubmit((values) => mutate(values))}
      />
    </>
  );

  return (
    <FormSheet isDirty={formState.isDirty} footer={footer} {...sheetProps}>
      {fields.map((field) => (
        <Controller
          key={field.key}
          control={control}
          name={field.key}
          render={({ field: { value, onChange, onBlur }, fieldState: { error } }) => (
            <FieldInput
              field={field}
              value={value}
              error={error?.message}
              isRequired={!field.isOptional}
              onChange={onChange}
              onBlur={onBlur}
            />
          )}
        />
      ))}
    </FormSheet>
  );
}
