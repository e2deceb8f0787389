import { getDisplayValue } from '@sorotta/domain/fields/formatValue.js';
import { countEditedDays } from '@sorotta/domain/itinerary/editPlan.js';
import { SETTING_FIELDS } from '@sorotta/domain/itinerary/planFields.js';
import { MAX_VISIT_DAY_COUNT } from '@sorotta/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { Banner, Button, XStack } from '../../components/index.js';
import { useOpenFinding } from '../../hooks/useOpenFinding.js';
import { useLanguage } from '../../i18n/useLanguage.js';

function getFormDifferences({ plan, formSettings }) {
  return Object.fromEntries(
    Object.entries(formSettings)
      .filter(([property, value]) => value && value !== String(plan[property]))
      .map(([property, value]) => [property, property === 'dayCount' ? Number(value) : value]),
  );
}

function describeDifference(property, { plan, formSettings }, language) {
  const field = SETTING_FIELDS[property];
  const formatSetting = (settings) =>
    getDisplayValue({ field, options: field.options, value: String(settings[property]) }, language);
  return { name: field.label[language], planValue: formatSetting(plan), formValue: formatSetting(formSettings) };
}

/**
 * The one thing that the plan needs next, if any.
 *
 * @param {{ caseId: string, visit: import('./useVisitPlan.js').VisitPlan,
 *   onChangeSettings: (changes: Partial<import('@sorotta/domain/itinerary/types.js').PlanSettings>) => void,
 *   onUpdateForm: () => void, onSelectDays: (indexes: number[]) => void }} props
 * @returns {import('react').ReactElement | null}
 */
export function PlanNotices({ caseId, visit, onChangeSettings, onUpdateForm, onSelectDays }) {
  const { plan, origin } = visit;
  const { t } = useTranslation('itinerary');
  const language = useLanguage();
  const openFinding = useOpenFinding(caseId);
  const differences = getFormDifferences(visit);

  if (Object.keys(differences).length > 0) {
    const { dayCount = plan.dayCount } = differences;
    const lines = Object.keys(differences).map((property) =>
      t('mismatch.difference', describeDifference(property, visit, language)),
    );
    return (
      <Banner tone="error" title={t('mismatch.title')} message={[...lines, t('mismatch.question')].join('\n')}>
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
  const finding = visit.dayFindings.find(({ severity }) => severity === 'error') ?? visit.dayFindings[0];
  if (finding && (plan.isConfirmed || countEditedDays(plan) > 0)) {
    const { index } = visit.days.find(({ date }) => date === finding.date);
    return (
      <Banner
        tone={finding.severity}
        title={finding.title}
        actionLabel={t('common:edit')}
        onPress={() => onSelectDays([index])}
      />
    );
  }
  return plan.isConfirmed ? null : <Banner icon="lightbulb" message={t('draftNotice')} />;
}
