import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, IconButton, Section, useConfirm } from '../../../components/index.js';
import { useRequestErrorToast } from '../../../hooks/useRequestErrorToast.js';
import { useServices } from '../../../hooks/useServices.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { ConsentTerms } from './ConsentTerms.js';
import { OfficeCard } from './OfficeCard.js';

/**
 * Opens the office's card and the consent given to it, which can be withdrawn there.
 *
 * @param {{ thread: import('../../../services/chat/createChatStore.js').Thread }} props
 * @returns {import('react').ReactNode} Nothing unless `thread` is with an office that has consent.
 */
export function OfficeDetailsButton({ thread: { office, consentAt, sharedCaseIds } }) {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const { chat } = useServices();
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => chat.withdrawConsent(office.id),
    onSuccess: () => setIsOpen(false),
    onError: useRequestErrorToast(),
  });
  if (!office || !consentAt) {
    return null;
  }

  async function confirmWithdrawal() {
    const request = {
      title: t('consent.withdrawTitle'),
      message: t('consent.withdrawMessage', { office: office.name }),
      confirmLabel: t('consent.withdraw'),
      isDestructive: true,
    };
    if (await confirm(request)) {
      mutate();
    }
  }

  return (
    <>
      <IconButton
        testID="office-details"
        icon="info"
        label={t('consent.details')}
        marginRight={-10}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        title={t('consent.details')}
        footer={
          <Button
            testID="withdraw-consent"
            variant="destructiveText"
            label={t('consent.withdraw')}
            isLoading={isPending}
            onPress={confirmWithdrawal}
          />
        }
        onClose={() => setIsOpen(false)}
      >
        <OfficeCard office={office} borderWidth={1} borderColor="$divider" />
        <Section title={t('consent.givenOn', { date: formatDate(getTokyoDate(new Date(consentAt)), language) })}>
          <ConsentTerms
            caseText={sharedCaseIds.length > 0 ? t('consent.sharedCases', { count: sharedCaseIds.length }) : undefined}
          />
        </Section>
      </BottomSheet>
    </>
  );
}
