import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';
import { Text, XStack, YStack } from '../../components/index.js';
import { useTextStyle } from '../../theme/FontProvider.js';
import { useColors } from '../../theme/useColors.js';
import { LABEL_FONT_SIZE, layoutTripPlot } from './layoutTripPlot.js';
import { TRIP_TONES } from './tripTones.js';
import { usePlanText } from './usePlanText.js';

const PLOT_HEIGHT = 184;

function getTripKind({ overnight, range }) {
  return overnight ? 'overnight' : range;
}

function LegendItem({ color, label }) {
  return (
    <XStack alignItems="center" gap={5}>
      <YStack width={8} height={8} borderRadius="$full" backgroundColor={color} />
      <Text variant="caption">{label}</Text>
    </XStack>
  );
}

/**
 * Each trip's bearing and distance from home. The timeline says the same in text.
 *
 * @param {{ origin: import('@sorotta/domain/itinerary/types.js').Origin,
 *   days: import('@sorotta/domain/itinerary/types.js').DescribedDay[] }} props
 * @returns {import('react').ReactElement | null}
 */
export function TripPlot({ origin, days }) {
  const { t } = useTranslation('itinerary');
  const colors = useColors();
  const ringStyle = useTextStyle({ variant: 'caption' });
  const tripStyle = useTextStyle({ variant: 'caption', weight: 'semibold' });
  const { formatShortName } = usePlanText();
  const [width, setWidth] = useState(PLOT_HEIGHT);

  const trips = days
    .filter((day) => day.destination)
    .map((day) => ({ ...day, text: formatShortName(day.destination) }));
  if (trips.length === 0) {
    return null;
  }
  const formatRingLabel = (distance) => t('plot.ring', { distance });
  const { home, rings, markers, labels } = layoutTripPlot(
    origin,
    trips,
    { width, height: PLOT_HEIGHT },
    formatRingLabel,
  );
  const getColor = (trip) => colors[TRIP_TONES[getTripKind(trip)]];
  const tripKinds = Object.keys(TRIP_TONES).filter((kind) => trips.some((trip) => getTripKind(trip) === kind));

  return (
    <YStack
      testID="trip-plot"
      aria-hidden
      gap="$xs"
      marginTop="$xs"
      onLayout={(event) => setWidth(Math.max(event.nativeEvent.layout.width, PLOT_HEIGHT))}
    >
      <Svg width={width} height={PLOT_HEIGHT}>
        {rings.map(({ distanceKm, radius }, index) => (
          <Circle
            key={distanceKm}
            cx={home.x}
            cy={home.y}
            r={radius}
            fill="none"
            stroke={colors.divider}
            strokeDasharray={index > 0 ? '3 4' : undefined}
          />
        ))}
        {markers.map(({ trip, x, y }) => (
          <Line
            key={trip.index}
            x1={home.x}
            y1={home.y}
            x2={x}
            y2={y}
            stroke={getColor(trip)}
            strokeOpacity={0.6}
            strokeDasharray={trip.overnight ? '4 4' : undefined}
          />
        ))}
        {markers.map(({ trip, x, y }) => (
          <Circle
            key={trip.index}
            cx={x}
            cy={y}
            r={trip.range === 'near' ? 3.5 : 4.5}
            fill={getColor(trip)}
            stroke={colors.headerEnd}
          />
        ))}
        <Circle cx={home.x} cy={home.y} r={6} fill={colors.color} stroke={colors.headerEnd} />
        {labels.map((label, index) => (
          <SvgText
            key={index}
            x={label.x + label.width / 2}
            y={label.y + LABEL_FONT_SIZE}
            textAnchor="middle"
            fontFamily={label.isRingLabel ? ringStyle.fontFamily : tripStyle.fontFamily}
            fontSize={LABEL_FONT_SIZE}
            fill={label.isRingLabel ? colors.secondaryText : colors.color}
          >
            {label.text}
          </SvgText>
        ))}
      </Svg>
      <XStack flexWrap="wrap" justifyContent="center" columnGap="$lg">
        <LegendItem color={colors.color} label={t('plot.home')} />
        {tripKinds.map((kind) => (
          <LegendItem key={kind} color={colors[TRIP_TONES[kind]]} label={t(`tripKinds.${kind}`)} />
        ))}
      </XStack>
    </YStack>
  );
}
