import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components/index.js';
import { NoticeCard } from './NoticeCard.js';

/**
 * @param {import('../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation('settings');
  return (
    <Screen testID="privacy-screen" title={t('privacy.title')}>
      <NoticeCard icon="lock" textKey="privacy.parts.stored" />
      <NoticeCard icon="eye" textKey="privacy.parts.shared" />
      <NoticeCard icon="eye-off" textKey="privacy.parts.myNumber" />
      <NoticeCard icon="camera" textKey="privacy.parts.photos" />
      <NoticeCard icon="triangle-alert" textKey="privacy.parts.crashes" />
      <NoticeCard icon="settings" textKey="privacy.parts.control" />
      <Button
        label={t('export.title')}
        icon="download"
        variant="outline"
        onPress={() => navigation.navigate('DataExport')}
      />
    </Screen>
  );
}
