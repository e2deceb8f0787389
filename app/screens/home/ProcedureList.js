import { useNavigation } from '@react-navigation/native';
import { PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, Text } from '../../components/index.js';
import { MemberPickerSheet } from '../../components/members/MemberPickerSheet.js';
import { useActions } from '../../hooks/useActions.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { getProcedureIcon } from './procedureIcons.js';

/** @typedef {import('@sorotta/domain/procedures/types.js').Procedure} Procedure */

function ProcedureSection({ title, procedures, onSelect }) {
  const localize = useLocalizedText();
  if (procedures.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {procedures.map((procedure) => (
        <Card
          key={procedure.code}
          testID={`procedure-${procedure.code}`}
          gap="$sm"
          padding={14}
          onPress={() => onSelect(procedure)}
        >
          <ListRow
            {...getProcedureIcon(procedure)}
            title={localize(procedure.title)}
            japaneseName={procedure.officialName}
            paddingVertical={0}
          />
          <Text variant="secondary">{localize(procedure.summary)}</Text>
        </Card>
      ))}
    </Section>
  );
}

/**
 * Lists `procedures` under `title`, with the card procedures in a second section.
 *
 * @param {{ title: string, procedures: Procedure[], onSelect: (procedure: Procedure) => void }} props
 * @returns {import('react').ReactNode}
 */
export function ProcedureList({ title, procedures, onSelect }) {
  const { t } = useTranslation('home');
  return (
    <>
      <ProcedureSection
        title={title}
        procedures={procedures.filter(({ isCardProcedure }) => !isCardProcedure)}
        onSelect={onSelect}
      />
      <ProcedureSection
        title={t('procedures.cardSection')}
        procedures={procedures.filter(({ isCardProcedure }) => isCardProcedure)}
        onSelect={onSelect}
      />
    </>
  );
}

/**
 * A group's procedures. Picking one and then a member starts or resumes that case and opens its guide.
 *
 * @param {{ groupCode: string, title: string }} props
 * @returns {import('react').ReactNode}
 */
export function GroupProcedures({ groupCode, title }) {
  const navigation = useNavigation();
  const actions = useActions();
  const [procedure, setProcedure] = useState(null);

  function openGuide(memberId) {
    const procedureCode = procedure.code;
    setProcedure(null);
    // A procedure with a screener gets its case from the screener, which the guide's Start button opens.
    const getCaseId = procedure.screener ? actions.findOpenCaseId : actions.startCase;
    navigation.navigate('Guide', {
      procedureCode,
      memberId,
      caseId: memberId && getCaseId({ procedureCode, memberId }),
    });
  }

  return (
    <>
      <ProcedureList
        title={title}
        procedures={PROCEDURES.filter(({ group }) => group === groupCode)}
        onSelect={setProcedure}
      />
      {procedure && (
        <MemberPickerSheet
          procedure={procedure}
          onSelect={openGuide}
          onReadGuide={() => openGuide()}
          onClose={() => setProcedure(null)}
        />
      )}
    </>
  );
}
