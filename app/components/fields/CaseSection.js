import { View } from 'react-native';
import { useCaseProgress, useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { useLayout } from '../../theme/useLayout.js';
import { Banner } from '../Banner.js';
import { Card } from '../Card.js';
import { Chip } from '../Chip.js';
import { ListRow } from '../ListRow.js';
import { YStack } from '../Stacks.js';
import { Text } from '../Text.js';
import { useScrollIntoView } from '../useScrollIntoView.js';
import { CaseFields } from './CaseFields.js';

function findSection({ sections }, sectionKey) {
  return sections.find(({ section }) => section.key === sectionKey);
}

function getTallyTone({ doneCount, isComplete }) {
  if (doneCount === 0) {
    return 'neutral';
  }
  return isComplete ? 'primary' : 'warning';
}

/**
 * A section's title and its count of answered questions.
 *
 * @param {Partial<Parameters<typeof ListRow>[0]> & { caseId: string, sectionKey: string }} props
 * @returns {import('react').ReactNode}
 */
export function SectionHeader({ caseId, sectionKey, ...rowProps }) {
  const localize = useLocalizedText();
  const { isLargeText } = useLayout();
  const section = useResolvedCase(caseId, (resolvedCase) => findSection(resolvedCase, sectionKey)?.section);
  const tally = useCaseProgress(caseId, ({ sections }) => sections[sectionKey]);
  if (!section) {
    return null;
  }
  const tone = getTallyTone(tally);
  const tallyChip = tally.totalCount > 0 && (
    <Chip tone={tone} label={`${tally.doneCount}/${tally.totalCount}`} marginTop={isLargeText ? '$xs' : 0} />
  );

  return (
    <ListRow
      testID={`section-${sectionKey}`}
      icon={section.icon}
      tone={tone}
      title={localize(section.title)}
      subtitle={localize(section.summary)}
      trailing={!isLargeText && tallyChip}
      {...rowProps}
    >
      {isLargeText && tallyChip}
    </ListRow>
  );
}

/** The first of several lines is the note's heading. */
function SectionNote({ caseId, sectionKey }) {
  const localize = useLocalizedText();
  const note = useResolvedCase(caseId, (resolvedCase) =>
    findSection(resolvedCase, sectionKey)?.section.getNote?.(resolvedCase),
  );
  if (!note) {
    return null;
  }
  const [firstLine, ...otherLines] = localize(note).split('\n');
  if (otherLines.length === 0) {
    return <Banner message={firstLine} />;
  }
  return (
    <YStack gap="$xs" padding="$md" borderRadius="$input" backgroundColor="$infoTint">
      <Text variant="label" color="$info">
        {firstLine}
      </Text>
      <Text variant="secondary" color="$color">
        {otherLines.join('\n')}
      </Text>
    </YStack>
  );
}

/**
 * One section of a case as a card. With `onToggle`, its header expands and collapses it.
 *
 * @param {{ caseId: string, sectionKey: string, focusedFieldKey?: string, isExpanded?: boolean,
 *   shouldScrollIntoView?: boolean, onToggle?: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function CaseSection({
  caseId,
  sectionKey,
  focusedFieldKey,
  isExpanded = true,
  shouldScrollIntoView,
  onToggle,
}) {
  const fieldKeys = useResolvedCase(caseId, (resolvedCase) =>
    findSection(resolvedCase, sectionKey)?.items.map(({ fieldKey }) => fieldKey),
  );
  const viewRef = useScrollIntoView(shouldScrollIntoView);
  if (!fieldKeys) {
    return null;
  }
  return (
    <View ref={viewRef} collapsable={false}>
      <Card paddingVertical="$xs">
        <SectionHeader
          caseId={caseId}
          sectionKey={sectionKey}
          {...(onToggle && { 'aria-expanded': isExpanded, onPress: onToggle })}
        />
        {isExpanded && (
          <YStack
            gap="$lg"
            marginTop="$xs"
            paddingTop="$lg"
            paddingBottom="$md"
            borderTopWidth={1}
            borderColor="$divider"
          >
            <CaseFields caseId={caseId} fieldKeys={fieldKeys} focusedFieldKey={focusedFieldKey} />
            <SectionNote caseId={caseId} sectionKey={sectionKey} />
          </YStack>
        )}
      </Card>
    </View>
  );
}
