import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { listSwapIndexes, swapDays, updateDay } from '@sorotta/domain/itinerary/editPlan.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceChip, PickerSheet, XStack } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { DayInputs } from './DayInputs.js';
import { FormSheet } from '../../components/overlay/FormSheet.js';
import { resolveDayForm } from './planSchemas.js';
import { usePlanText } from './usePlanText.js';

function toFormValues({
  activity = 'home',
  destinationId = '',
  details = '',
  distanceKm = '',
  overnight,
  lodging = '',
  contact = '',
}) {
  return {
    activity,
    destinationId,
    details,
    distanceKm: String(distanceKm),
    overnight: overnight ? 'yes' : 'no',
    lodging,
    contact,
  };
}

/**
 * Edits one day. `indexes` holds a run of like days, of which the user picks one.
 *
 * @param {{ visit: import('./useVisitPlan.js').VisitPlan, indexes: number[],
 *   onSave: (plan: import('@sorotta/domain/itinerary/types.js').Plan) => void, onClose: () => void }} props
 * @returns {import('react').ReactElement}
 */
export function DaySheet({ visit: { plan, origin, days }, indexes, onSave, onClose }) {
  const { t } = useTranslation('itinerary');
  const language = useLanguage();
  const { formatShortDate, formatTitle, formatWeekday } = usePlanText();
  const [selectedIndex, setSelectedIndex] = useState();
  const [isSwapOpen, setIsSwapOpen] = useState(false);
  const index = indexes.includes(selectedIndex) ? selectedIndex : indexes[0];
  const form = useForm({ mode: 'onTouched', resolver: resolveDayForm, defaultValues: toFormValues(plan.days[index]) });
  const { isDirty } = form.formState;
  const swapIndexes = listSwapIndexes(plan, index);
  const formatFullDate = ({ date }) =>
    t('fullDate', { date: formatDate(date, language), weekday: formatWeekday(date) });

  function saveAndClose(nextPlan) {
    onSave(nextPlan);
    onClose();
  }

  const submitForm = form.handleSubmit((changes) => saveAndClose(updateDay(plan, { index, changes }, origin)));

  return (
    <>
      <FormSheet
        title={formatFullDate(days[index])}
        subtitle={t('day.position', { dayNumber: index + 1, dayCount: days.length })}
        isDirty={isDirty}
        onClose={onClose}
        footer={
          <XStack flexWrap="wrap" gap="$sm">
            {swapIndexes.length > 0 && !isDirty && (
              <Button
                label={t('day.swap')}
                icon="arrow-left-right"
                variant="outline"
                flexGrow={1}
                onPress={() => setIsSwapOpen(true)}
              />
            )}
            <Button
              label={t('common:save')}
              flexGrow={3}
              onPress={isDirty || !days[index].activity ? submitForm : onClose}
            />
          </XStack>
        }
      >
        {indexes.length > 1 && (
          <XStack role="radiogroup" aria-label={t('day.chooseDay')} flexWrap="wrap" gap="$sm">
            {indexes.map((runIndex) => (
              <ChoiceChip
                key={runIndex}
                label={formatShortDate(days[runIndex].date)}
                isSelected={runIndex === index}
                onPress={() => setSelectedIndex(runIndex)}
              />
            ))}
          </XStack>
        )}
        <DayInputs form={form} origin={origin} days={days} index={index} />
      </FormSheet>
      {isSwapOpen && (
        <PickerSheet
          isOpen
          title={t('day.swapTitle')}
          subtitle={t('day.swapHint')}
          options={swapIndexes.map((otherIndex) => ({
            value: String(otherIndex),
            label: formatFullDate(days[otherIndex]),
            hint: formatTitle(days[otherIndex]),
            searchText: formatTitle(days[otherIndex]),
          }))}
          onSelect={(value) => saveAndClose(swapDays(plan, { index, otherIndex: Number(value) }))}
          onClose={() => setIsSwapOpen(false)}
        />
      )}
    </>
  );
}
