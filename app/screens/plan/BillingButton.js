import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, useToast } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRequestErrorToast } from '../../hooks/useRequestErrorToast.js';
import { useServices } from '../../hooks/useServices.js';

const OUTCOME_TONES = { purchased: 'primary', restored: 'primary', refused: 'error' };

/**
 * Calls one method of the billing service, reports its outcome, and reads the plan from the server again.
 *
 * @param {Parameters<typeof Button>[0] & { methodName: 'purchaseYearly' | 'restore' }} props
 * @returns {import('react').ReactNode}
 */
export function BillingButton({ methodName, ...buttonProps }) {
  const { t } = useTranslation('plan');
  const { billing, account } = useServices();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const request = useMutation({
    mutationFn: () => billing[methodName](),
    async onSuccess(outcome) {
      await account.refresh();
      showToast(t(`outcome.${outcome}`), { tone: OUTCOME_TONES[outcome] ?? 'info' });
    },
    onError: useRequestErrorToast(),
  });

  return (
    <Button isDisabled={!isOnline} isLoading={request.isPending} onPress={() => request.mutate()} {...buttonProps} />
  );
}
