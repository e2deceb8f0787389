import { createPlan } from '@sorotta/domain/itinerary/planner/createPlan.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CaseFields } from '../../components/fields/CaseFields.js';
import { Button, Card, Disclaimer, EmptyState, Screen, Section } from '../../components/index.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useToday } from '../../hooks/useToday.js';
import { resolveSettingsForm } from './planSchemas.js';
import { StayInputs } from './StayInputs.js';
import { usePlanHistory } from './usePlanHistory.js';

/**
 * Asks for the dates, the pace and the home, and creates the first draft.
 *
 * @param {{ caseId: string, visit: import('./useVisitPlan.js').VisitPlan, isEditable: boolean }} props
 * @returns {import('react').ReactElement}
 */
export function PlanSetup({ caseId, visit, isEditable }) {
  const { formSettings, inviterPrefix } = visit;
  const { t } = useTranslation('itinerary');
  const { savePlanAndForm } = usePlanHistory(caseId);
  const homeFieldKeys = useResolvedCase(caseId, ({ fields }) =>
    fields.has(`${inviterPrefix}postalCode`)
      ? [`${inviterPrefix}postalCode`, `${inviterPrefix}address`]
      : ['sponsorMemberId'],
  );
  const form = useForm({
    mode: 'onTouched',
    resolver: resolveSettingsForm,
    context: { today: useToday() },
    defaultValues: {
      arrivalDate: formSettings.arrivalDate ?? '',
      dayCount: formSettings.dayCount ?? '',
      arrivalAirport: formSettings.arrivalAirport,
      pace: 'standard',
      isSponsorWorking: visit.isInviterWorking ? 'yes' : 'no',
    },
  });
  const submitForm = form.handleSubmit((settings) => savePlanAndForm(createPlan(settings, visit.origin)));

  const [isHomeFirst] = useState(!visit.origin);
  const homeSection = (
    <Section title={t('setup.homeTitle')} description={t('setup.homeDescription')}>
      <Card>
        <CaseFields caseId={caseId} fieldKeys={homeFieldKeys} />
      </Card>
    </Section>
  );

  return (
    <Screen
      testID="itinerary-screen"
      title={t('title')}
      footer={isEditable && <Button label={t('setup.submit')} icon="sparkles" onPress={submitForm} />}
    >
      {isEditable ? (
        <>
          {isHomeFirst && homeSection}
          <Section title={t('setup.stayTitle')} description={t('setup.stayDescription')}>
            <Card gap="$xl">
              <StayInputs form={form} />
            </Card>
          </Section>
          {!isHomeFirst && homeSection}
        </>
      ) : (
        <EmptyState illustration="locked" title={t('noPlan.title')} message={t('noPlan.message')} />
      )}
      <Disclaimer procedure={visit.procedure} />
    </Screen>
  );
}
