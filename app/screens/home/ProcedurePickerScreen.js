import { PROCEDURE_GROUPS } from '@sorotta/domain/procedures/groups.js';
import { PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { isProcedureSuitable } from '@sorotta/domain/procedures/suitability.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/index.js';
import { getShortName } from '../../components/members/memberText.js';
import { useMember } from '../../hooks/useMembers.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { GroupProcedures, ProcedureList } from './ProcedureList.js';

function MemberProcedures({ member, groups, onSelect }) {
  const { t } = useTranslation('home');
  const localize = useLocalizedText();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const procedures = PROCEDURES.filter((procedure) => isShowingAll || isProcedureSuitable(procedure, member));

  if (procedures.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('procedures.noneSuitableTitle')}
        message={t('procedures.noneSuitable')}
        actionLabel={t('procedures.showAll')}
        onAction={() => setIsShowingAll(true)}
      />
    );
  }
  return (
    <>
      {groups.map(({ code, title }) => (
        <ProcedureList
          key={code}
          title={localize(title)}
          procedures={procedures.filter(({ group }) => group === code)}
          onSelect={onSelect}
        />
      ))}
      {procedures.length < PROCEDURES.length && (
        <Button label={t('procedures.showAll')} variant="outline" onPress={() => setIsShowingAll(true)} />
      )}
    </>
  );
}

/**
 * Lists the procedures of `group`, or of every group. With `memberId`, it lists those that suit that member.
 *
 * @param {import('../../navigation/routes.js').ScreenProps<{ memberId?: string, group?: string } | undefined>} props
 * @returns {import('react').ReactNode}
 */
export function ProcedurePickerScreen({ navigation, route }) {
  const { memberId, group: groupCode } = route.params ?? {};
  const { t } = useTranslation('home');
  const localize = useLocalizedText();
  const member = useMember(memberId);
  const groups = PROCEDURE_GROUPS.filter(({ code }) => !groupCode || code === groupCode);

  if (member) {
    return (
      <Screen testID="procedure-picker-screen" title={t('procedures.titleForMember', { name: getShortName(member) })}>
        <MemberProcedures
          member={member}
          groups={groups}
          onSelect={({ code }) => navigation.navigate('Guide', { procedureCode: code, memberId })}
        />
      </Screen>
    );
  }
  return (
    <Screen testID="procedure-picker-screen" title={groupCode ? localize(groups[0].title) : t('procedures.choose')}>
      {groups.map(({ code, title }) => (
        <GroupProcedures key={code} groupCode={code} title={groupCode ? t('procedures.choose') : localize(title)} />
      ))}
    </Screen>
  );
}
