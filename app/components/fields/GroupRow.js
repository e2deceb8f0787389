import { getDisplayValue } from '@sorotta/domain/fields/formatValue.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCheckResult, useResolvedCase } from '../../hooks/useResolvedCase.js';
import { RADIUS, SPACE } from '../../theme/tokens.js';
import { useColors } from '../../theme/useColors.js';
import { Chip } from '../Chip.js';
import { Icon } from '../Icon.js';
import { XStack } from '../Stacks.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { CaseField } from './CaseField.js';

const TITLE_KEYS = ['familyName', 'givenName'];

// A group may have 30 rows, and a plain view mounts faster than a Tamagui stack.
const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.input, borderWidth: 1, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  cells: { gap: SPACE.lg, padding: SPACE.md },
});

/**
 * @param {import('@sorotta/domain/fields/types.js').ResolvedField | undefined} cell
 * @returns {boolean} Whether `cell` has a value that its row's title does not show.
 */
export function hasSummaryValue(cell) {
  return Boolean(cell?.rawValue) && !TITLE_KEYS.includes(cell.field.key);
}

/** The row's first value, and how many of its cells have a finding. */
function CollapsedSummary({ caseId, fieldKeys }) {
  const { t } = useTranslation('fields');
  const firstValue = useResolvedCase(caseId, ({ fields, language }) => {
    const cell = fieldKeys.map((fieldKey) => fields.get(fieldKey)).find(hasSummaryValue);
    return cell && getDisplayValue(cell, language);
  });
  const findingCount = useCheckResult(caseId, ({ errors, warnings }) => {
    const findingKeys = new Set([...errors, ...warnings].map(({ fieldKey }) => fieldKey));
    return fieldKeys.filter((fieldKey) => findingKeys.has(fieldKey)).length;
  });

  return (
    <View style={styles.summary}>
      <Text variant="secondary">{firstValue}</Text>
      {findingCount > 0 && <Chip tone="warning" label={t('rows.toCheck', { findingCount })} />}
    </View>
  );
}

/**
 * One row of a group: its title, then `children`, then an input for each of `cells`. With `onToggle`, the title
 * expands and collapses it, and a collapsed row summarises the cells of `fieldKeys`.
 *
 * @param {import('./useRowExpansion.js').RowExpansion & { form: import('./useCaseField.js').CaseForm, title: string,
 *   cells: { fieldKey: string, nextFieldKey?: string, blankCell?: import('@sorotta/domain/fields/types.js').ResolvedField }[],
 *   accessory?: import('react').ReactNode, children?: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function GroupRow({ form, title, cells, fieldKeys, isExpanded, onToggle, accessory, children }) {
  const colors = useColors();
  const TitleContainer = onToggle ? Touchable : XStack;
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <View style={[styles.header, isExpanded && { backgroundColor: colors.neutralTint }]}>
        <TitleContainer
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap="$sm"
          minHeight="$target"
          paddingHorizontal="$md"
          paddingVertical="$sm"
          {...(onToggle && { 'aria-expanded': isExpanded, onPress: onToggle })}
        >
          {onToggle && <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={18} color="$secondaryText" />}
          <View style={styles.title}>
            <Text variant="label" {...(!onToggle && { role: 'heading', 'aria-level': 3 })}>
              {title}
            </Text>
            {!isExpanded && <CollapsedSummary caseId={form.caseId} fieldKeys={fieldKeys} />}
          </View>
        </TitleContainer>
        {isExpanded && accessory}
      </View>
      {isExpanded && (
        <View style={styles.cells}>
          {children}
          {cells.map(({ fieldKey, nextFieldKey, blankCell }) => (
            <CaseField
              key={fieldKey}
              form={form}
              fieldKey={fieldKey}
              nextFieldKey={nextFieldKey}
              blankCell={blankCell}
            />
          ))}
        </View>
      )}
    </View>
  );
}
