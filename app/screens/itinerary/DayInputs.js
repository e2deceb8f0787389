import { getActivityKind } from '@sorotta/domain/itinerary/activities.js';
import { findDestination } from '@sorotta/domain/itinerary/destinations/index.js';
import { DAY_FIELDS, HOME_LODGING_FIELD } from '@sorotta/domain/itinerary/planFields.js';
import { isBeyondDayTrip, getSeaTransport } from '@sorotta/domain/itinerary/transport.js';
import { getDistanceKm } from '@sorotta/domain/postal/geometry.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedChoice, Text } from '../../components/index.js';
import { DestinationInput } from './DestinationInput.js';
import { PlanInput } from './PlanInput.js';
import { usePlanText } from './usePlanText.js';

const LOCAL_OPTIONS = DAY_FIELDS.activity.options.filter(
  ({ value }) => getActivityKind({ activity: value }) === 'local',
);

/**
 * The inputs of the day form. Those that do not apply to the chosen activity are hidden.
 *
 * @param {{ form: import('react-hook-form').UseFormReturn, index: number }
 *   & Pick<import('./useVisitPlan.js').VisitPlan, 'origin' | 'days'>} props
 * @returns {import('react').ReactElement}
 */
export function DayInputs({ form: { control, setValue, clearErrors }, origin, days, index }) {
  const { t } = useTranslation('itinerary');
  const { formatDistance, formatTitle } = usePlanText();
  const [activity, destinationId, overnight] = useWatch({ control, name: ['activity', 'destinationId', 'overnight'] });
  const kind = getActivityKind({ activity });
  const homeActivity = days[index - 1]?.overnight ? 'return' : 'home';
  const endpoint = activity === 'trip' ? findDestination(destinationId) : days[index].airport;
  const canToggleOvernight = kind === 'trip' || (activity === 'arrival' && !days[index].transport);

  function setValues(values) {
    clearErrors();
    Object.entries(values).forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
  }

  function toggleOvernight(value) {
    setValues(value === 'no' && overnight === 'yes' ? { overnight: value, lodging: '' } : { overnight: value });
  }

  function selectActivity(value) {
    setValues({ activity: value });
    if (value === homeActivity) {
      setValues({ distanceKm: '' });
      toggleOvernight('no');
    }
  }

  function selectDestination(destination) {
    const needsOvernight =
      origin &&
      isBeyondDayTrip({
        distanceKm: getDistanceKm(origin, destination),
        transport: getSeaTransport(origin, destination),
      });
    setValues({
      destinationId: destination.id,
      distanceKm: '',
      ...(needsOvernight && homeActivity === 'home' && { overnight: 'yes' }),
    });
  }

  return (
    <>
      {kind === 'transfer' ? (
        <Text variant="strong">{formatTitle(days[index])}</Text>
      ) : (
        <SegmentedChoice
          label={t('day.kind')}
          options={['trip', homeActivity, 'custom'].map((value) => ({ value, label: t(`day.kinds.${value}`) }))}
          value={kind === 'trip' ? activity : homeActivity}
          onChange={selectActivity}
        />
      )}
      {activity === 'trip' && (
        <DestinationInput control={control} origin={origin} days={days} onSelect={selectDestination} />
      )}
      {kind === 'local' && <PlanInput control={control} field={DAY_FIELDS.activity} options={LOCAL_OPTIONS} />}
      <PlanInput
        control={control}
        field={{ ...DAY_FIELDS.details, example: t(kind === 'transfer' ? 'day.flightExample' : 'day.detailsExample') }}
        isRequired={activity === 'custom'}
      />
      {canToggleOvernight && <PlanInput control={control} field={DAY_FIELDS.overnight} onChange={toggleOvernight} />}
      {index < days.length - 1 && (
        <PlanInput
          control={control}
          field={overnight === 'yes' ? DAY_FIELDS.lodging : HOME_LODGING_FIELD}
          isRequired={overnight === 'yes'}
        />
      )}
      {kind !== 'local' && (
        <PlanInput control={control} field={DAY_FIELDS.distanceKm} isRequired={false}>
          {origin && endpoint && (
            <Text variant="caption">
              {t('day.computedDistance', { distance: formatDistance(getDistanceKm(origin, endpoint)) })}
            </Text>
          )}
        </PlanInput>
      )}
      <PlanInput control={control} field={DAY_FIELDS.contact} isRequired={false} />
    </>
  );
}
