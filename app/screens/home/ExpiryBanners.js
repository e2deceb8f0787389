import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/index.js';
import { getShortName } from '../../components/members/memberText.js';
import { useExpiringMembers } from '../../hooks/useExpiringMembers.js';
import { ExpandableList } from './ExpandableList.js';

const URGENT_DAY_COUNT = 7;

function getTitleKey(dayCount) {
  if (dayCount === 0) {
    return 'expiry.today';
  }
  return dayCount > 0 ? 'expiry.upcoming' : 'expiry.past';
}

function ExpiryBanner({ member, dayCount, route }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Banner
      testID="expiry-banner"
      tone={dayCount <= URGENT_DAY_COUNT ? 'error' : 'warning'}
      icon="calendar-clock"
      title={t(getTitleKey(dayCount), { name: getShortName(member), count: dayCount })}
      actionLabel={t(route.name === 'Case' ? 'expiry.view' : 'expiry.renew')}
      paddingHorizontal={14}
      paddingVertical="$md"
      borderRadius={0}
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  );
}

/**
 * @returns {import('react').ReactNode} One banner per member whose residence card expires soon or has expired.
 */
export function ExpiryBanners() {
  const expiringMembers = useExpiringMembers();
  if (expiringMembers.length === 0) {
    return null;
  }
  return (
    <ExpandableList gap={2} borderRadius="$input" overflow="hidden" backgroundColor="$card">
      {expiringMembers.map((expiry) => (
        <ExpiryBanner key={expiry.member.id} {...expiry} />
      ))}
    </ExpandableList>
  );
}
