import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  Card,
  ChoiceRow,
  Disclaimer,
  OfflineNotice,
  Screen,
  Section,
  Text,
} from '../../components/index.js';
import { useOffices, useOfficeThread } from '../../hooks/useChat.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useCheckResult } from '../../hooks/useResolvedCase.js';
import { SPACE } from '../../theme/tokens.js';
import { ConsentTerms } from '../messages/offices/ConsentTerms.js';
import { OfficeCard } from '../messages/offices/OfficeCard.js';
import { OfficesPlaceholder } from '../messages/offices/OfficesPlaceholder.js';
import { MissingItems } from './MissingItems.js';
import { SEND_MUTATION_KEY, SendFooter } from './SendFooter.js';
import { SendHeader } from './SendHeader.js';

function OfficeChoice({ offices, selectedOffice, isDisabled, onSelect }) {
  const { t } = useTranslation('send');
  const [isOpen, setIsOpen] = useState(false);
  const changeButton = offices.length > 1 && !isDisabled && (
    <Button
      testID="change-office"
      isCompact
      variant="text"
      marginVertical={-10}
      marginHorizontal={-12}
      label={t('office.change')}
      onPress={() => setIsOpen(true)}
    />
  );

  function selectOffice({ id }) {
    setIsOpen(false);
    onSelect(id);
  }

  return (
    <Section title={t('office.title')} accessory={changeButton}>
      <OfficeCard office={selectedOffice}>
        <Text variant="caption" style={{ marginTop: -SPACE.xs }}>
          {t('office.priceNote')}
        </Text>
      </OfficeCard>
      <BottomSheet
        isOpen={isOpen}
        title={t('office.choose')}
        subtitle={t('office.priceNote')}
        onClose={() => setIsOpen(false)}
      >
        {offices.map((office) => (
          <OfficeCard
            key={office.id}
            office={office}
            role="radio"
            aria-checked={office === selectedOffice}
            isSelected={office === selectedOffice}
            borderWidth={1}
            borderColor="$divider"
            onPress={() => selectOffice(office)}
          />
        ))}
      </BottomSheet>
    </Section>
  );
}

/**
 * The Send screen of a case that no office holds.
 *
 * @param {{ caseRecord: import('@sorotta/domain/cases/types.js').CaseRecord,
 *   resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase }} props
 * @returns {import('react').ReactNode}
 */
export function UnsentSetView({ caseRecord: { id: caseId }, resolvedCase }) {
  const { t } = useTranslation('send');
  const isOnline = useIsOnline();
  const { errors } = useCheckResult(caseId);
  const isSending = useIsMutating({ mutationKey: SEND_MUTATION_KEY }) > 0;
  const officesQuery = useOffices();
  // Consent names one office, so choosing another one discards `hasConsent`.
  const [selection, setSelection] = useState({});
  const offices = officesQuery.data ?? [];
  const office = offices.find(({ id }) => id === selection.officeId) ?? offices[0];
  const thread = useOfficeThread(office?.id);
  const hasConsent = selection.hasConsent ?? Boolean(thread?.consentAt);
  const fileCount = resolvedCase.documentSlots.flatMap(({ files }) => files).length;

  const footer = office && (
    <SendFooter
      request={{ caseId, officeId: office.id, kind: 'set', fileCount }}
      resolvedCase={resolvedCase}
      errors={errors}
      label={t('sendSet', { office: office.name })}
      disabledReason={hasConsent || !isOnline ? undefined : t('consent.required')}
    />
  );
  return (
    <Screen
      testID="send-screen"
      variant="navy"
      title={t('title')}
      headerContent={<SendHeader caseId={caseId} resolvedCase={resolvedCase} isComplete={errors.length === 0} />}
      footer={footer}
    >
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {errors.length > 0 && <MissingItems caseId={caseId} resolvedCase={resolvedCase} errors={errors} />}
      {office ? (
        <>
          <OfficeChoice
            offices={offices}
            selectedOffice={office}
            isDisabled={isSending}
            onSelect={(officeId) => setSelection({ officeId })}
          />
          <Section title={t('consent.title')}>
            <Card gap="$lg">
              <ConsentTerms caseText={t('consent.caseContents', { count: fileCount })} />
              <ChoiceRow
                testID="send-consent"
                role="checkbox"
                hasBorder
                label={t('consent.agree', { office: office.name })}
                isSelected={hasConsent}
                isDisabled={isSending}
                onPress={() => setSelection({ officeId: office.id, hasConsent: !hasConsent })}
              />
            </Card>
          </Section>
        </>
      ) : (
        <OfficesPlaceholder query={officesQuery} />
      )}
      <Disclaimer procedure={resolvedCase.procedure} />
    </Screen>
  );
}
