import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable, XStack, YStack } from '../../components/index.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useLayout } from '../../theme/useLayout.js';
import { TripPlot } from './TripPlot.js';

const SUMMARY_COLUMN_WIDTH = 230;

function SettingsButton(props) {
  const { t } = useTranslation('itinerary');
  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      gap={6}
      paddingHorizontal={14}
      borderRadius="$full"
      backgroundColor="$neutralTint"
      {...props}
    >
      <Icon name="calendar" size={16} color="$color" />
      <Text variant="label">{t('settings.title')}</Text>
    </Touchable>
  );
}

/**
 * The length and dates of the stay, above the plot of its trips, or beside it on a tablet.
 *
 * @param {{ visit: import('./useVisitPlan.js').VisitPlan, onChangeSettings?: () => void }} props
 * @returns {import('react').ReactElement}
 */
export function PlanHeader({ visit: { days, origin, visitorCount }, onChangeSettings }) {
  const { t } = useTranslation('itinerary');
  const language = useLanguage();
  const { isWide, isLargeText } = useLayout();
  const dates = new Set([days[0], days.at(-1)].map(({ date }) => formatDate(date, language)));
  const summary = [
    [...dates].join(isLargeText ? ' –\n' : ' – '),
    visitorCount > 0 && t('visitorCount', { count: visitorCount }),
  ];
  const isPlotBeside = Boolean(origin) && isWide && !isLargeText;
  const isSummaryStacked = isPlotBeside || isLargeText;

  return (
    <YStack gap="$xs" {...(isPlotBeside && { flexDirection: 'row', alignItems: 'center' })}>
      <YStack gap="$xs" width={isPlotBeside ? SUMMARY_COLUMN_WIDTH : '100%'}>
        <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$md">
          <Text variant="display">{t('dayCount', { count: days.length })}</Text>
          {onChangeSettings && !isSummaryStacked && <SettingsButton onPress={onChangeSettings} />}
        </XStack>
        <Text variant="secondary">{summary.filter(Boolean).join(isSummaryStacked ? '\n' : ' · ')}</Text>
        {onChangeSettings && isSummaryStacked && (
          <SettingsButton alignSelf="flex-start" marginTop="$sm" onPress={onChangeSettings} />
        )}
      </YStack>
      {origin && (
        <YStack {...(isPlotBeside && { flexGrow: 1, flexBasis: 0 })}>
          <TripPlot origin={origin} days={days} />
        </YStack>
      )}
    </YStack>
  );
}
