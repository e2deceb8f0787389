import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button, IconTile, SkeletonList, Text, YStack } from '../../../components/index.js';
import { SPACE } from '../../../theme/tokens.js';

const CONTENT_STYLE = { padding: SPACE.md };
const RENDERED_VIEWPORT_COUNT = 5;

function InboxNotice({ icon, tone = 'neutral', title, message, children, ...props }) {
  return (
    <YStack alignItems="center" gap="$md" paddingHorizontal="$lg" paddingVertical="$xxl" {...props}>
      <IconTile icon={icon} tone={tone} size={48} />
      <YStack gap="$xs" width="100%">
        <Text variant="strong" role="heading" aria-level={2} textAlign="center">
          {title}
        </Text>
        <Text variant="secondary" textAlign="center">
          {message}
        </Text>
      </YStack>
      {children}
    </YStack>
  );
}

/**
 * A virtualised, paged list. `isLoading` and `hasFailed` describe the request for the page after `items`.
 *
 * @template Item
 * @param {{ items: Item[], getKey: (item: Item) => string, renderRow: (item: Item) => import('react').ReactNode,
 *   emptyNotice: { icon: string, title: string, message: string }, isLoading: boolean, hasFailed: boolean,
 *   hasNextPage: boolean, onLoadNextPage: () => void, onRetry: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function InboxList({
  items,
  getKey,
  renderRow,
  emptyNotice,
  isLoading,
  hasFailed,
  hasNextPage,
  onLoadNextPage,
  onRetry,
}) {
  const { t } = useTranslation('console');

  function renderFooter() {
    if (isLoading) {
      return <SkeletonList rowCount={3} />;
    }
    if (hasFailed) {
      return (
        <InboxNotice
          role="alert"
          icon="circle-alert"
          tone="error"
          title={t('inbox.failed')}
          message={t('messages:loadFailed.message')}
        >
          <Button isCompact variant="outline" icon="refresh-cw" label={t('common:retry')} onPress={() => onRetry()} />
        </InboxNotice>
      );
    }
    return items.length === 0 ? <InboxNotice {...emptyNotice} /> : null;
  }

  return (
    <FlatList
      testID="inbox-list"
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <YStack paddingBottom="$sm">{renderRow(item)}</YStack>}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={CONTENT_STYLE}
      windowSize={RENDERED_VIEWPORT_COUNT}
      onEndReachedThreshold={1}
      onEndReached={() => hasNextPage && !isLoading && !hasFailed && onLoadNextPage()}
    />
  );
}
