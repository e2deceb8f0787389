import { CASE_STATE_ORDER } from '@sorotta/domain/cases/caseStates.js';
import { isCaseSubmitted, OFFICE_STATES } from '@sorotta/domain/sync/caseRules.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../theme/tokens.js';
import { YStack } from '../Stacks.js';
import { Text } from '../Text.js';

/**
 * @param {{ state: string, milestones: { state: string }[] }} caseProgress
 * @returns {boolean} Whether the case was filed without ever going to an office.
 */
export function isCaseFiledAlone(caseProgress) {
  return (
    isCaseSubmitted(caseProgress) &&
    ![caseProgress, ...caseProgress.milestones].some(({ state }) => OFFICE_STATES.includes(state))
  );
}

/**
 * The states of a case as a segmented bar. A case filed without an office has no office steps.
 *
 * @param {{ state: import('@sorotta/domain/cases/types.js').CaseState, finalState?: 'filed' | 'decided',
 *   isFiledAlone?: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function CaseStateSteps({ state, finalState = 'decided', isFiledAlone = false }) {
  const { t } = useTranslation('case');
  const procedureStates = CASE_STATE_ORDER.slice(0, CASE_STATE_ORDER.indexOf(finalState) + 1);
  const steps = procedureStates.filter((step) => !isFiledAlone || !OFFICE_STATES.includes(step));
  const currentIndex = steps.indexOf(state);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t(`states.${state}`)}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={currentIndex + 1}
      style={{ flexDirection: 'row', gap: SPACE.xs }}
    >
      {steps.map((step, index) => (
        <YStack key={step} flexGrow={1} flexShrink={1} minWidth="14%" gap={6}>
          <YStack height={5} borderRadius="$full" backgroundColor={index <= currentIndex ? '$primary' : '$divider'} />
          <Text
            variant="caption"
            {...(step === state && { color: '$color', weight: 'semibold' })}
            allowFontScaling={false}
          >
            {t(`states.${step}`)}
          </Text>
        </YStack>
      ))}
    </View>
  );
}
