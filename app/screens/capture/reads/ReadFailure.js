import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Chip, EmptyState, YStack } from '../../../components/index.js';
import { useReadAvailability } from './useReadAvailability.js';

const ILLUSTRATIONS = { offline: 'offline', quota: 'locked', unreadable: 'error', failed: 'error' };
const REASONS_BY_CODE = { network_unavailable: 'offline', quota_exceeded: 'quota', nothing_read: 'unreadable' };

/**
 * @param {{ code?: string }} error
 * @returns {keyof ILLUSTRATIONS}
 */
export function getFailureReason({ code }) {
  return REASONS_BY_CODE[code] ?? 'failed';
}

/**
 * Says why a photo was not read. Typing is always offered.
 *
 * @param {{ reason: keyof ILLUSTRATIONS, onType: () => void, onRetake?: () => void, onRetry?: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function ReadFailure({ reason, onType, onRetake, onRetry }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { blocker, quotaText } = useReadAvailability();
  const retryAction = { label: t('common:retry'), onPress: onRetry };
  const action = {
    offline: retryAction,
    failed: retryAction,
    unreadable: { label: t('review.retake'), onPress: onRetake },
    quota: { label: t('read.seePlan'), onPress: () => navigation.popTo('Tabs', { screen: 'Plan' }) },
  }[reason];

  return (
    <EmptyState
      illustration={ILLUSTRATIONS[reason]}
      title={t(`read.${reason}.title`)}
      message={t(`read.${reason}.message`)}
    >
      {blocker === 'quota' && <Chip alignSelf="center" icon="calendar" label={quotaText} />}
      <YStack alignSelf="stretch" gap="$sm" marginTop="$lg">
        <Button icon="pencil" label={t('read.typeInstead')} onPress={onType} />
        {action.onPress && <Button variant="outline" {...action} />}
      </YStack>
    </EmptyState>
  );
}
