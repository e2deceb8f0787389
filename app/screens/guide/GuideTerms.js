import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { formatAmount } from '@sorotta/domain/fields/formatValue.js';
import { getFee, summarizeFee } from '@sorotta/domain/procedures/fees.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Chip, ListCard, ListRow, Section, Text, XStack, YStack } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { useLayout } from '../../theme/useLayout.js';

function formatYen(amount, language) {
  return amount === undefined ? '–' : `¥${formatAmount(amount, language)}`;
}

function FeeRow({ label, counterText, onlineText, variant }) {
  const { isLargeText } = useLayout();
  return (
    <XStack
      flexWrap="wrap"
      alignItems="center"
      columnGap="$sm"
      paddingVertical={10}
      borderTopWidth={label ? 1 : 0}
      borderColor="$divider"
    >
      <YStack flexGrow={2} flexBasis={isLargeText ? '100%' : 0}>
        <Text variant="secondary" color="$color">
          {label}
        </Text>
      </YStack>
      <Text variant={variant} textAlign="right" flex={1}>
        {counterText}
      </Text>
      <Text variant={variant} textAlign="right" flex={1}>
        {onlineText}
      </Text>
    </XStack>
  );
}

function FeeSheet({ fee, ...sheetProps }) {
  const { t } = useTranslation('guide', { keyPrefix: 'terms' });
  const localize = useLocalizedText();
  const language = useLanguage();
  return (
    <BottomSheet title={t('fee')} {...sheetProps}>
      {fee.note && <Text>{localize(fee.note)}</Text>}
      {fee.bands.length > 0 && (
        <YStack>
          <FeeRow variant="caption" counterText={t('counter')} onlineText={t('online')} />
          {fee.bands.map(({ label, counterYen, onlineYen }, index) => (
            <FeeRow
              key={index}
              variant="label"
              label={localize(label)}
              counterText={formatYen(counterYen, language)}
              onlineText={formatYen(onlineYen, language)}
            />
          ))}
        </YStack>
      )}
    </BottomSheet>
  );
}

/**
 * The filing window, the fee and the usual processing time.
 *
 * @param {{ resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase }} props
 * @returns {import('react').ReactNode}
 */
export function GuideTerms({ resolvedCase }) {
  const { t } = useTranslation('guide', { keyPrefix: 'terms' });
  const localize = useLocalizedText();
  const [isFeeOpen, setIsFeeOpen] = useState(false);
  const { procedure, filingDate, language } = resolvedCase;
  const { opensOn, deadline } = procedure.getFilingPeriod(resolvedCase);
  const fee = getFee(procedure.feeSchedule, filingDate);
  const hasFeeDetails = Boolean(fee.note) || fee.bands.length > 0;

  return (
    <Section title={t('title')}>
      <ListCard>
        <ListRow
          icon="calendar"
          tone="warning"
          title={t('window')}
          subtitle={localize(procedure.filingWindow)}
          alignItems="flex-start"
        >
          <XStack flexWrap="wrap" columnGap="$xs">
            {opensOn && <Chip marginTop="$xs" label={t('opensOn', { date: formatDate(opensOn, language) })} />}
            {deadline && (
              <Chip marginTop="$xs" tone="warning" label={t('deadline', { date: formatDate(deadline, language) })} />
            )}
          </XStack>
        </ListRow>
        <ListRow
          testID="guide-fee"
          icon="japanese-yen"
          title={t('fee')}
          subtitle={localize(summarizeFee(fee))}
          {...(hasFeeDetails && { onPress: () => setIsFeeOpen(true) })}
        />
        {procedure.processingTime && (
          <ListRow
            icon="hourglass"
            tone="accent"
            title={t('processingTime')}
            subtitle={localize(procedure.processingTime)}
          />
        )}
      </ListCard>
      <FeeSheet fee={fee} isOpen={isFeeOpen} onClose={() => setIsFeeOpen(false)} />
    </Section>
  );
}
