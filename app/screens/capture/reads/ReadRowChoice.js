import { formatPostalCode, getDisplayValue } from '@sorotta/domain/fields/formatValue.js';
import { normalizeValue } from '@sorotta/domain/fields/normalizeValue.js';
import { MEMBER_FIELDS } from '@sorotta/domain/members/memberFields.js';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceChip, ChoiceRow, Icon, Text, XStack, YStack } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { listNameSplits } from '../../../services/documents/photoReads.js';

const CHECKBOX_INDENT = 34;

function NameSplitChoice({ fullName, selectedSplit, onSplit }) {
  const { t } = useTranslation('capture');
  return (
    <YStack gap="$sm" marginLeft={CHECKBOX_INDENT} marginBottom="$md">
      <Text variant="label">{t('read.splitName')}</Text>
      <XStack role="radiogroup" aria-label={t('read.splitName')} flexWrap="wrap" gap="$sm">
        {listNameSplits(fullName).map((split) => (
          <ChoiceChip
            key={split.familyName}
            label={split.familyName}
            isSelected={split.familyName === selectedSplit?.familyName}
            onPress={() => onSplit(split)}
          />
        ))}
      </XStack>
    </YStack>
  );
}

/**
 * One value that was read, with a check box unless the member already has it.
 *
 * @param {{ row: import('../../../services/documents/photoReads.js').ReadRow, isSelected: boolean,
 *   onToggle: () => void, onSplit?: (split: { familyName: string, givenName: string }) => void }} props
 * @returns {import('react').ReactNode}
 */
export function ReadRowChoice({ row, isSelected, onToggle, onSplit }) {
  const { t } = useTranslation('capture');
  const language = useLanguage();
  const today = useToday();
  const field = MEMBER_FIELDS[row.key];
  const label = field?.label[language] ?? t('read.name');

  function formatValue(rawValue) {
    const value = field && normalizeValue(field, rawValue, { today }).value;
    return getDisplayValue({ field, options: field?.options, rawValue, value }, language);
  }

  const postalPrefix = row.values?.postalCode ? `〒${formatPostalCode(row.values.postalCode)}\n` : '';
  if (row.status === 'same') {
    return (
      <XStack alignItems="center" gap="$md" paddingVertical="$md">
        <Icon name="check" size={22} color="$primary" />
        <YStack flex={1}>
          <Text>{formatValue(row.readValue)}</Text>
          <Text variant="secondary">{t('read.matches', { label })}</Text>
        </YStack>
      </XStack>
    );
  }
  return (
    <YStack>
      <ChoiceRow
        role="checkbox"
        label={postalPrefix + formatValue(row.readValue)}
        hint={label}
        isSelected={isSelected}
        onPress={onToggle}
      />
      {row.status === 'different' && (
        <Chip
          tone="warning"
          icon="triangle-alert"
          label={t(isSelected ? 'read.replaces' : 'read.differs', { value: formatValue(row.currentValue) })}
          maxWidth="88%"
          marginLeft={CHECKBOX_INDENT}
          marginTop={-6}
          marginBottom="$md"
        />
      )}
      {onSplit && isSelected && (
        <NameSplitChoice fullName={row.readValue} selectedSplit={row.values} onSplit={onSplit} />
      )}
    </YStack>
  );
}
