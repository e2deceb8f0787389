import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { isCaseFinished } from '@sorotta/domain/cases/finalState.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { PROCEDURE_GROUPS } from '@sorotta/domain/procedures/groups.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice, Screen, Section, Text, TwoColumns, XStack, YStack } from '../../components/index.js';
import { getShortName } from '../../components/members/memberText.js';
import { SyncIndicator } from '../../components/SyncIndicator.js';
import { useCases } from '../../hooks/useCases.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useServices } from '../../hooks/useServices.js';
import { useToday } from '../../hooks/useToday.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { useLayout } from '../../theme/useLayout.js';
import { CaseCard } from './CaseCard.js';
import { ExpandableList } from './ExpandableList.js';
import { ExpiryBanners } from './ExpiryBanners.js';
import { GroupTiles } from './GroupTiles.js';
import { GroupProcedures } from './ProcedureList.js';

/** The header shows the newest case that needs the user, or else the newest that awaits others. */
function partitionCaseIds(cases) {
  const activeCases = cases.filter((caseRecord) => !isCaseFinished(caseRecord));
  const currentCase = activeCases.findLast(({ state }) => isInPreparation(state)) ?? activeCases.at(-1);
  const listIdsNewestFirst = (records) => records.map(({ id }) => id).reverse();
  return {
    currentId: currentCase?.id,
    otherIds: listIdsNewestFirst(activeCases.filter((caseRecord) => caseRecord !== currentCase)),
    pastIds: listIdsNewestFirst(cases.filter(isCaseFinished)),
  };
}

function HomeHeader({ caseId }) {
  const { t } = useTranslation('home');
  const { isWide } = useLayout();
  const date = formatDate(useToday(), useLanguage());
  const self = useMembers().find(({ relation }) => relation === 'self');
  const greeting = (
    <YStack gap={6}>
      <Text variant="display" role="heading">
        {self ? t('greeting', { name: getShortName(self) }) : t('greetingWithoutName')}
      </Text>
      {(!caseId || isWide) && <Text color="$secondaryText">{t('introduction')}</Text>}
    </YStack>
  );
  return (
    <YStack>
      <XStack alignItems="center" justifyContent="space-between" marginBottom={-4}>
        <Text variant="secondary">{date}</Text>
        <SyncIndicator />
      </XStack>
      {caseId ? <TwoColumns left={greeting} right={<CaseCard caseId={caseId} isProminent />} /> : greeting}
    </YStack>
  );
}

function CaseList({ title, caseIds }) {
  if (caseIds.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ExpandableList gap="$md">
        {caseIds.map((caseId) => (
          <CaseCard key={caseId} caseId={caseId} />
        ))}
      </ExpandableList>
    </Section>
  );
}

/**
 * @param {import('../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const localize = useLocalizedText();
  const { sync } = useServices();
  const { isWide } = useLayout();
  const isOnline = useIsOnline();
  const { currentId, otherIds, pastIds } = useCases(partitionCaseIds);
  const [groupCode, setGroupCode] = useState(PROCEDURE_GROUPS[0].code);
  const groupTitle = localize(PROCEDURE_GROUPS.find(({ code }) => code === groupCode).title);
  const otherCases = <CaseList title={t('otherCases')} caseIds={otherIds} />;

  // On a tablet, the groups stay near the top, beside their procedures.
  const mainColumn = (
    <>
      {!isOnline && <OfflineNotice />}
      <ExpiryBanners />
      {!isWide && otherCases}
      <Section title={t('question')}>
        {isWide ? (
          <GroupTiles selectedCode={groupCode} onSelect={setGroupCode} />
        ) : (
          <GroupTiles onSelect={(group) => navigation.navigate('ProcedurePicker', { group })} />
        )}
      </Section>
      {isWide && otherCases}
      <CaseList title={t('pastCases')} caseIds={pastIds} />
    </>
  );

  return (
    <Screen
      testID="home-screen"
      variant="navy"
      isWide
      headerContent={<HomeHeader caseId={currentId} />}
      onRefresh={sync.synchronize}
    >
      {isWide ? (
        <TwoColumns left={mainColumn} right={<GroupProcedures groupCode={groupCode} title={groupTitle} />} />
      ) : (
        mainColumn
      )}
    </Screen>
  );
}
