import { useTranslation } from 'react-i18next';
import { Banner } from './Banner.js';

/**
 * The banner that a screen shows while the device is offline. `message` says what is unavailable, and makes it a
 * warning.
 *
 * @param {{ message?: string }} props
 * @returns {import('react').ReactNode}
 */
export function OfflineNotice({ message }) {
  const { t } = useTranslation();
  return (
    <Banner
      testID="offline-notice"
      role="alert"
      tone={message ? 'warning' : 'info'}
      icon="wifi-off"
      message={message ?? t('offline')}
    />
  );
}
