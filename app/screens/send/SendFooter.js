import { useNavigation } from '@react-navigation/native';
import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ProgressBar, Text, useToast } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { sendCase } from '../../services/chat/sendCase.js';

export const SEND_MUTATION_KEY = ['sendCase'];

const NAMED_ITEM_COUNT = 2;
const EXPLAINED_ERROR_CODES = [
  'check_failed',
  'needs_attention',
  'case_file_limit',
  'case_size_limit',
  'consent_required',
  'correction_required',
  'invalid_transition',
];
const ERROR_LINKS = {
  check_failed: { labelKey: 'errors.openReview', routeName: 'Review' },
  needs_attention: { labelKey: 'errors.openSync', routeName: 'Sync' },
  invalid_transition: { labelKey: 'openCase', routeName: 'Case' },
};

function describeMissingItems(t, errors, resolvedCase) {
  const descriptions = errors.map((finding) => describeFinding(finding, resolvedCase));
  const names = [...new Set(descriptions.map(({ name, title }) => name || title))];
  const parameters = { names: names.slice(0, NAMED_ITEM_COUNT).join(t('missing.separator')) };
  return names.length > NAMED_ITEM_COUNT
    ? t('missing.buttonWithMore', { ...parameters, otherCount: errors.length - NAMED_ITEM_COUNT })
    : t('missing.button', parameters);
}

function useSendRequest(request) {
  const { t } = useTranslation('messages');
  const services = useServices();
  const showToast = useToast();
  const [progress, setProgress] = useState(null);
  const mutation = useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: (sentRequest) => sendCase(services, { ...sentRequest, onProgress: setProgress }),
    onMutate: ({ fileCount }) => setProgress({ sentCount: 0, totalCount: fileCount }),
    onSuccess(result, { kind, fileCount }) {
      services.platform.haptics.playSuccess();
      // A first send is confirmed by the screen that replaces this one.
      if (kind !== 'set') showToast(t(`events.submission.${kind}`, { count: fileCount }));
    },
    onSettled: () => setProgress(null),
  });
  return {
    startSending: () => mutation.mutate(request),
    isSending: mutation.isPending,
    progress,
    error: mutation.error,
  };
}

/**
 * The Send button with its progress and failure. While `errors` has findings, it is disabled and names them.
 *
 * @param {object} props
 * @param {import('../../services/chat/sendCase.js').SendRequest} props.request
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} props.resolvedCase
 * @param {import('@sorotta/domain/check/types.js').Finding[]} [props.errors]
 * @param {string} props.label
 * @param {string} [props.disabledReason]
 * @returns {import('react').ReactNode}
 */
export function SendFooter({ request, resolvedCase, errors = [], label, disabledReason }) {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { startSending, isSending, progress, error } = useSendRequest(request);
  const isInterrupted = Boolean(error) && !EXPLAINED_ERROR_CODES.includes(error.code);
  const disabledLabel = errors.length > 0 ? describeMissingItems(t, errors, resolvedCase) : disabledReason;
  const idleLabel = disabledLabel || (isInterrupted ? t('resume') : label);
  const errorLink = ERROR_LINKS[error?.code];
  const errorLinkProps = errorLink && {
    actionLabel: t(errorLink.labelKey),
    onPress: () => navigation.navigate(errorLink.routeName, { caseId: request.caseId }, { pop: true }),
  };

  return (
    <>
      {error && (
        <Banner
          testID="send-error"
          tone="error"
          message={t(`errors.${isInterrupted ? 'interrupted' : error.code}`)}
          {...errorLinkProps}
        />
      )}
      {progress?.totalCount > 0 && (
        <>
          <Text testID="send-progress" aria-live="polite" variant="secondary" textAlign="center">
            {t('progress', progress)}
          </Text>
          <ProgressBar ratio={progress.sentCount / progress.totalCount} label={t('sending')} />
        </>
      )}
      <Button
        testID={`send-${request.kind}`}
        icon={disabledLabel ? undefined : 'send'}
        label={isSending ? t('sending') : idleLabel}
        isDisabled={Boolean(disabledLabel) || !isOnline}
        isLoading={isSending}
        onPress={startSending}
      />
    </>
  );
}
