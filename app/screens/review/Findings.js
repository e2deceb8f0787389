import { useNavigation } from '@react-navigation/native';
import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Icon, ListCard, ListRow, Section, Text, XStack, YStack } from '../../components/index.js';
import { useOpenFinding } from '../../hooks/useOpenFinding.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { BlankAnswerGroup, MissingDocumentGroup } from './FindingGroups.js';

const COLLAPSED_FINDING_COUNT = 5;
const GROUP_COMPONENTS = { field_required: BlankAnswerGroup, document_missing: MissingDocumentGroup };
const SEVERITY_STYLES = {
  error: { icon: 'circle-alert', tone: 'error' },
  warning: { icon: 'triangle-alert', tone: 'warning' },
  notice: { icon: 'info', tone: 'info' },
};

/** Errors that would repeat the same explanation share one. */
function listGroups(errors) {
  return Object.entries(GROUP_COMPONENTS)
    .map(([code, Group]) => ({ code, Group, findings: errors.filter((error) => error.code === code) }))
    .filter(({ findings }) => findings.length > 1);
}

function FindingRow({ finding, resolvedCase, onPress }) {
  const { t } = useTranslation('review');
  const { title, location, reason, remedy } = describeFinding(finding, resolvedCase);
  return (
    <ListRow
      testID={`finding-${finding.fieldKey ?? finding.docCode}`}
      {...SEVERITY_STYLES[finding.severity]}
      alignItems="flex-start"
      title={title}
      actionLabel={t(`findings.action.${finding.severity}`)}
      onPress={onPress}
    >
      {Boolean(location) && <Text variant="caption">{location}</Text>}
      <YStack gap={2} paddingTop="$xs">
        <Text variant="secondary">{reason}</Text>
        <Text variant="secondary" color="$color">
          {remedy}
        </Text>
      </YStack>
    </ListRow>
  );
}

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
            <XStack key={rule.code} gap="$md">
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
  const groups = listGroups(errors);
  const ungroupedFindings = findings.filter((finding) => !groups.some(({ code }) => code === finding.code));
  const shownFindings = isExpanded ? ungroupedFindings : ungroupedFindings.slice(0, COLLAPSED_FINDING_COUNT);
  const suggestsProfessional = findings.some((finding) => describeFinding(finding, resolvedCase).suggestsProfessional);
  const summary = [
    errors.length > 0 && t('findings.errorCount', { count: errors.length }),
    findings.length > errors.length && t('findings.otherCount', { count: findings.length - errors.length }),
  ].filter(Boolean);
  const renderFinding = (finding, index) => (
    <FindingRow key={index} finding={finding} resolvedCase={resolvedCase} onPress={() => openFinding(finding)} />
  );

  return (
    <Section title={summary.join(t('findings.separator')) || t('findings.none')}>
      <ListCard>
        {shownFindings.filter(({ severity }) => severity === 'error').map(renderFinding)}
        {groups.map(({ code, Group, ...group }) => (
          <Group key={code} {...group} resolvedCase={resolvedCase} onOpen={openFinding} />
        ))}
        {shownFindings.filter(({ severity }) => severity !== 'error').map(renderFinding)}
        {shownFindings.length < ungroupedFindings.length && (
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
