import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, YStack } from '../../components/index.js';
import { SPACE } from '../../theme/tokens.js';

const COLLAPSED_ITEM_COUNT = 3;
const PAGE_SIZE = 10;

/**
 * Mounts the first few of `children`, and another page of them on each request. Style props apply to their stack.
 *
 * @param {import('@tamagui/core').ViewProps & { children: import('react').ReactNode[] }} props
 * @returns {import('react').ReactNode}
 */
export function ExpandableList({ children, ...stackProps }) {
  const { t } = useTranslation('home');
  const [shownCount, setShownCount] = useState(COLLAPSED_ITEM_COUNT);
  return (
    <YStack>
      <YStack {...stackProps}>{children.slice(0, shownCount)}</YStack>
      {shownCount < children.length && (
        <Button
          label={t('showMore', { itemCount: children.length - shownCount })}
          icon="chevron-down"
          variant="text"
          isCompact
          marginBottom={-SPACE.md}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </YStack>
  );
}
