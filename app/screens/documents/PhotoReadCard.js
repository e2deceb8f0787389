import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Text } from '../../components/index.js';
import { useReadAvailability } from '../capture/reads/useReadAvailability.js';

/**
 * Offers to fill the form from a photo, or says why that is not possible now.
 *
 * @param {{ hasBeenRead: boolean, onRead: () => void }} props A repeated read of the same photo needs no quota.
 * @returns {import('react').ReactNode}
 */
export function PhotoReadCard({ hasBeenRead, onRead }) {
  const { t } = useTranslation('documents');
  const { blocker, quotaText } = useReadAvailability();
  const isBlocked = blocker === 'offline' || (blocker === 'quota' && !hasBeenRead);

  return (
    <Card gap="$md">
      <ListRow
        icon={blocker === 'offline' ? 'wifi-off' : 'scan-line'}
        tone={isBlocked ? 'neutral' : 'info'}
        title={t(isBlocked ? `capture:read.${blocker}.title` : 'read.title')}
        subtitle={t(isBlocked ? 'read.blocked' : 'read.message')}
        paddingVertical={0}
      />
      <Button
        testID="read-photo"
        variant="secondary"
        label={t(hasBeenRead ? 'read.again' : 'read.start')}
        isDisabled={isBlocked}
        onPress={onRead}
      />
      {quotaText && (
        <Text variant="caption" textAlign="center">
          {quotaText}
        </Text>
      )}
    </Card>
  );
}
