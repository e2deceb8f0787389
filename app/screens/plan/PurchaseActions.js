import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, Button, OfflineNotice, useToast } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';

const SUCCESS_OUTCOMES = ['purchased', 'restored'];

/**
 * @returns {import('react').ReactNode}
 */
export function PurchaseActions() {
  const { t } = useTranslation('plan');
  const { billing, platform } = useServices();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const request = useMutation({
    async mutationFn(methodName) {
      const outcome = await billing[methodName]();
      if (SUCCESS_OUTCOMES.includes(outcome)) {
        await billing.getPlan();
        platform.haptics.playSuccess();
        showToast(t(`outcome.${outcome}`));
      }
      return outcome;
    },
  });
  const isUnchanged = request.isSuccess && !SUCCESS_OUTCOMES.includes(request.data);

  function getButtonProps(methodName) {
    const isLoading = request.isPending && request.variables === methodName;
    return {
      isLoading,
      isDisabled: !isOnline || (request.isPending && !isLoading),
      onPress: () => request.mutate(methodName),
    };
  }

  return (
    <>
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {isOnline && request.isError && <Banner tone="error" message={t('common:error.message')} />}
      {isOnline && isUnchanged && (
        <Banner
          role="alert"
          tone={request.data === 'refused' ? 'error' : 'info'}
          message={t(`outcome.${request.data}`)}
        />
      )}
      <Button label={t('purchase')} {...getButtonProps('purchaseYearly')} />
      <Button label={t('restore')} variant="text" isCompact {...getButtonProps('restore')} />
    </>
  );
}
