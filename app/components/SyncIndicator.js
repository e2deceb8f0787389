import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';
import { useLayout } from '../theme/useLayout.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const STATUS_APPEARANCES = {
  saved: { icon: 'cloud', color: '$secondaryText' },
  syncing: { icon: 'cloud-upload', color: '$secondaryText' },
  waiting: { icon: 'cloud-off', color: '$secondaryText' },
  needsAttention: { icon: 'triangle-alert', color: '$warning' },
};

/**
 * The save status for a screen's header. It opens the Sync screen.
 *
 * @returns {import('react').ReactNode}
 */
export function SyncIndicator() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const isOnline = useIsOnline();
  const syncStatus = useSyncStatus();
  const status = syncStatus === 'waiting' && isOnline ? 'syncing' : syncStatus;
  const { icon, color } = STATUS_APPEARANCES[status];
  const label = t(`status.${status}`);

  return (
    <Touchable
      testID="sync-indicator"
      aria-label={label}
      flexDirection="row"
      alignItems="center"
      justifyContent="flex-end"
      gap={6}
      paddingLeft="$sm"
      onPress={() => navigation.navigate('Sync')}
    >
      <Icon name={icon} size={isLargeText ? 26 : 16} color={color} />
      {!isLargeText && (
        <Text variant="secondary" color={color}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
