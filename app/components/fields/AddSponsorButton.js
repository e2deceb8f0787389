import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { Button } from '../Button.js';

/**
 * Opens the member form, and selects the person who is added there.
 *
 * @param {{ caseId: string, field: import('@sorotta/domain/fields/types.js').Field,
 *   options: import('@sorotta/domain/fields/types.js').Option[], onSelect: (memberId: string) => void }} props
 * @returns {import('react').ReactNode}
 */
export function AddSponsorButton({ caseId, field, options, onSelect }) {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const initialValues = useResolvedCase(caseId, field.getNewMemberValues);
  const [previousIds, setPreviousIds] = useState(null);
  const memberIds = options.map(({ value }) => value);
  const addedId = previousIds && memberIds.find((memberId) => !previousIds.includes(memberId));

  useEffect(() => {
    if (addedId) {
      setPreviousIds(null);
      onSelect(addedId);
    }
  }, [addedId, onSelect]);

  function openMemberForm() {
    setPreviousIds(memberIds);
    navigation.navigate('MemberEdit', { initialValues });
  }

  return (
    <Button
      testID="add-sponsor"
      label={t('addMember')}
      icon="user-plus"
      variant="outline"
      isCompact
      onPress={openMemberForm}
    />
  );
}
