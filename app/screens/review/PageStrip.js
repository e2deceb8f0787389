import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Chip, IconTile, Skeleton, Text, Touchable, XStack, YStack } from '../../components/index.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { getContainedSize } from '../../services/documents/rectangles.js';
import { SPACE } from '../../theme/tokens.js';
import { useLayout } from '../../theme/useLayout.js';
import { PageDrawing } from './pages/PageDrawing.js';
import { SEVERITY_STYLES } from './severityStyles.js';

const THUMBNAIL_SIZE = { width: 136, height: 192 };
const SKELETON_COUNT = 7;
const MAX_CAPTION_SCALE = 1.3;

function findPageSeverity(page, tones) {
  const pageTones = page.answers.map(({ fieldKey, docCode }) => tones.get(fieldKey ?? docCode));
  return ['error', 'warning'].find((severity) => pageTones.includes(severity));
}

const Thumbnail = memo(function Thumbnail({ item: { page, pdfDocument }, tones }) {
  const { t } = useTranslation('review');
  const severity = page && findPageSeverity(page, tones);
  return (
    <YStack
      {...THUMBNAIL_SIZE}
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      overflow="hidden"
      borderRadius="$small"
      borderWidth={1}
      borderColor="$divider"
      backgroundColor="$card"
    >
      {page ? (
        <PageDrawing page={page} tones={tones} isThumbnail {...getContainedSize(page, THUMBNAIL_SIZE)} />
      ) : (
        <>
          <IconTile icon="file-text" tone="info" />
          <Text variant="caption" textAlign="center">
            {t('pdfPageCount', { count: pdfDocument.pages })}
          </Text>
        </>
      )}
      {severity && (
        <Chip
          {...SEVERITY_STYLES[severity]}
          label={t(`findings.action.${severity}`)}
          position="absolute"
          right={SPACE.xs}
          bottom={SPACE.xs}
          borderWidth={1}
          borderColor={`$${severity}`}
        />
      )}
    </YStack>
  );
});

/** The first page of a document carries its name, and each later page its number. */
function PageButton({ item, tones, ...props }) {
  const { isLargeText } = useLayout();
  const { t } = useTranslation('capture');
  const localize = useLocalizedText();
  const name = localize(item.entry.name);
  const isFirstPage = item.pageIndex === 0;
  const pageLabel = item.pdfDocument?.fileName ?? t('pages.numbered', { number: item.pageIndex + 1 });
  return (
    <Touchable width={THUMBNAIL_SIZE.width} gap="$xs" marginRight="$md" {...props}>
      <Thumbnail item={item} tones={tones} />
      <Text
        variant="caption"
        color={isFirstPage ? '$color' : undefined}
        numberOfLines={isLargeText ? 3 : 2}
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
      >
        {isFirstPage ? name : pageLabel}
      </Text>
    </Touchable>
  );
}

/**
 * The pages of the set, side by side.
 *
 * @param {{ preview: import('./useSetPreview.js').SetPreview, onOpen: (itemIndex: number) => void }} props
 * @returns {import('react').ReactNode}
 */
export function PageStrip({ preview: { items, tones, hasFailed, retry }, onOpen }) {
  const { t } = useTranslation('review');
  const gutter = useLayout().isWide ? 0 : SPACE.lg;

  if (hasFailed) {
    return <Banner tone="error" title={t('preview.failed')} actionLabel={t('common:retry')} onPress={retry} />;
  }
  if (!items) {
    return (
      <XStack role="progressbar" aria-label={t('common:loading')} gap="$md" marginRight={-gutter} overflow="hidden">
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <YStack key={index} gap="$sm">
            <Skeleton {...THUMBNAIL_SIZE} />
            <Skeleton width="70%" height={13} />
          </YStack>
        ))}
      </XStack>
    );
  }
  return (
    <YStack marginHorizontal={-gutter}>
      <FlashList
        horizontal
        data={items}
        extraData={tones}
        drawDistance={THUMBNAIL_SIZE.width}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingLeft: gutter, paddingRight: SPACE.xs }}
        renderItem={({ item, index }) => (
          <PageButton testID={`thumbnail-${index}`} item={item} tones={tones} onPress={() => onOpen(index)} />
        )}
      />
    </YStack>
  );
}
