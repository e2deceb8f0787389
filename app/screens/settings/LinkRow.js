import { Icon, ListRow } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';

/**
 * A list row that opens `url` in the browser.
 *
 * @param {Parameters<typeof ListRow>[0] & { url: string }} props
 * @returns {import('react').ReactNode}
 */
export function LinkRow({ url, ...rowProps }) {
  const { links } = useServices().platform;
  return (
    <ListRow
      role="link"
      trailing={<Icon name="external-link" size={18} color="$secondaryText" />}
      onPress={() => links.openUrl(url)}
      {...rowProps}
    />
  );
}
