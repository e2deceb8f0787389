import { getFinalState } from '@sorotta/domain/cases/finalState.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CaseStateSteps, isCaseFiledAlone } from '../../../components/cases/CaseStateSteps.js';
import { Chip, EmptyState, Skeleton, SkeletonList, Text, YStack } from '../../../components/index.js';
import { GradientHeader } from '../../../components/ScreenHeader.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { LoadFailure } from '../../messages/LoadFailure.js';
import { Tabs } from '../Tabs.js';
import { useSharedCase } from '../useConsoleQueries.js';
import { CaseActions } from './CaseActions.js';
import { CaseAnswers } from './CaseAnswers.js';
import { CaseFiles } from './CaseFiles.js';
import { CaseFindings } from './CaseFindings.js';
import { CaseHistory } from './CaseHistory.js';

/**
 * @typedef {{ sharedCase: import('../useConsoleQueries.js').SharedCase,
 *   resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase }} SharedCaseProps
 */

const VIEWS = { files: CaseFiles, answers: CaseAnswers, check: CaseFindings, history: CaseHistory };
const COLUMN_PROPS = { alignSelf: 'center', width: '100%', maxWidth: 900, paddingHorizontal: '$xl' };

// Staff read a file through its case, so each document carries the caseId.
function resolveSharedCase(caseId, caseInput) {
  return resolveCase({ ...caseInput, documents: caseInput.documents.map((document) => ({ ...document, caseId })) });
}

function SharedCaseView({ sharedCase }) {
  const { t } = useTranslation('console');
  const language = useLanguage();
  const [viewName, setViewName] = useState('files');
  const { caseId, caseInput, applicantName, state } = sharedCase;
  const resolvedCase = useMemo(() => resolveSharedCase(caseId, caseInput), [caseId, caseInput]);
  const checkResult = useMemo(() => checkCase(resolvedCase), [resolvedCase]);
  const findingCount = checkResult.errors.length + checkResult.warnings.length;
  const badges = { check: findingCount > 0 && <Chip tone="warning" alignSelf="center" label={String(findingCount)} /> };
  const { procedure } = resolvedCase;
  const deadline = isCaseEditable(sharedCase) && procedure.getFilingPeriod(resolvedCase).deadline;
  const details = [procedure.title[language], deadline && t('case:fileBy', { date: formatDate(deadline, language) })];
  const View = VIEWS[viewName];

  return (
    <ScrollView testID="shared-case">
      <GradientHeader columnProps={COLUMN_PROPS}>
        <YStack gap={2} paddingTop="$lg">
          <Text variant="title" role="heading" aria-level={2}>
            {applicantName}
          </Text>
          <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
        </YStack>
        {state === 'cancelled' ? (
          <Text variant="strong">{t('case:states.cancelled')}</Text>
        ) : (
          <CaseStateSteps
            state={state}
            finalState={getFinalState(procedure.code)}
            isFiledAlone={isCaseFiledAlone(sharedCase)}
          />
        )}
      </GradientHeader>
      <YStack {...COLUMN_PROPS} gap="$lg" paddingVertical="$lg">
        <CaseActions sharedCase={sharedCase} resolvedCase={resolvedCase} />
        <Tabs
          testIdPrefix="view-tab"
          tabs={Object.keys(VIEWS).map((name) => ({ name, label: t(`views.${name}`), badge: badges[name] }))}
          selectedName={viewName}
          onSelect={setViewName}
        />
        <View sharedCase={sharedCase} resolvedCase={resolvedCase} checkResult={checkResult} />
      </YStack>
    </ScrollView>
  );
}

function SharedCaseSkeleton() {
  return (
    <ScrollView>
      <GradientHeader columnProps={COLUMN_PROPS}>
        <YStack gap="$md" paddingVertical={20}>
          <Skeleton width={180} height={22} />
          <Skeleton width={260} />
        </YStack>
        <Skeleton height={5} />
      </GradientHeader>
      <YStack {...COLUMN_PROPS} gap="$lg" paddingVertical="$lg">
        <Skeleton width="60%" height={44} />
        <SkeletonList rowCount={5} />
      </YStack>
    </ScrollView>
  );
}

/**
 * @param {{ caseId: string }} props
 * @returns {import('react').ReactNode}
 */
export function SharedCasePane({ caseId }) {
  const { t } = useTranslation('console');
  const { data: sharedCase, error, refetch } = useSharedCase(caseId);
  if (error?.status === 404) {
    return (
      <EmptyState
        testID="case-unshared"
        illustration="locked"
        title={t('unshared.title')}
        message={t('unshared.message')}
      />
    );
  }
  if (!sharedCase) {
    return error ? <LoadFailure title={t('caseFailed')} onRetry={refetch} /> : <SharedCaseSkeleton />;
  }
  return <SharedCaseView sharedCase={sharedCase} />;
}
