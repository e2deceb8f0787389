import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Grid,
  ListRow,
  Text,
  Touchable,
  useConfirm,
  XStack,
  YStack,
} from '../../components/index.js';
import { useActions } from '../../hooks/useActions.js';
import { useRequestErrorToast } from '../../hooks/useRequestErrorToast.js';
import { useServices } from '../../hooks/useServices.js';
import { getStoredFileName } from '../../services/storage/accountPaths.js';
import { describeRejection } from './describeRejection.js';
import { useMutationDescription } from './useMutationDescription.js';

function IssueHeading({ subject, ...rowProps }) {
  return <ListRow tone="warning" subtitle={subject} alignItems="flex-start" paddingVertical={0} {...rowProps} />;
}

function ValueChoice({ origin, text, onPress }) {
  const { t } = useTranslation('sync');
  return (
    <Touchable gap={2} padding="$md" borderRadius="$input" borderWidth={1} borderColor="$inputBorder" onPress={onPress}>
      <XStack alignItems="center" gap="$md">
        <Text variant="caption" flex={1}>
          {origin}
        </Text>
        <Text variant="label" color="$primary">
          {t('conflicts.keep')}
        </Text>
      </XStack>
      <Text>{text}</Text>
    </Touchable>
  );
}

/**
 * @param {{ issue: import('../../services/storage/syncIssues.js').SyncIssue }} props
 * @returns {import('react').ReactNode}
 */
export function ConflictCard({ issue }) {
  const { t } = useTranslation('sync');
  const { resolveConflict } = useActions();
  const { formatValue, ...heading } = useMutationDescription(issue.entry.mutation);
  const valuesByOrigin = { thisDevice: issue.entry.mutation.value, otherDevice: issue.remoteValue };

  return (
    <Card testID="conflict-card" gap="$md">
      <IssueHeading icon="arrow-left-right" {...heading} />
      {Object.entries(valuesByOrigin).map(([origin, value]) => (
        <ValueChoice
          key={origin}
          origin={t(`conflicts.${origin}`)}
          text={formatValue(value)}
          onPress={() => resolveConflict(issue, value)}
        />
      ))}
    </Card>
  );
}

/**
 * @param {{ issue: import('../../services/storage/syncIssues.js').SyncIssue }} props
 * @returns {import('react').ReactNode}
 */
export function RejectedWriteCard({ issue }) {
  const { t } = useTranslation('sync');
  const { actions, platform } = useServices();
  const confirm = useConfirm();
  const { value, document } = issue.entry.mutation;
  const { formatValue, ...heading } = useMutationDescription(issue.entry.mutation);
  const content = value === undefined ? document?.fileName : formatValue(value);
  const sharing = useMutation({
    async mutationFn() {
      const bytes = await actions.readDocumentBytes(document);
      await platform.sharing.shareFile({ fileName: getStoredFileName(document), mime: document.mime, bytes });
    },
    onError: useRequestErrorToast(),
  });

  async function confirmDiscard() {
    const request = {
      title: t('rejected.discardTitle'),
      message: t('rejected.discardMessage'),
      cancelLabel: t('case:keep'),
    };
    if (await confirm({ ...request, confirmLabel: t('rejected.discard'), isDestructive: true })) {
      actions.discardRejectedWrite(issue);
    }
  }

  return (
    <Card testID="rejected-write-card" gap="$md">
      <IssueHeading icon="cloud-off" {...heading} />
      {Boolean(content) && (
        <YStack padding="$md" borderRadius="$input" backgroundColor="$neutralTint">
          <Text selectable numberOfLines={8}>
            {content}
          </Text>
        </YStack>
      )}
      <Banner tone="warning" message={describeRejection(issue, t)} />
      {Boolean(issue.entry.filePath) && (
        <Button
          label={t('rejected.saveCopy')}
          icon="download"
          variant="outline"
          isCompact
          onPress={() => sharing.mutate()}
        />
      )}
      <Grid columnCount={2}>
        <Button label={t('rejected.discard')} variant="outline" isCompact onPress={confirmDiscard} />
        <Button
          label={t('common:retry')}
          variant="secondary"
          isCompact
          onPress={() => actions.retryRejectedWrite(issue)}
        />
      </Grid>
    </Card>
  );
}
