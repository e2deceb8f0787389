import { useNavigation } from '@react-navigation/native';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, PickerSheet, YStack } from '../../../components/index.js';
import { useCases } from '../../../hooks/useCases.js';
import { useMembers } from '../../../hooks/useMembers.js';
import { useRequestErrorToast } from '../../../hooks/useRequestErrorToast.js';
import { useServices } from '../../../hooks/useServices.js';
import { useLocalizedText } from '../../../i18n/useLocalizedText.js';
import { CaseRow } from './CaseRow.js';

function useCaseRegistration(threadId, onSuccess) {
  const { chat, sync, actions } = useServices();
  return useMutation({
    async mutationFn({ existingCaseId, newCase, isRemoval }) {
      const caseId = existingCaseId ?? actions.startCase(newCase);
      await sync.drainOutbox();
      await (isRemoval ? chat.unregisterCase(threadId, caseId) : chat.registerCase(threadId, caseId));
    },
    onSuccess,
    onError: useRequestErrorToast(),
  });
}

/**
 * Links an existing or a new case to a thread, or removes a link. In the advisor thread, a link shares the case.
 *
 * @param {{ thread: import('../../../services/chat/createChatStore.js').Thread, onClose: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function RegisterCaseSheet({ thread, onClose }) {
  const { t } = useTranslation('messages');
  const localize = useLocalizedText();
  const navigation = useNavigation();
  const members = useMembers();
  const registeredIds = thread.kind === 'advisor' ? thread.sharedCaseIds : [thread.caseProgress?.caseId];
  const caseIds = useCases((cases) =>
    cases.filter(({ id, state }) => state !== 'cancelled' || registeredIds.includes(id)).map(({ id }) => id),
  );
  const [newCase, setNewCase] = useState(null);
  const { mutate, isPending } = useCaseRegistration(thread.id, onClose);

  function startNewCase() {
    if (members.length > 0) {
      setNewCase({});
    } else {
      onClose();
      navigation.navigate('MemberEdit', {});
    }
  }

  if (newCase?.procedureCode) {
    return (
      <PickerSheet
        isOpen
        title={t('register.chooseMember')}
        options={members.map((member) => ({ value: member.id, label: getFullName(member) }))}
        onSelect={(memberId) => mutate({ newCase: { ...newCase, memberId } })}
        onClose={() => setNewCase(null)}
      />
    );
  }
  if (newCase) {
    return (
      <PickerSheet
        isOpen
        title={t('register.chooseProcedure')}
        options={PROCEDURES.map(({ code, title }) => ({ value: code, label: localize(title), japaneseName: title.ja }))}
        onSelect={(procedureCode) => setNewCase({ procedureCode })}
        onClose={() => setNewCase(null)}
      />
    );
  }
  return (
    <BottomSheet
      isOpen
      title={t('menu.register')}
      subtitle={t(`register.description.${thread.kind}`)}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('register.newCase')}
          isLoading={isPending}
          onPress={startNewCase}
        />
      }
      onClose={onClose}
    >
      <YStack>
        {caseIds.map((caseId) => {
          const isRemoval = registeredIds.includes(caseId);
          return (
            <CaseRow
              key={caseId}
              caseId={caseId}
              {...(isRemoval && { icon: 'check', tone: 'primary' })}
              actionLabel={t(isRemoval ? 'register.remove' : 'register.add')}
              isDisabled={isPending}
              onPress={() => mutate({ existingCaseId: caseId, isRemoval })}
            />
          );
        })}
      </YStack>
    </BottomSheet>
  );
}
