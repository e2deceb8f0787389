import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/index.js';
import { NoticeCard } from './NoticeCard.js';

/**
 * @returns {import('react').ReactNode}
 */
export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen testID="privacy-screen" title={t('privacy.title')}>
      <NoticeCard icon="lock" textKey="privacy.parts.stored" />
      <NoticeCard icon="eye" textKey="privacy.parts.shared" />
      <NoticeCard icon="eye-off" textKey="privacy.parts.myNumber" />
      <NoticeCard icon="camera" textKey="privacy.parts.photos" />
      <NoticeCard icon="triangle-alert" textKey="privacy.parts.crashes" />
      <NoticeCard icon="settings" textKey="privacy.parts.control" />
    </Screen>
  );
}
