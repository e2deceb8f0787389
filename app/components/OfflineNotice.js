import { useTranslation } from 'react-i18next';
import { Banner } from './Banner.js';

/**
 * The banner that a screen shows while the device is offline. `message` says what is unavailable.
 *
 * @param {{ message?: string }} props
 * @returns {import('react').ReactNode}
 */
export function OfflineNotice({ message }) {
  const { t } = useTranslation();
  return (
    <Banner testID="offline-notice" role="alert" tone="warning" icon="wifi-off" message={message ?? t('offline')} />
  );
}
