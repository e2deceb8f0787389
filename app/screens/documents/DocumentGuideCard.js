import { isOriginalSubmitted } from '@sorotta/domain/documents/isOriginalSubmitted.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  BottomSheet,
  Card,
  Divider,
  Icon,
  JapaneseName,
  Text,
  Touchable,
  XStack,
  YStack,
} from '../../components/index.js';
import { SampleImage } from '../../components/samples/SampleImage.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { SPACE } from '../../theme/tokens.js';
import { useLayout } from '../../theme/useLayout.js';
import { SlotStateChip } from './SlotStateChip.js';

const MAX_SAMPLE_SIZE = 520;

function Fact({ icon, text, japaneseName }) {
  const { isLargeText } = useLayout();
  return (
    <XStack gap="$sm">
      {!isLargeText && <Icon name={icon} size={18} color="$secondaryText" />}
      <YStack flex={1}>
        <Text variant="secondary" color="$color">
          {text}
        </Text>
        <JapaneseName>{japaneseName}</JapaneseName>
      </YStack>
    </XStack>
  );
}

/**
 * Shows what a document looks like, where to get it, and the conditions that it must meet.
 *
 * @param {{ slot: import('@sorotta/domain/documents/types.js').DocumentSlot,
 *   procedure: import('@sorotta/domain/procedures/types.js').Procedure,
 *   checkResult: import('@sorotta/domain/check/types.js').CheckResult }} props
 * @returns {import('react').ReactNode}
 */
export function DocumentGuideCard({ slot, procedure, checkResult }) {
  const { t } = useTranslation('documents');
  const localize = useLocalizedText();
  const { width } = useWindowDimensions();
  const { isLargeText } = useLayout();
  const [isSampleOpen, setIsSampleOpen] = useState(false);
  const {
    sampleImage,
    hint,
    preparedBy,
    maxAgeMonths,
    captureShape,
    isOriginalShown,
    isUnconfirmed,
    mayShowMyNumber,
    alternatives,
  } = slot.template;

  return (
    <Card gap="$md">
      <XStack flexWrap="wrap" gap="$md" alignItems="center">
        <YStack padding="$xs" borderRadius="$input" backgroundColor="$neutralTint">
          <SampleImage name={sampleImage} size={112} />
          <Touchable
            aria-label={t('sample.enlarge')}
            style={StyleSheet.absoluteFill}
            alignItems="flex-end"
            justifyContent="flex-end"
            padding="$xs"
            onPress={() => setIsSampleOpen(true)}
          >
            <YStack padding="$xs" borderRadius="$full" backgroundColor="$card">
              <Icon name="zoom-in" size={16} />
            </YStack>
          </Touchable>
        </YStack>
        <YStack flexGrow={1} flexBasis={isLargeText ? '100%' : 0} gap="$xs">
          <Text variant="strong" language="ja">
            {slot.name.ja}
          </Text>
          <Text variant="secondary">{t(`sources.${preparedBy}`)}</Text>
          {slot.template.kind === 'attachment' && <SlotStateChip slot={slot} checkResult={checkResult} />}
        </YStack>
      </XStack>
      <Text>{localize(hint)}</Text>
      {maxAgeMonths && captureShape !== 'face' && (
        <Fact icon="calendar-clock" text={t('facts.maxAge', { count: maxAgeMonths })} />
      )}
      {isOriginalShown && <Fact icon="landmark" text={t('facts.original')} />}
      {isOriginalSubmitted(slot.template, procedure) && <Fact icon="landmark" text={t('facts.originalSubmitted')} />}
      {isUnconfirmed && <Fact icon="info" text={t('facts.unconfirmed')} />}
      {mayShowMyNumber && <Fact icon="eye-off" text={t('facts.myNumber')} />}
      {alternatives && (
        <>
          <Divider />
          <Text variant="label">{t('alternatives')}</Text>
          {alternatives.map((name) => (
            <Fact key={name.ja} icon="file-text" text={localize(name)} japaneseName={name.ja} />
          ))}
        </>
      )}
      <BottomSheet
        isOpen={isSampleOpen}
        title={localize(slot.name)}
        subtitle={t('sample.note')}
        onClose={() => setIsSampleOpen(false)}
      >
        <YStack alignItems="center" borderRadius="$large" backgroundColor="$neutralTint">
          <SampleImage
            name={sampleImage}
            size={Math.min(width - 2 * SPACE.lg, MAX_SAMPLE_SIZE)}
            label={localize(slot.name)}
          />
        </YStack>
      </BottomSheet>
    </Card>
  );
}
