import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilingVenue } from '../../components/cases/FilingVenue.js';
import { ProcedureHeader } from '../../components/cases/ProcedureHeader.js';
import {
  Button,
  Card,
  Disclaimer,
  Icon,
  Screen,
  Section,
  Text,
  TwoColumns,
  XStack,
  YStack,
} from '../../components/index.js';
import { MemberPickerSheet } from '../../components/members/MemberPickerSheet.js';
import { useActions } from '../../hooks/useActions.js';
import { useOpenCase } from '../../hooks/useOpenCase.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { GuideDocuments } from './GuideDocuments.js';
import { GuideTerms } from './GuideTerms.js';
import { useGuideCase } from './useGuideCase.js';

function TextList({ title, texts = [], isNumbered = false }) {
  const localize = useLocalizedText();
  if (texts.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card gap="$lg">
        {texts.map((text, index) => (
          <XStack key={text.en} gap="$md">
            <YStack
              width={26}
              height={26}
              alignItems="center"
              justifyContent="center"
              borderRadius="$full"
              backgroundColor={isNumbered ? '$primaryTint' : '$infoTint'}
            >
              {isNumbered ? (
                <Text variant="label" color="$primary" allowFontScaling={false}>
                  {index + 1}
                </Text>
              ) : (
                <Icon name="lightbulb" size={16} color="$info" />
              )}
            </YStack>
            <Text flex={1}>{localize(text)}</Text>
          </XStack>
        ))}
      </Card>
    </Section>
  );
}

/**
 * @param {import('../../navigation/routes.js').ScreenProps<Parameters<typeof useGuideCase>[0]>} props
 * @returns {import('react').ReactNode}
 */
export function GuideScreen({ navigation, route }) {
  const { t } = useTranslation('guide');
  const localize = useLocalizedText();
  const actions = useActions();
  const openCase = useOpenCase();
  const { resolvedCase, isStored } = useGuideCase(route.params);
  const [isPickingMember, setIsPickingMember] = useState(false);
  const { procedure, applicant } = resolvedCase;

  function startCase(memberId) {
    setIsPickingMember(!memberId);
    if (!memberId) {
      return;
    }
    const newCase = { procedureCode: procedure.code, memberId };
    if (procedure.screener && !actions.findOpenCaseId(newCase)) {
      navigation.navigate('Screener', newCase);
    } else {
      openCase(actions.startCase(newCase));
    }
  }

  return (
    <Screen
      testID="guide-screen"
      variant="navy"
      isWide
      title={t('title')}
      headerContent={
        <ProcedureHeader procedure={procedure} applicant={applicant} description={localize(procedure.summary)} />
      }
      footer={
        isStored ? (
          <Button label={t('common:continue')} onPress={() => openCase(route.params.caseId)} />
        ) : (
          <Button label={t('start')} onPress={() => startCase(applicant.id)} />
        )
      }
    >
      <TwoColumns
        left={<GuideDocuments resolvedCase={resolvedCase} />}
        right={
          <>
            <FilingVenue context={resolvedCase} isDetailed />
            <GuideTerms resolvedCase={resolvedCase} />
            <TextList title={t('steps')} texts={procedure.filingSteps} isNumbered />
            <TextList title={t('notes')} texts={procedure.notes} />
            <Disclaimer procedure={procedure} />
          </>
        }
      />
      {isPickingMember && (
        <MemberPickerSheet procedure={procedure} onSelect={startCase} onClose={() => setIsPickingMember(false)} />
      )}
    </Screen>
  );
}
