import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.js';

const COLLAPSED_ITEM_COUNT = 4;
const PAGE_SIZE = 10;

/**
 * Mounts the first few of `children`, and another page of them on each request.
 *
 * @param {{ children: import('react').ReactNode[] }} props
 * @returns {import('react').ReactNode}
 */
export function ExpandableList({ children }) {
  const { t } = useTranslation('home');
  const [shownCount, setShownCount] = useState(COLLAPSED_ITEM_COUNT);
  return (
    <>
      {children.slice(0, shownCount)}
      {shownCount < children.length && (
        <Button
          label={t('showMore', { itemCount: children.length - shownCount })}
          icon="chevron-down"
          variant="text"
          isCompact
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
