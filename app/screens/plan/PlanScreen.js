import { useFocusEffect } from '@react-navigation/native';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ErrorState,
  Icon,
  ListCard,
  ListRow,
  OfflineNotice,
  Screen,
  Section,
  Skeleton,
  SkeletonList,
  Text,
  TwoColumns,
  XStack,
  YStack,
} from '../../components/index.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { RADIUS } from '../../theme/tokens.js';
import { useLayout } from '../../theme/useLayout.js';
import { BillingButton } from './BillingButton.js';
import { QuotaMeter } from './QuotaMeter.js';

const BENEFITS = [
  { key: 'advisor', icon: 'headset', tone: 'accent' },
  { key: 'ai', icon: 'bot', tone: 'info' },
  { key: 'photoRead', icon: 'scan-line', tone: 'primary' },
  { key: 'family', icon: 'users', tone: 'warning' },
];

function TierSummary({ account: { tier, vipUntil } }) {
  const { t } = useTranslation('plan');
  const language = useLanguage();
  const { isLargeText } = useLayout();
  const isPaid = tier === 'vip';
  return (
    <XStack alignItems="center" gap="$lg">
      {!isLargeText && (
        <YStack padding={14} borderRadius="$large" backgroundColor="$divider">
          <Icon name={isPaid ? 'sparkles' : 'badge-check'} size={28} color="$primary" />
        </YStack>
      )}
      <YStack flex={1} gap={2}>
        <Text testID="plan-tier" variant="title">
          {t(`tier.${tier}`)}
        </Text>
        <Text variant="secondary">
          {isPaid ? t('vipSummary', { date: formatDate(vipUntil, language) }) : t('freeSummary')}
        </Text>
      </YStack>
    </XStack>
  );
}

function TierSkeleton() {
  return (
    <XStack alignItems="center" gap="$lg">
      <Skeleton width={56} height={56} borderRadius={RADIUS.large} />
      <YStack flex={1} gap="$md">
        <Skeleton width="45%" height={20} />
        <Skeleton width="80%" />
      </YStack>
    </XStack>
  );
}

function PlanBenefits({ tier }) {
  const { t } = useTranslation('plan');
  const { isPurchaseAvailable } = useServices().billing;
  return (
    <Section title={t('benefits.title', { context: tier })}>
      {tier === 'free' && !isPurchaseAvailable && <Banner message={t('outcome.unavailable')} />}
      <ListCard>
        {BENEFITS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`benefits.${key}.title`)}
            subtitle={t(`benefits.${key}.subtitle`)}
          />
        ))}
      </ListCard>
      <Text variant="caption">{t('samePapers')}</Text>
      {isPurchaseAvailable && <BillingButton methodName="restore" label={t('restore')} variant="outline" />}
    </Section>
  );
}

function PlanDetails({ account: { tier, vipUntil, quotas } }) {
  const { t } = useTranslation('plan');
  const language = useLanguage();
  const isOnline = useIsOnline();
  const usage = (
    <Section title={t('usage.title')}>
      <ListCard>
        <QuotaMeter kind="ai" quota={quotas.ai} />
        <QuotaMeter kind="photoRead" quota={quotas.photoRead} />
      </ListCard>
      <Text variant="caption">{t('usage.description')}</Text>
    </Section>
  );
  return (
    <>
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {tier === 'free' && vipUntil && <Banner message={t('lapsed', { date: formatDate(vipUntil, language) })} />}
      <TwoColumns left={usage} right={<PlanBenefits tier={tier} />} />
    </>
  );
}

/**
 * @returns {import('react').ReactNode}
 */
export function PlanScreen() {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  // `getPlan` stores the account that it fetches, and the stored account is also there offline.
  const account = useAccount();
  const { isError, refetch } = useQuery({ queryKey: ['plan'], queryFn: billing.getPlan, enabled: false });
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  const hasFailed = isError && !account;
  const placeholder = hasFailed ? <ErrorState onRetry={refetch} /> : <SkeletonList rowCount={4} />;

  return (
    <Screen
      testID="plan-screen"
      title={t('common:tabs.Plan')}
      variant={hasFailed ? 'plain' : 'navy'}
      isWide
      headerContent={account ? <TierSummary account={account} /> : !hasFailed && <TierSkeleton />}
      footer={
        account?.tier === 'free' &&
        billing.isPurchaseAvailable && <BillingButton methodName="purchaseYearly" label={t('purchase')} />
      }
      onRefresh={refetch}
    >
      {account ? <PlanDetails account={account} /> : placeholder}
    </Screen>
  );
}
