import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { useTranslation } from 'react-i18next';
import { Chip, Icon, ListRow, Text, Touchable, YStack } from '../../components/index.js';

/**
 * @typedef {object} FindingGroupProps
 * @property {import('@sorotta/domain/check/types.js').Finding[]} findings All with the same code.
 * @property {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @property {(finding: import('@sorotta/domain/check/types.js').Finding) => void} onOpen
 */

function FindingGroup({ links, onOpen, ...rowProps }) {
  return (
    <YStack gap="$xs" paddingBottom="$md">
      <ListRow tone="error" paddingBottom="$sm" {...rowProps} />
      {links.map(({ finding, label, findingCount }) => (
        <Touchable
          key={finding.fieldKey ?? finding.docCode}
          testID={`finding-${finding.fieldKey ?? finding.docCode}`}
          flexDirection="row"
          alignItems="center"
          gap="$sm"
          paddingHorizontal="$md"
          paddingVertical="$sm"
          borderRadius="$input"
          backgroundColor="$background"
          onPress={() => onOpen(finding)}
        >
          <Text variant="label" flex={1}>
            {label}
          </Text>
          {findingCount && <Chip tone="error" alignSelf="center" label={String(findingCount)} />}
          <Icon name="chevron-right" size={18} color="$secondaryText" />
        </Touchable>
      ))}
    </YStack>
  );
}

/**
 * Blank answers, counted per section. Each link opens the section's first one.
 *
 * @param {FindingGroupProps} props
 * @returns {import('react').ReactNode}
 */
export function BlankAnswerGroup({ findings, resolvedCase, onOpen }) {
  const { t } = useTranslation('review');
  const locations = findings.map((finding) => describeFinding(finding, resolvedCase).location);
  const links = [...new Set(locations)].map((label) => ({
    label,
    finding: findings[locations.indexOf(label)],
    findingCount: locations.filter((location) => location === label).length,
  }));
  return (
    <FindingGroup
      icon="pen-line"
      title={t('findings.blankAnswers.title', { count: findings.length })}
      subtitle={t('findings.blankAnswers.reason')}
      links={links}
      onOpen={onOpen}
    />
  );
}

/**
 * @param {FindingGroupProps} props
 * @returns {import('react').ReactNode}
 */
export function MissingDocumentGroup({ findings, resolvedCase, onOpen }) {
  const { t } = useTranslation('review');
  return (
    <FindingGroup
      icon="file-plus"
      title={t('findings.missingDocuments.title', { count: findings.length })}
      subtitle={t('findings.missingDocuments.reason')}
      links={findings.map((finding) => ({ finding, label: describeFinding(finding, resolvedCase).name }))}
      onOpen={onOpen}
    />
  );
}
