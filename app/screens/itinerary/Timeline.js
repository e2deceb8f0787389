import { splitDate } from '@sorotta/domain/dates/calendarDates.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { groupDays } from '@sorotta/domain/itinerary/describePlan.js';
import { capitalizeText } from '@sorotta/domain/text/capitalizeText.js';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Icon, ListCard, Section, Text, Touchable, XStack, YStack } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useLayout } from '../../theme/useLayout.js';
import { TRIP_TONES } from './tripTones.js';
import { usePlanText } from './usePlanText.js';

const DATE_COLUMN_PROPS = { width: 58, marginLeft: -6, alignItems: 'center' };
const DATE_ROW_PROPS = { width: '100%', flexDirection: 'row', alignItems: 'baseline', gap: '$sm' };
const INITIAL_DAY_COUNT = 14;
const TRANSPORT_ICONS = { rail: 'train-front', ferry: 'ship', flight: 'plane', flightAndFerry: 'plane' };

function formatRange(group, formatEndpoint) {
  const endpoints = group.length > 1 ? [group[0], group.at(-1)] : group;
  return endpoints.map(({ date }) => formatEndpoint(date)).join('–');
}

function DetailLine({ icon, color = '$secondaryText', children }) {
  const { isLargeText } = useLayout();
  return (
    <XStack gap={6} marginTop={2}>
      {!isLargeText && (
        <YStack paddingTop={3}>
          <Icon name={icon} size={14} color={color} />
        </YStack>
      )}
      <Text variant="secondary" color={color}>
        {children}
      </Text>
    </XStack>
  );
}

function DayChips({ day: { range, distanceKm, overnight } }) {
  const { t } = useTranslation('itinerary');
  const { formatDistance } = usePlanText();
  const distanceLabel = [range && t(`tripKinds.${range}`), distanceKm > 0 && formatDistance(distanceKm)]
    .filter(Boolean)
    .join(' · ');
  return (
    <XStack flexWrap="wrap" gap={6} marginTop={6}>
      {Boolean(distanceLabel) && <Chip tone={TRIP_TONES[range]} label={distanceLabel} />}
      {overnight && <Chip tone={TRIP_TONES.overnight} icon="moon" label={t('tripKinds.overnight')} />}
    </XStack>
  );
}

function TimelineRow({ group, findings, onSelect }) {
  const [day] = group;
  const { t } = useTranslation('itinerary');
  const language = useLanguage();
  const { isLargeText } = useLayout();
  const { formatTitle, formatWeekday } = usePlanText();
  const title = formatTitle(day);
  const Container = onSelect ? Touchable : XStack;
  const pressProps = onSelect && { onPress: () => onSelect(group.map(({ index }) => index)) };

  return (
    <Container
      testID={`day-${day.date}`}
      flexDirection="row"
      flexWrap="wrap"
      columnGap="$sm"
      paddingVertical={14}
      {...pressProps}
    >
      <YStack {...(isLargeText ? DATE_ROW_PROPS : DATE_COLUMN_PROPS)}>
        <Text variant="strong">{formatRange(group, (date) => splitDate(date).day)}</Text>
        <Text variant="caption" textAlign="center">
          {formatRange(group, formatWeekday)}
        </Text>
      </YStack>
      <YStack flex={1} gap={1}>
        <XStack gap="$sm">
          <Text variant="strong" flex={1}>
            {title}
          </Text>
          {onSelect && <Icon name="pencil" size={18} color="$secondaryText" />}
        </XStack>
        {Boolean(day.printedActivity) && day.printedActivity !== title && (
          <Text variant="secondary" language="ja">
            {day.printedActivity}
          </Text>
        )}
        {day.transport && language !== 'ja' && (
          <DetailLine icon={TRANSPORT_ICONS[day.transport]}>{day.transportText[language]}</DetailLine>
        )}
        {day.lodging && <DetailLine icon="bed-double">{day.lodging[language]}</DetailLine>}
        {Boolean(day.contact) && <DetailLine icon="phone">{day.contact}</DetailLine>}
        {findings.map(({ code, severity }) => (
          <DetailLine key={code} icon={severity === 'error' ? 'circle-alert' : 'triangle-alert'} color={`$${severity}`}>
            {t(`dayFindings.${code}`)}
          </DetailLine>
        ))}
        {Boolean(day.range || day.overnight || day.distanceKm) && <DayChips day={day} />}
      </YStack>
    </Container>
  );
}

function MonthSections({ days, findings, onSelect }) {
  const language = useLanguage();
  // The first render fills one screen, and a background render adds the rest of a long stay.
  const shownDays = days.slice(0, useDeferredValue(Infinity, INITIAL_DAY_COUNT));
  const months = [...new Set(shownDays.map(({ date }) => date.slice(0, 7)))];

  return months.map((month) => (
    <Section key={month} title={capitalizeText(formatDate(month, language))}>
      <ListCard>
        {groupDays(shownDays.filter(({ date }) => date.startsWith(month))).map((group) => (
          <TimelineRow
            key={group[0].date}
            group={group}
            findings={findings.filter(({ date }) => date === group[0].date)}
            onSelect={onSelect}
          />
        ))}
      </ListCard>
    </Section>
  ));
}

/**
 * The days of a plan by month, with runs of like days in one row. `onSelect` receives the indexes of a row's days.
 *
 * @type {import('react').ComponentType<{ days: import('@sorotta/domain/itinerary/types.js').DescribedDay[],
 *   findings: import('./useVisitPlan.js').VisitPlan['dayFindings'], onSelect?: (indexes: number[]) => void }>}
 */
export const Timeline = memo(MonthSections);
