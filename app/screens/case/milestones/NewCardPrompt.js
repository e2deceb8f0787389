import { MEMBER_FIELDS } from '@sorotta/domain/members/memberFields.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useToast } from '../../../components/index.js';
import { useActions } from '../../../hooks/useActions.js';
import { useMember } from '../../../hooks/useMembers.js';
import { useResolvedCase } from '../../../hooks/useResolvedCase.js';
import { FieldsSheet } from '../../../components/fields/FieldsSheet.js';

function getCardKey({ cardExpiry, cardNumber }) {
  return [cardExpiry, cardNumber].join();
}

// A procedure takes a resident's face photo exactly when it ends in a new card.
function selectFiledCard({ applicant, input, procedure }) {
  const hasFacePhoto = procedure.documents.some(({ captureShape }) => captureShape === 'face');
  return {
    memberId: applicant.id,
    cardKey: getCardKey(input.applicant),
    isStatusKept: procedure.group === 'renewal',
    isReplaced: hasFacePhoto && applicant.livesAbroad !== 'yes',
  };
}

/**
 * After a grant, asks for the new card's details until the member's card differs from the one that was filed.
 *
 * @param {{ caseId: string, isInitiallyOpen: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function NewCardPrompt({ caseId, isInitiallyOpen }) {
  const { t } = useTranslation('send');
  const { saveMember } = useActions();
  const showToast = useToast();
  const filedCard = useResolvedCase(caseId, selectFiledCard);
  const member = useMember(filedCard.memberId);
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (!member || !filedCard.isReplaced || getCardKey(member) !== filedCard.cardKey) {
    return null;
  }

  // A new expiry date also ends the old period of stay. A card reissued with the same date keeps it.
  function saveCard(values) {
    const isSameStay = values.cardExpiry === member.cardExpiry;
    const stay = isSameStay ? { periodOfStay: values.periodOfStay || member.periodOfStay || '' } : { stayExpiry: '' };
    saveMember({ id: member.id, ...values, ...stay });
    showToast(t('newCard.saved'));
  }

  const fields = [
    { ...MEMBER_FIELDS.cardExpiry, dateRule: 'future' },
    { ...MEMBER_FIELDS.status, defaultValue: filedCard.isStatusKept ? member.status : '' },
    { ...MEMBER_FIELDS.cardNumber, isOptional: true },
    { ...MEMBER_FIELDS.periodOfStay, hint: undefined, isOptional: true },
  ];
  return (
    <>
      <Banner
        testID="new-card-prompt"
        tone="primary"
        icon="id-card"
        title={t('newCard.title')}
        message={t('newCard.description')}
        actionLabel={t('newCard.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FieldsSheet
          title={t('newCard.title')}
          subtitle={t('newCard.description')}
          fields={fields}
          submitLabel={t('common:save')}
          onSubmit={saveCard}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
