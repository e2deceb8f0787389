import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  JapaneseName,
  Screen,
  Text,
  XStack,
  YStack,
} from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { useCaseExport } from '../../hooks/useCaseExport.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useOpenFinding } from '../../hooks/useOpenFinding.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { SPACE } from '../../theme/tokens.js';
import { PageSkeleton } from './pages/PageSkeleton.js';
import { ZoomablePage } from './pages/ZoomablePage.js';
import { useSetPreview } from './useSetPreview.js';

// The name is fixed under the page, and would otherwise take its height.
const MAX_NAME_SCALE = 1.4;

function AttachedPdf({ resolvedCase, item: { entry, pdfDocument } }) {
  const { t } = useTranslation('review');
  const { exportFile, isExporting } = useCaseExport(resolvedCase);
  const openPdf = () => exportFile({ entries: [{ ...entry, files: [pdfDocument] }], destination: 'print' });
  return (
    <EmptyState
      illustration="success"
      title={t('pdfPageCount', { count: pdfDocument.pages })}
      message={t('preview.pdfMessage', { name: pdfDocument.fileName })}
    >
      <Button
        variant="secondary"
        icon="external-link"
        label={t('preview.openPdf')}
        marginTop="$lg"
        isLoading={isExporting}
        onPress={openPdf}
      />
    </EmptyState>
  );
}

function PageStage(pageProps) {
  const [stage, setStage] = useState(null);

  function measureStage({ nativeEvent: { layout } }) {
    // A covered screen reports no size, and the page should keep its zoom meanwhile.
    if (layout.width > 0) {
      setStage({ width: layout.width, height: layout.height });
    }
  }

  return (
    <YStack testID="page-stage" flex={1} backgroundColor="$divider" onLayout={measureStage}>
      {stage && <ZoomablePage {...pageProps} stage={stage} />}
    </YStack>
  );
}

function PageControls({ name, itemIndex, itemCount, onStep }) {
  const { t } = useTranslation('review');
  const localize = useLocalizedText();
  return (
    <XStack alignItems="center" marginHorizontal={-SPACE.sm}>
      <IconButton
        icon="chevron-left"
        label={t('preview.previous')}
        isDisabled={itemIndex === 0}
        onPress={() => onStep(-1)}
      />
      <YStack flex={1} alignItems="center" aria-live="polite">
        <Text variant="strong" textAlign="center" maxFontSizeMultiplier={MAX_NAME_SCALE}>
          {localize(name)}
        </Text>
        <JapaneseName translatedName={localize(name)} textAlign="center" maxFontSizeMultiplier={MAX_NAME_SCALE}>
          {name.ja}
        </JapaneseName>
      </YStack>
      <IconButton
        icon="chevron-right"
        label={t('preview.next')}
        isDisabled={itemIndex === itemCount - 1}
        onPress={() => onStep(1)}
      />
    </XStack>
  );
}

function SetPages({ caseId, resolvedCase, entryId, itemIndex: initialIndex }) {
  const { t } = useTranslation('review');
  const localize = useLocalizedText();
  const openFinding = useOpenFinding(caseId);
  const { items, tones, hasFailed, retry } = useSetPreview(resolvedCase);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const screenProps = { testID: 'preview-screen', title: t('preview.title'), isWide: true };

  if (!items) {
    return (
      <Screen {...screenProps}>
        {hasFailed ? (
          <ErrorState title={t('preview.failed')} message={t('preview.failedMessage')} onRetry={retry} />
        ) : (
          <PageSkeleton />
        )}
      </Screen>
    );
  }

  const clampIndex = (index) => Math.min(Math.max(index, 0), items.length - 1);
  const itemIndex = clampIndex(selectedIndex ?? items.findIndex(({ entry }) => entry.id === entryId));
  const item = items[itemIndex];
  const turnPage = (pageStep) => setSelectedIndex(clampIndex(itemIndex + pageStep));
  const hasAnswers = item.page?.answers.some(({ fieldKey }) => tones.has(fieldKey));

  return (
    <Screen
      {...screenProps}
      isScrollable={!item.page}
      headerAccessory={
        <Text variant="secondary">{t('preview.position', { number: itemIndex + 1, total: items.length })}</Text>
      }
      headerContent={hasAnswers && <Text variant="secondary">{t('preview.hint')}</Text>}
      footer={<PageControls name={item.entry.name} itemIndex={itemIndex} itemCount={items.length} onStep={turnPage} />}
    >
      {item.page ? (
        <PageStage
          key={itemIndex}
          page={item.page}
          tones={tones}
          label={localize(item.entry.name)}
          onAnswerPress={openFinding}
          onSwipe={turnPage}
        />
      ) : (
        <AttachedPdf resolvedCase={resolvedCase} item={item} />
      )}
    </Screen>
  );
}

/**
 * Shows the set page by page, starting at `itemIndex` or at the first page of the manifest entry `entryId`.
 *
 * @param {{ route: { params: { caseId: string, itemIndex?: number, entryId?: string } } }} props
 * @returns {import('react').ReactNode}
 */
export function PreviewScreen({ route }) {
  const resolvedCase = useResolvedCase(route.params.caseId);
  return resolvedCase ? <SetPages {...route.params} resolvedCase={resolvedCase} /> : <MissingCaseScreen />;
}
