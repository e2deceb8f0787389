import { getFinalState } from '@sorotta/domain/cases/finalState.js';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import { CaseStateSteps, isCaseFiledAlone } from '../../../components/cases/CaseStateSteps.js';
import { Icon, Text, Touchable, XStack, YStack } from '../../../components/index.js';
import { useLocalizedText } from '../../../i18n/useLocalizedText.js';
import { MAX_BAR_FONT_SCALE } from './ComposerNotice.js';

export const CASE_BAR_PROPS = {
  paddingHorizontal: '$lg',
  paddingVertical: 10,
  borderBottomWidth: 1,
  borderColor: '$divider',
  backgroundColor: '$card',
};

/**
 * The state of a thread's case, at the top of the thread.
 *
 * @param {{ caseProgress: import('../../case/milestones/MilestoneList.js').CaseProgress, applicantName?: string,
 *   onPress?: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function ThreadCaseProgress({ caseProgress, applicantName, ...pressProps }) {
  const localize = useLocalizedText();
  const Container = pressProps.onPress ? Touchable : YStack;
  return (
    <Container testID="thread-case-progress" gap="$sm" {...CASE_BAR_PROPS} {...pressProps}>
      <XStack alignItems="center" gap="$sm">
        <Text variant="label" flex={1} numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {[localize(getProcedure(caseProgress.procedureCode).title), applicantName].filter(Boolean).join(' · ')}
        </Text>
        {pressProps.onPress && <Icon name="chevron-right" size={18} color="$secondaryText" />}
      </XStack>
      <CaseStateSteps
        state={caseProgress.state}
        finalState={getFinalState(caseProgress.procedureCode)}
        isFiledAlone={isCaseFiledAlone(caseProgress)}
      />
    </Container>
  );
}
