import { describeValueError } from '@sorotta/domain/check/describeFinding.js';
import { MAX_VISIT_DAY_COUNT } from '@sorotta/domain/limits.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldInput } from '../../components/fields/FieldInput.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { SCREEN_ERROR_CODES } from './planSchemas.js';

/**
 * A field bound to the settings form or the day form.
 *
 * @param {Partial<import('../../components/fields/FieldInput.js').FieldInputProps>
 *   & { control: import('react-hook-form').Control }} props
 * @returns {import('react').ReactElement}
 */
export function PlanInput({ control, field, ...inputProps }) {
  const { t } = useTranslation('itinerary');
  const language = useLanguage();
  const { field: controller, fieldState } = useController({ control, name: field.key });
  const errorCode = fieldState.error?.message;
  const error = SCREEN_ERROR_CODES.includes(errorCode)
    ? t(`errors.${errorCode}`, { maxDayCount: MAX_VISIT_DAY_COUNT })
    : errorCode && describeValueError(field, errorCode, language);

  return (
    <FieldInput
      field={field}
      value={controller.value}
      error={error}
      inputRef={controller.ref}
      onChange={controller.onChange}
      onBlur={controller.onBlur}
      {...inputProps}
    />
  );
}
