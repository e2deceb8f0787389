import { useNavigation } from '@react-navigation/native';
import { addDays } from '@sorotta/domain/dates/calendarDates.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Banner,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  Section,
  SwitchRow,
  Text,
  XStack,
  YStack,
} from '../../components/index.js';
import { MemberAvatar } from '../../components/members/MemberAvatar.js';
import { useMembers } from '../../hooks/useMembers.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useServices } from '../../hooks/useServices.js';
import { useToday } from '../../hooks/useToday.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { listCards } from '../../services/reminders/listCards.js';
import { REMINDER_DAY_COUNTS } from '../../services/reminders/planReminders.js';
import { useLayout } from '../../theme/useLayout.js';

function ReminderDatesCard({ card: { member, cardExpiry } }) {
  const { t } = useTranslation('reminders');
  const language = useLanguage();
  const { isLargeText } = useLayout();
  const today = useToday();
  const reminders = REMINDER_DAY_COUNTS.map((dayCount) => ({ dayCount, date: addDays(cardExpiry, -dayCount) }));

  return (
    <ListCard>
      <ListRow
        leading={<MemberAvatar member={member} />}
        title={getFullName(member)}
        subtitle={t(cardExpiry < today ? 'family:card.expiredOn' : 'family:card.validUntil', {
          date: formatDate(cardExpiry, language),
        })}
      />
      <YStack gap="$sm" paddingVertical="$md">
        {reminders.map(({ dayCount, date }) => (
          <XStack
            key={dayCount}
            flexDirection={isLargeText ? 'column' : 'row'}
            justifyContent="space-between"
            columnGap="$md"
          >
            <Text variant="secondary">{t('daysBefore', { dayCount })}</Text>
            {date < today ? (
              <Text variant="secondary">{t('passed')}</Text>
            ) : (
              <Text variant="label">{formatDate(date, language)}</Text>
            )}
          </XStack>
        ))}
      </YStack>
    </ListCard>
  );
}

function ReminderDates() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const cards = listCards(useMembers(), useToday());
  return cards.length > 0 ? (
    <Section title={t('datesTitle')}>
      {cards.map((card) => (
        <ReminderDatesCard key={card.member.id} card={card} />
      ))}
    </Section>
  ) : (
    <EmptyState
      illustration="reminder"
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('empty.action')}
      onAction={() => navigation.popTo('Tabs', { screen: 'Family' })}
    />
  );
}

function PermissionBanner() {
  const { t } = useTranslation('reminders');
  const { reminders, platform } = useServices();
  const permission = useStore(reminders.store, (state) => state.permission);
  const actionsByPermission = {
    undetermined: { actionLabel: t('permission.allow'), onPress: () => reminders.requestPermission() },
    denied: { actionLabel: t('permission.openSettings'), onPress: () => platform.links.openSettings() },
  };
  const action = actionsByPermission[permission];
  return (
    action && (
      <Banner
        tone="warning"
        icon="bell-off"
        title={t('permission.title')}
        message={t('permission.message')}
        {...action}
      />
    )
  );
}

/**
 * @returns {import('react').ReactNode}
 */
export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  const { preferences } = useServices();
  const isEnabled = usePreferences((state) => state.areRemindersEnabled);

  return (
    <Screen testID="reminders-screen" title={t('title')}>
      <ListCard>
        <SwitchRow
          icon="bell"
          tone="warning"
          title={t('switch.title')}
          subtitle={t('switch.subtitle')}
          value={isEnabled}
          onChange={(areRemindersEnabled) => preferences.update({ areRemindersEnabled })}
        />
      </ListCard>
      {isEnabled && <PermissionBanner />}
      {isEnabled ? (
        <ReminderDates />
      ) : (
        <EmptyState illustration="reminder" title={t('disabled.title')} message={t('disabled.message')} />
      )}
    </Screen>
  );
}
