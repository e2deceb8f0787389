import { DESTINATIONS, findDestination } from '@sorotta/domain/itinerary/destinations/index.js';
import { DAY_FIELDS } from '@sorotta/domain/itinerary/planFields.js';
import { PREFECTURES } from '@sorotta/domain/itinerary/prefectures.js';
import { getDistanceKm } from '@sorotta/domain/postal/geometry.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormControl, PickerSheet, SelectButton } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { usePlanText } from './usePlanText.js';

function DestinationPicker({ origin, days, ...pickerProps }) {
  const { t } = useTranslation('itinerary');
  const language = useLanguage();
  const { formatArea, formatDistance } = usePlanText();
  const plannedIds = new Set(days.map((day) => day.destination?.id));

  const options = DESTINATIONS.map((destination) => ({
    destination,
    distanceKm: origin && getDistanceKm(origin, destination),
  }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ destination, distanceKm }) => {
      const { id, name, prefecture, city } = destination;
      return {
        value: id,
        label: name[language],
        japaneseName: name.ja,
        hint: [
          origin && formatDistance(distanceKm),
          formatArea(destination),
          plannedIds.has(id) && t('destinations.planned'),
        ]
          .filter(Boolean)
          .join(' · '),
        searchText: [name.en, name.en.replaceAll('-', ''), PREFECTURES[prefecture].romanName, prefecture, city].join(),
      };
    });

  return (
    <PickerSheet isOpen subtitle={origin ? t('destinations.order') : undefined} options={options} {...pickerProps} />
  );
}

/**
 * The day form's destination, chosen from a searchable list that starts with the nearest.
 *
 * @param {{ control: import('react-hook-form').Control,
 *   onSelect: (destination: import('@sorotta/domain/itinerary/types.js').Destination) => void }
 *   & Pick<import('./useVisitPlan.js').VisitPlan, 'origin' | 'days'>} props
 * @returns {import('react').ReactElement}
 */
export function DestinationInput({ control, origin, days, onSelect }) {
  const { t } = useTranslation('itinerary');
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'destinationId' });
  const [isOpen, setIsOpen] = useState(false);
  const label = DAY_FIELDS.destinationId.label[language];
  const name = findDestination(field.value)?.name;

  return (
    <FormControl label={label} error={fieldState.error && t('errors.destinationRequired')}>
      <SelectButton
        testID="destination-button"
        label={label}
        valueLabel={name?.[language]}
        japaneseName={name?.ja}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DestinationPicker
          title={label}
          origin={origin}
          days={days}
          selectedValues={[field.value]}
          onSelect={(destinationId) => onSelect(findDestination(destinationId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FormControl>
  );
}
