import { useNavigation } from '@react-navigation/native';
import { countEditedDays, regeneratePlan } from '@sorotta/domain/itinerary/editPlan.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Disclaimer, IconButton, Screen, Text, useConfirm, useToast } from '../../components/index.js';
import { SyncIndicator } from '../../components/SyncIndicator.js';
import { useServices } from '../../hooks/useServices.js';
import { DaySheet } from './DaySheet.js';
import { PlanHeader } from './PlanHeader.js';
import { PlanNotices } from './PlanNotices.js';
import { SettingsSheet } from './SettingsSheet.js';
import { Timeline } from './Timeline.js';
import { usePlanHistory } from './usePlanHistory.js';

/**
 * A plan's plot and timeline, with the sheets that edit it.
 *
 * @param {{ caseId: string, visit: import('./useVisitPlan.js').VisitPlan, isEditable: boolean,
 *   initialDate?: string }} props
 * @returns {import('react').ReactElement}
 */
export function PlanView({ caseId, visit, isEditable, initialDate }) {
  const { plan, origin } = visit;
  const { t } = useTranslation('itinerary');
  const navigation = useNavigation();
  const { haptics } = useServices().platform;
  const confirm = useConfirm();
  const showToast = useToast();
  const { savePlan, savePlanAndForm, undoChange, canUndo } = usePlanHistory(caseId);
  const [selectedIndexes, setSelectedIndexes] = useState(() =>
    visit.days.filter(({ date }) => isEditable && date === initialDate).map(({ index }) => index),
  );
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  // Another device can shorten the stay while a day is open.
  const openIndexes = selectedIndexes.filter((index) => index < plan.dayCount);

  async function changeSettings(changes) {
    const nextPlan = regeneratePlan(plan, changes, origin);
    const lostDayCount = countEditedDays(plan) - countEditedDays(nextPlan);
    const isAccepted =
      lostDayCount === 0 ||
      (await confirm({
        title: t('settings.lostDaysTitle'),
        message: t('settings.lostDays', { count: lostDayCount }),
        confirmLabel: t('settings.submit'),
        isDestructive: true,
      }));
    if (isAccepted) {
      savePlanAndForm(nextPlan);
      setIsSettingsOpen(false);
    }
  }

  function confirmPlan() {
    savePlan({ ...plan, isConfirmed: true });
    haptics.playSuccess();
    showToast(t('confirmedToast'));
    navigation.goBack();
  }

  const footer = plan.isConfirmed ? (
    <Button label={t('common:done')} variant="secondary" icon="check" onPress={() => navigation.goBack()} />
  ) : (
    <Button label={t('confirm')} onPress={confirmPlan} />
  );

  return (
    <Screen
      testID="itinerary-screen"
      title={t('title')}
      variant="navy"
      headerAccessory={
        <>
          {isEditable && canUndo && <IconButton icon="undo-2" color="$color" label={t('undo')} onPress={undoChange} />}
          <SyncIndicator />
        </>
      }
      headerContent={
        <PlanHeader visit={visit} onChangeSettings={isEditable ? () => setIsSettingsOpen(true) : undefined} />
      }
      footer={isEditable && footer}
    >
      {isEditable ? (
        <PlanNotices
          caseId={caseId}
          visit={visit}
          onChangeSettings={changeSettings}
          onUpdateForm={() => savePlanAndForm(plan)}
          onSelectDays={setSelectedIndexes}
        />
      ) : (
        <Banner tone="neutral" icon="lock" title={t('readOnly')} />
      )}
      <Timeline days={visit.days} findings={visit.dayFindings} onSelect={isEditable ? setSelectedIndexes : undefined} />
      <Text variant="caption">{t('distanceNote')}</Text>
      <Disclaimer procedure={visit.procedure} />

      {openIndexes.length > 0 && (
        <DaySheet visit={visit} indexes={openIndexes} onSave={savePlan} onClose={() => setSelectedIndexes([])} />
      )}
      {isSettingsOpen && (
        <SettingsSheet plan={plan} onSubmit={changeSettings} onClose={() => setIsSettingsOpen(false)} />
      )}
    </Screen>
  );
}
