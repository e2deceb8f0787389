import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable, XStack, YStack } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { TripPlot } from './TripPlot.js';

/**
 * The length and dates of the stay, above the plot of its trips.
 *
 * @param {{ visit: import('./useVisitPlan.js').VisitPlan, onChangeSettings?: () => void }} props
 * @returns {import('react').ReactElement}
 */
export function PlanHeader({ visit: { days, origin, visitorCount }, onChangeSettings }) {
  const { t } = useTranslation('itinerary');
  const language = useLanguage();
  const dates = new Set([days[0], days.at(-1)].map(({ date }) => formatDate(date, language)));
  const summary = [[...dates].join(' – '), visitorCount > 0 && t('visitorCount', { count: visitorCount })];

  return (
    <YStack gap="$xs">
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$md">
        <Text variant="display">{t('dayCount', { count: days.length })}</Text>
        {onChangeSettings && (
          <Touchable
            flexDirection="row"
            alignItems="center"
            gap={6}
            paddingHorizontal={14}
            borderRadius="$full"
            backgroundColor="$neutralTint"
            onPress={onChangeSettings}
          >
            <Icon name="calendar" size={16} color="$color" />
            <Text variant="label">{t('settings.title')}</Text>
          </Touchable>
        )}
      </XStack>
      <Text variant="secondary">{summary.filter(Boolean).join(' · ')}</Text>
      {origin && <TripPlot origin={origin} days={days} />}
    </YStack>
  );
}
