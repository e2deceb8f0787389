import { SETTING_FIELDS } from '@sorotta/domain/itinerary/planFields.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedChoice } from '../../components/index.js';
import { PlanInput } from './PlanInput.js';

const COMMON_DAY_COUNTS = ['15', '30', '60', '90'];

/**
 * The dates and pace of the stay.
 *
 * @param {{ form: import('react-hook-form').UseFormReturn }} props
 * @returns {import('react').ReactElement}
 */
export function StayInputs({ form: { control, setValue, setFocus } }) {
  const { t } = useTranslation('itinerary');
  const dayCount = useWatch({ control, name: 'dayCount' });
  return (
    <>
      <PlanInput control={control} field={SETTING_FIELDS.arrivalDate} onNext={() => setFocus('dayCount')} />
      <PlanInput control={control} field={SETTING_FIELDS.dayCount}>
        <SegmentedChoice
          label={t('setup.commonLengths')}
          options={COMMON_DAY_COUNTS.map((count) => ({ value: count, label: count }))}
          value={dayCount}
          onChange={(value) => setValue('dayCount', value, { shouldDirty: true, shouldValidate: true })}
        />
      </PlanInput>
      <PlanInput control={control} field={SETTING_FIELDS.pace} />
      <PlanInput control={control} field={SETTING_FIELDS.isSponsorWorking} />
    </>
  );
}
