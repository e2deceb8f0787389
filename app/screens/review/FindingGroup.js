import { useTranslation } from 'react-i18next';
import { Chip, Icon, ListRow, Text, Touchable, YStack } from '../../components/index.js';
import { useLayout } from '../../theme/useLayout.js';
import { SEVERITY_STYLES } from './severityStyles.js';

function getTestId({ fieldKey, docCode }) {
  return `finding-${fieldKey ?? docCode}`;
}

/** A document's name may already hold its person, who is also its location. */
function Location({ finding: { location }, label }) {
  return label.includes(location) ? null : <Text variant="caption">{location}</Text>;
}

/** Large text hides a row's icon, so the title takes the colour of the severity. */
function SeverityRow({ severity, ...rowProps }) {
  const { isLargeText } = useLayout();
  const { icon, tone } = SEVERITY_STYLES[severity];
  return <ListRow icon={icon} tone={tone} titleColor={isLargeText ? `$${tone}` : undefined} {...rowProps} />;
}

function FindingRow({ finding, onOpen }) {
  const { t } = useTranslation('review');
  const { severity, title, reason, remedy } = finding;
  return (
    <Touchable testID={getTestId(finding)} gap="$xs" paddingBottom="$md" onPress={() => onOpen(finding)}>
      <SeverityRow severity={severity} title={title} actionLabel={t(`findings.action.${severity}`)} paddingBottom="$xs">
        <Location finding={finding} label={title} />
      </SeverityRow>
      <Text variant="secondary">{reason}</Text>
      <Text variant="secondary" color="$color">
        {remedy}
      </Text>
    </Touchable>
  );
}

function FindingLink({ finding, label, findingCount, onOpen }) {
  return (
    <Touchable
      testID={getTestId(finding)}
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$sm"
      borderRadius="$input"
      backgroundColor="$background"
      onPress={() => onOpen(finding)}
    >
      <YStack flex={1}>
        <Text variant="label">{label}</Text>
        <Location finding={finding} label={label} />
      </YStack>
      {findingCount && <Chip tone="error" alignSelf="center" label={String(findingCount)} />}
      <Icon name="chevron-right" size={18} color="$secondaryText" />
    </Touchable>
  );
}

/** Blank answers are counted per section, and each link opens the section's first one. */
function listSectionLinks(findings) {
  return [...new Set(findings.map(({ location }) => location))].map((label) => {
    const sectionFindings = findings.filter(({ location }) => location === label);
    return { label, finding: sectionFindings[0], findingCount: sectionFindings.length };
  });
}

function describeGroup(findings, t) {
  const [{ code, reason, remedy }] = findings;
  const getHeading = (key) => ({
    title: t(`findings.${key}.title`, { count: findings.length }),
    subtitle: t(`findings.${key}.reason`),
  });
  if (code === 'field_required') {
    return { ...getHeading('blankAnswers'), links: listSectionLinks(findings) };
  }
  if (code === 'document_missing') {
    return { ...getHeading('missingDocuments'), links: findings.map((finding) => ({ finding, label: finding.name })) };
  }
  return { title: remedy, subtitle: reason, links: findings.map((finding) => ({ finding, label: finding.title })) };
}

/**
 * One finding in full, or several under their shared explanation.
 *
 * @param {{ findings: import('./groupFindings.js').DescribedFinding[],
 *   onOpen: (finding: import('./groupFindings.js').DescribedFinding) => void }} props
 * @returns {import('react').ReactNode}
 */
export function FindingGroup({ findings, onOpen }) {
  const { t } = useTranslation('review');
  if (findings.length === 1) {
    return <FindingRow finding={findings[0]} onOpen={onOpen} />;
  }
  const { links, ...heading } = describeGroup(findings, t);
  return (
    <YStack gap="$xs" paddingBottom="$md">
      <SeverityRow severity={findings[0].severity} {...heading} alignItems="flex-start" paddingBottom="$sm" />
      {links.map((link, index) => (
        <FindingLink key={index} {...link} onOpen={onOpen} />
      ))}
    </YStack>
  );
}
