import { useNavigation } from '@react-navigation/native';
import { MAX_MEMBER_COUNT } from '@sorotta/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, OfflineNotice, Screen, Text } from '../../components/index.js';
import { ScreenList } from '../../components/ScreenList.js';
import { useExpiringMembers } from '../../hooks/useExpiringMembers.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useServices } from '../../hooks/useServices.js';
import { MemberCard } from './MemberCard.js';

function FirstMemberPrompt() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="family"
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('addSelf')}
      onAction={() => navigation.navigate('MemberEdit')}
    >
      <Button
        label={t('capture:scanMember')}
        icon="scan-line"
        variant="text"
        onPress={() => navigation.navigate('ScanMember')}
      />
    </EmptyState>
  );
}

/**
 * @param {import('../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function FamilyScreen({ navigation }) {
  const { t } = useTranslation('family');
  const { sync } = useServices();
  const offlineNotice = !useIsOnline() && <OfflineNotice />;
  const members = useMembers();
  const expiringMemberIds = useExpiringMembers().map(({ member }) => member.id);
  const isAtLimit = members.length >= MAX_MEMBER_COUNT;
  const screenProps = { testID: 'family-screen', title: t('title'), isWide: true };

  if (members.length === 0) {
    return (
      <Screen {...screenProps} onRefresh={sync.synchronize}>
        {offlineNotice}
        <FirstMemberPrompt />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={
        <Button
          label={t('addMember')}
          icon="user-plus"
          isDisabled={isAtLimit}
          onPress={() => navigation.navigate('MemberEdit')}
        />
      }
    >
      <ScreenList
        items={members}
        header={
          <>
            {offlineNotice}
            {isAtLimit && <Banner message={t('form.limit', { limit: MAX_MEMBER_COUNT })} />}
            <Text variant="secondary">{t('description')}</Text>
          </>
        }
        renderItem={(member) => (
          <MemberCard
            member={member}
            isExpiring={expiringMemberIds.includes(member.id)}
            onPress={() => navigation.navigate('ProcedurePicker', { memberId: member.id })}
            onEdit={() => navigation.navigate('MemberEdit', { memberId: member.id })}
          />
        )}
        onRefresh={sync.synchronize}
      />
    </Screen>
  );
}
