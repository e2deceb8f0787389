import { useIsFocused, useNavigation } from '@react-navigation/native';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { canHostVisit, isForApplicantAbroad, isProcedureSuitable } from '@sorotta/domain/procedures/suitability.js';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../hooks/useMembers.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { Button } from '../Button.js';
import { Chip } from '../Chip.js';
import { IconTile } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { BottomSheet } from '../overlay/BottomSheet.js';
import { YStack } from '../Stacks.js';
import { MemberAvatar } from './MemberAvatar.js';
import { getOptionLabel, getRelationLabel } from './memberText.js';

/**
 * Asks who the applicant of `procedure` is. It hides while the user adds a person, and returns with that person listed.
 *
 * @param {{ procedure: import('@sorotta/domain/procedures/types.js').Procedure, onSelect: (memberId: string) => void,
 *   onReadGuide?: () => void, onClose: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function MemberPickerSheet({ procedure, onSelect, onReadGuide, onClose }) {
  const { t } = useTranslation('home');
  const localize = useLocalizedText();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const members = useMembers();
  const isAbroad = isForApplicantAbroad(procedure);
  const suitableMembers = members.filter((member) => isProcedureSuitable(procedure, member));

  return (
    <BottomSheet
      isOpen={isFocused}
      title={t(isAbroad ? 'memberPicker.titleForArrival' : 'memberPicker.title')}
      subtitle={localize(procedure.title)}
      footer={
        onReadGuide && (
          <Button label={t('memberPicker.readGuide')} icon="book-open" variant="outline" onPress={onReadGuide} />
        )
      }
      onClose={onClose}
    >
      <YStack>
        {[...new Set([...suitableMembers, ...members])].map((member) => (
          <ListRow
            key={member.id}
            leading={<MemberAvatar member={member} />}
            title={getFullName(member)}
            subtitle={[localize(getRelationLabel(member)), localize(getOptionLabel(member, 'status'))]
              .filter(Boolean)
              .join(' · ')}
            borderBottomWidth={1}
            borderColor="$divider"
            onPress={() => onSelect(member.id)}
          >
            {canHostVisit(procedure, member) && <Chip tone="info" label={t('memberPicker.host')} marginTop="$xs" />}
            {!suitableMembers.includes(member) && <Chip label={t('memberPicker.unsuitable')} marginTop="$xs" />}
          </ListRow>
        ))}
        <ListRow
          leading={<IconTile icon="user-plus" size={44} />}
          title={t(members.length === 0 && !isAbroad ? 'family:addSelf' : 'family:addMember')}
          titleColor="$primary"
          paddingBottom={0}
          onPress={() =>
            navigation.navigate('MemberEdit', isAbroad ? { initialValues: { livesAbroad: 'yes' } } : undefined)
          }
        />
      </YStack>
    </BottomSheet>
  );
}
