import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer, EmptyState, ListCard, ListRow, OfflineNotice, Screen, Section } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useCheckResult } from '../../hooks/useResolvedCase.js';
import { useServices } from '../../hooks/useServices.js';
import { OfficeThreadRow } from '../messages/offices/OfficeThreadRow.js';
import { ChangeList } from './ChangeList.js';
import { MissingItems } from './MissingItems.js';
import { SendFooter } from './SendFooter.js';
import { SlotPickerSheet } from './SlotPickerSheet.js';
import { useUnsentChanges } from './useUnsentChanges.js';

/**
 * The Send screen of a case that an office holds: additions and corrections.
 *
 * @param {{ caseRecord: import('@sorotta/domain/cases/types.js').CaseRecord,
 *   resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase }} props
 * @returns {import('react').ReactNode}
 */
export function SentSetView({ caseRecord: { id: caseId, officeId, state, snapshot }, resolvedCase }) {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const { sync } = useServices();
  const isOnline = useIsOnline();
  const { errors } = useCheckResult(caseId);
  const changes = useUnsentChanges(caseId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const fileCount = changes?.addedDocuments.length ?? 0;
  const hasCorrection = Boolean(changes) && changes.changedAnswers.length + changes.removedDocuments.length > 0;
  const request = { caseId, officeId, fileCount };
  // A correction carries the added files too, but unlike an addition it needs a case without errors.
  const isAdditionOffered = fileCount > 0 && (!hasCorrection || errors.length > 0);
  const footer = changes && (
    <>
      {isAdditionOffered && (
        <SendFooter
          request={{ ...request, kind: 'addition' }}
          resolvedCase={resolvedCase}
          label={t('addition.send', { count: fileCount })}
        />
      )}
      {hasCorrection && (
        <SendFooter
          request={{ ...request, kind: 'correction' }}
          resolvedCase={resolvedCase}
          errors={errors}
          label={t('correction.title')}
        />
      )}
    </>
  );

  return (
    <Screen testID="send-screen" title={t('title')} footer={footer} onRefresh={sync.synchronize}>
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {changes ? (
        <Section title={t('changes.title')} description={t('changes.description')}>
          <ChangeList resolvedCase={resolvedCase} {...changes} />
        </Section>
      ) : (
        <EmptyState
          testID="sent-summary"
          flexGrow={0}
          illustration="success"
          title={t(`case:headline.${state}`)}
          message={t(`summary.${state}`, { count: snapshot.documents.length })}
        />
      )}
      {hasCorrection && errors.length > 0 && (
        <MissingItems caseId={caseId} resolvedCase={resolvedCase} errors={errors} />
      )}
      <ListCard>
        <ListRow
          testID="add-files"
          icon="camera"
          tone="info"
          title={t('addition.title')}
          subtitle={t('addition.hint')}
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          icon="pen-line"
          tone="warning"
          title={t('correction.start')}
          subtitle={t('correction.hint')}
          onPress={() => navigation.navigate('Form', { caseId })}
        />
        <OfficeThreadRow officeId={officeId} />
      </ListCard>
      <Disclaimer procedure={resolvedCase.procedure} />
      {isPickerOpen && (
        <SlotPickerSheet
          caseId={caseId}
          onSelect={(docCode) => navigation.navigate('Capture', { caseId, docCode })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
