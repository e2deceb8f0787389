import { SETTING_FIELDS } from '@sorotta/domain/itinerary/planFields.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { FormSheet } from '../../components/overlay/FormSheet.js';
import { PlanInput } from './PlanInput.js';
import { resolveSettingsForm } from './planSchemas.js';
import { StayInputs } from './StayInputs.js';

/**
 * Edits the dates, pace and airports of a plan.
 *
 * @param {{ plan: import('@sorotta/domain/itinerary/types.js').Plan,
 *   onSubmit: (settings: import('@sorotta/domain/itinerary/types.js').PlanSettings) => void, onClose: () => void }} props
 * @returns {import('react').ReactElement}
 */
export function SettingsSheet({ plan, onSubmit, onClose }) {
  const { arrivalDate, dayCount, pace, isSponsorWorking, arrivalAirport, departureAirport } = plan;
  const { t } = useTranslation('itinerary');
  const form = useForm({
    mode: 'onTouched',
    resolver: resolveSettingsForm,
    context: { today: useToday() },
    defaultValues: {
      arrivalDate,
      dayCount: String(dayCount),
      pace,
      isSponsorWorking: isSponsorWorking ? 'yes' : 'no',
      arrivalAirport,
      departureAirport,
    },
  });
  const { isDirty } = form.formState;

  return (
    <FormSheet
      title={t('settings.title')}
      subtitle={t('settings.subtitle')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('settings.submit')} onPress={isDirty ? form.handleSubmit(onSubmit) : onClose} />}
    >
      <StayInputs form={form} />
      <PlanInput control={form.control} field={SETTING_FIELDS.arrivalAirport} />
      <PlanInput control={form.control} field={SETTING_FIELDS.departureAirport} />
    </FormSheet>
  );
}
