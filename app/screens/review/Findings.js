import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Icon, ListCard, ListRow, Section, Text, XStack, YStack } from '../../components/index.js';
import { useOpenFinding } from '../../hooks/useOpenFinding.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { FindingGroup } from './FindingGroup.js';
import { groupFindings } from './groupFindings.js';

const COLLAPSED_GROUP_COUNT = 5;

function PassedRulesRow({ rules }) {
  const { t } = useTranslation('review');
  const localize = useLocalizedText();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('passed.title', { count: rules.length });
  return (
    <>
      <ListRow
        testID="passed-rules"
        icon="shield-check"
        tone="primary"
        title={title}
        subtitle={t('passed.subtitle')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <YStack gap="$md">
          {rules.map((rule) => (
            <XStack key={rule.code} alignItems="center" gap="$md">
              <Icon name="circle-check" color="$primary" />
              <Text flex={1}>{localize(rule.title)}</Text>
            </XStack>
          ))}
        </YStack>
      </BottomSheet>
    </>
  );
}

/**
 * The findings of the check, most serious first, and the rules that passed.
 *
 * @param {object} props
 * @param {string} props.caseId
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} props.resolvedCase
 * @param {import('@sorotta/domain/check/types.js').CheckResult} props.checkResult
 * @returns {import('react').ReactNode}
 */
export function Findings({ caseId, resolvedCase, checkResult: { errors, warnings, notices, passedRules } }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const openFinding = useOpenFinding(caseId);
  const [isExpanded, setIsExpanded] = useState(false);

  const findings = [...errors, ...warnings, ...notices];
  const groups = groupFindings(findings, resolvedCase);
  const shownGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_GROUP_COUNT);
  const suggestsProfessional = groups.some(([finding]) => finding.suggestsProfessional);
  const summary = [
    errors.length > 0 && t('findings.errorCount', { count: errors.length }),
    findings.length > errors.length && t('findings.otherCount', { count: findings.length - errors.length }),
  ].filter(Boolean);

  return (
    <Section title={summary.join(t('findings.separator')) || t('findings.none')}>
      <ListCard>
        {shownGroups.map((group, index) => (
          <FindingGroup key={index} findings={group} onOpen={openFinding} />
        ))}
        {shownGroups.length < groups.length && (
          <Button
            variant="text"
            icon="chevron-down"
            label={t('findings.showAll', { count: findings.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {suggestsProfessional && (
          <ListRow
            icon="scale"
            tone="accent"
            title={t('professional.title')}
            subtitle={t('professional.subtitle')}
            onPress={() => navigation.navigate('Offices')}
          />
        )}
        {passedRules.length > 0 && <PassedRulesRow rules={passedRules} />}
      </ListCard>
    </Section>
  );
}
