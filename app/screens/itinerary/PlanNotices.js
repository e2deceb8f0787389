import { MAX_VISIT_DAY_COUNT } from '@sorotta/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { Banner, Button, XStack } from '../../components/index.js';
import { useOpenFinding } from '../../hooks/useOpenFinding.js';

function getFormDifferences({ plan, formSettings }) {
  return Object.fromEntries(
    Object.entries(formSettings)
      .filter(([property, value]) => value && value !== String(plan[property]))
      .map(([property, value]) => [property, property === 'dayCount' ? Number(value) : value]),
  );
}

/**
 * The one thing that the plan as a whole needs next, if any.
 *
 * @param {{ caseId: string, visit: import('./useVisitPlan.js').VisitPlan,
 *   onChangeSettings: (changes: Partial<import('@sorotta/domain/itinerary/types.js').PlanSettings>) => void,
 *   onUpdateForm: () => void }} props
 * @returns {import('react').ReactElement | null}
 */
export function PlanNotices({ caseId, visit, onChangeSettings, onUpdateForm }) {
  const { plan, origin } = visit;
  const { t } = useTranslation('itinerary');
  const openFinding = useOpenFinding(caseId);
  const differences = getFormDifferences(visit);

  if (Object.keys(differences).length > 0) {
    const { dayCount = plan.dayCount } = differences;
    return (
      <Banner tone="error" title={t('mismatch.title')} message={t('mismatch.message')}>
        <XStack flexWrap="wrap" gap="$sm" marginTop="$xs">
          <Button label={t('mismatch.keepPlan')} variant="outline" isCompact onPress={onUpdateForm} />
          {dayCount >= 1 && dayCount <= MAX_VISIT_DAY_COUNT && (
            <Button
              label={t('mismatch.keepForm')}
              variant="outline"
              isCompact
              onPress={() => onChangeSettings(differences)}
            />
          )}
        </XStack>
      </Banner>
    );
  }
  if (!origin) {
    return (
      <Banner
        tone="warning"
        title={t('unknownHome.title')}
        message={t('unknownHome.message')}
        actionLabel={t('unknownHome.action')}
        onPress={() => openFinding({ fieldKey: `${visit.inviterPrefix}postalCode` })}
      />
    );
  }
  if (origin.postalCode !== plan.postalCode) {
    return (
      <Banner
        tone="warning"
        icon="map-pin"
        title={t('moved.title')}
        message={t('moved.message')}
        actionLabel={t('moved.action')}
        onPress={() => onChangeSettings(visit.suggestedAirportChanges)}
      />
    );
  }
  return plan.isConfirmed ? null : <Banner icon="lightbulb" message={t('draftNotice')} />;
}
