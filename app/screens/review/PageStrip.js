import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconTile, Skeleton, Text, Touchable, XStack, YStack } from '../../components/index.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { getContainedSize } from '../../services/documents/rectangles.js';
import { SPACE } from '../../theme/tokens.js';
import { PageDrawing } from './pages/PageDrawing.js';

const THUMBNAIL_SIZE = { width: 128, height: 181 };
const SKELETON_COUNT = 3;

const Thumbnail = memo(function Thumbnail({ item: { page, pdfDocument }, tones }) {
  const { t } = useTranslation('review');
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
    </YStack>
  );
});

/**
 * The pages of the set, side by side.
 *
 * @param {{ preview: import('./useSetPreview.js').SetPreview, onOpen: (itemIndex: number) => void }} props
 * @returns {import('react').ReactNode}
 */
export function PageStrip({ preview: { items, tones, hasFailed, retry }, onOpen }) {
  const { t } = useTranslation('review');
  const localize = useLocalizedText();

  if (hasFailed) {
    return <Banner tone="error" title={t('preview.failed')} actionLabel={t('common:retry')} onPress={retry} />;
  }
  if (!items) {
    return (
      <XStack role="progressbar" aria-label={t('common:loading')} gap="$md" marginRight={-SPACE.lg} overflow="hidden">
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
    <YStack marginHorizontal={-SPACE.lg}>
      <FlashList
        horizontal
        data={items}
        extraData={tones}
        drawDistance={THUMBNAIL_SIZE.width}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingLeft: SPACE.lg, paddingRight: SPACE.xs }}
        renderItem={({ item, index }) => (
          <Touchable
            testID={`thumbnail-${index}`}
            width={THUMBNAIL_SIZE.width}
            gap="$xs"
            marginRight="$md"
            onPress={() => onOpen(index)}
          >
            <Thumbnail item={item} tones={tones} />
            <Text variant="caption" numberOfLines={2}>
              {localize(item.entry.name)}
            </Text>
          </Touchable>
        )}
      />
    </YStack>
  );
}
