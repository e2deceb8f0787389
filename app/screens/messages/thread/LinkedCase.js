import { useNavigation } from '@react-navigation/native';
import { isCaseFinished } from '@sorotta/domain/cases/finalState.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '../../../components/index.js';
import { getShortName } from '../../../components/members/memberText.js';
import { useCase, useCases } from '../../../hooks/useCases.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useResolvedCase } from '../../../hooks/useResolvedCase.js';
import { MAX_BAR_FONT_SCALE } from '../conversation/ComposerNotice.js';
import { CASE_BAR_PROPS, ThreadCaseProgress } from '../conversation/ThreadCaseProgress.js';
import { RegisterCaseSheet } from './RegisterCaseSheet.js';

function CaseProgressLink({ caseId }) {
  const navigation = useNavigation();
  const caseProgress = useCase(caseId, ({ procedureCode, state, milestones }) => ({
    procedureCode,
    state,
    milestones,
  }));
  const applicantName = useResolvedCase(caseId, ({ applicant }) => getShortName(applicant));
  return (
    caseProgress && (
      <ThreadCaseProgress
        caseProgress={caseProgress}
        applicantName={applicantName}
        onPress={() => navigation.navigate('Case', { caseId })}
      />
    )
  );
}

// The assistant knows every open case, so its thread shows the latest one until another is registered.
function findShownCase(cases, { kind, caseProgress }) {
  const registeredCase = cases.find(({ id, state }) => id === caseProgress?.caseId && state !== 'cancelled');
  return registeredCase ?? cases.findLast((caseRecord) => kind === 'ai' && !isCaseFinished(caseRecord));
}

/**
 * The progress of the thread's case, or a prompt to register one.
 *
 * @param {{ thread: import('../../../services/chat/createChatStore.js').Thread }} props
 * @returns {import('react').ReactNode}
 */
export function LinkedCase({ thread }) {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const caseId = useCases((cases) => findShownCase(cases, thread)?.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {caseId && <CaseProgressLink caseId={caseId} />}
      {!caseId && isOnline && !thread.lockReason && (
        <Touchable
          {...CASE_BAR_PROPS}
          flexDirection="row"
          alignItems="center"
          gap="$md"
          onPress={() => setIsSheetOpen(true)}
        >
          <Text variant="secondary" flex={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('register.none')}
          </Text>
          <Text variant="label" color="$primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('register.add')}
          </Text>
        </Touchable>
      )}
      {isSheetOpen && <RegisterCaseSheet thread={thread} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
