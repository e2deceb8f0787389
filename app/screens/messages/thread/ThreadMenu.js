import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ListRow, YStack } from '../../../components/index.js';
import { PhotoDestinationSheet } from './PhotoDestinationSheet.js';
import { RegisterCaseSheet } from './RegisterCaseSheet.js';

/**
 * The open menu of the message box.
 *
 * @param {{ thread: import('../../../services/chat/createChatStore.js').Thread, onClose: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function ThreadMenu({ thread, onClose }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const [step, setStep] = useState('menu');
  if (step === 'photo') {
    return <PhotoDestinationSheet threadId={thread.id} onClose={onClose} />;
  }
  if (step === 'register') {
    return <RegisterCaseSheet thread={thread} onClose={onClose} />;
  }

  const { lockReason, allowsPhotos } = thread;
  const lockTitle = lockReason && t(`locks.${lockReason}.title`);
  const hasNoAccess = lockReason === 'consent_required' || lockReason === 'plan_required';

  const renderStepRow = (nextStep, tileProps, disabledReason) => (
    <ListRow
      testID={`menu-${nextStep}`}
      title={t(`menu.${nextStep}`)}
      {...(disabledReason
        ? { icon: 'lock', tone: 'neutral', titleColor: '$secondaryText', subtitle: disabledReason }
        : { ...tileProps, subtitle: t(`menu.${nextStep}Hint`), onPress: () => setStep(nextStep) })}
    />
  );

  function openOffices() {
    onClose();
    navigation.navigate('Offices');
  }

  return (
    <BottomSheet isOpen title={t('menu.title')} onClose={onClose}>
      <YStack>
        {renderStepRow(
          'photo',
          { icon: 'camera', tone: 'warning' },
          allowsPhotos ? lockTitle : t('menu.photoAfterQuote'),
        )}
        {renderStepRow('register', { icon: 'files', tone: 'primary' }, hasNoAccess && lockTitle)}
        <ListRow
          icon="scale"
          tone="info"
          title={t('offices.title')}
          subtitle={t('offices.summary')}
          onPress={openOffices}
        />
      </YStack>
    </BottomSheet>
  );
}
