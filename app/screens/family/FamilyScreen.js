import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Grid, OfflineNotice, Screen, Text } from '../../components/index.js';
import { useExpiringMembers } from '../../hooks/useExpiringMembers.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useServices } from '../../hooks/useServices.js';
import { useLayout } from '../../theme/useLayout.js';
import { MemberCard } from './MemberCard.js';

/**
 * @param {import('../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function FamilyScreen({ navigation }) {
  const { t } = useTranslation('family');
  const { sync } = useServices();
  const { isWide } = useLayout();
  const isOnline = useIsOnline();
  const members = useMembers();
  const expiringMemberIds = useExpiringMembers().map(({ member }) => member.id);
  const addMember = () => navigation.navigate('MemberEdit');

  return (
    <Screen testID="family-screen" title={t('title')} isWide onRefresh={sync.synchronize}>
      {!isOnline && <OfflineNotice />}
      {members.length === 0 ? (
        <EmptyState
          illustration="family"
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('addSelf')}
          onAction={addMember}
        >
          <Button
            label={t('capture:scanMember')}
            icon="scan-line"
            variant="text"
            onPress={() => navigation.navigate('ScanMember')}
          />
        </EmptyState>
      ) : (
        <>
          <Text variant="secondary">{t('description')}</Text>
          <Grid columnCount={isWide ? 2 : 1}>
            {members.map((member) => (
              <MemberCard
                key={member.id}
                member={member}
                isExpiring={expiringMemberIds.includes(member.id)}
                onPress={() => navigation.navigate('ProcedurePicker', { memberId: member.id })}
                onEdit={() => navigation.navigate('MemberEdit', { memberId: member.id })}
              />
            ))}
          </Grid>
          <Button
            label={t('addMember')}
            icon="user-plus"
            alignSelf={isWide ? 'flex-start' : 'stretch'}
            onPress={addMember}
          />
        </>
      )}
    </Screen>
  );
}
