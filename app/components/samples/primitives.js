import { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';

import { useTextStyle } from '../../theme/FontProvider.js';
import { SAMPLE_COLORS as COLORS } from './sampleColors.js';

/**
 * @typedef {{ x: number, y: number, width: number, height: number }} Box
 */

/**
 * One line of printed text, with `y` at its baseline.
 *
 * @param {{ x: number, y: number, size?: number, color?: string, anchor?: 'start' | 'middle' | 'end',
 *   isBold?: boolean, children: string }} props
 * @returns {import('react').ReactElement}
 */
export function Caption({ x, y, size = 8, color = COLORS.ink, anchor = 'start', isBold = false, children }) {
  const { fontFamily, fontWeight } = useTextStyle({ language: 'ja', weight: isBold ? 'bold' : 'regular' });
  return (
    <Text x={x} y={y} fontSize={size} fill={color} textAnchor={anchor} fontFamily={fontFamily} fontWeight={fontWeight}>
      {children}
    </Text>
  );
}

/**
 * A bar that represents text whose wording is irrelevant.
 *
 * @param {{ x: number, y: number, width: number, color?: string }} props
 * @returns {import('react').ReactElement}
 */
export function TextBar({ x, y, width, color = COLORS.filler }) {
  return <Rect x={x} y={y} width={width} height={3.5} rx={1.75} fill={color} />;
}

/**
 * Marks the part of a document to look at. Its fill is nearly opaque, so it is drawn before that part.
 *
 * @param {Box & { fill?: string }} props
 * @returns {import('react').ReactElement}
 */
export function Highlight(props) {
  return <Rect rx={4} fill={COLORS.highlightFill} stroke={COLORS.highlightStroke} strokeWidth={2} {...props} />;
}

/**
 * A blank page or card at the origin, with its shadow.
 *
 * @param {{ width: number, height: number, radius?: number, color?: string }} props
 * @returns {import('react').ReactElement}
 */
export function Surface({ width, height, radius = 3, color = COLORS.white }) {
  return (
    <>
      <Rect x={2} y={4} width={width} height={height} rx={radius} fill={COLORS.shadow} />
      <Rect width={width} height={height} rx={radius} fill={color} stroke={COLORS.outline} />
    </>
  );
}

/**
 * A red seal impression centred on `x`, `y`.
 *
 * @param {{ x: number, y: number, isRound?: boolean }} props
 * @returns {import('react').ReactElement}
 */
export function Seal({ x, y, isRound = false }) {
  return (
    <G transform={`translate(${x} ${y})`} opacity={0.85}>
      <Rect
        x={-12}
        y={-12}
        width={24}
        height={24}
        rx={isRound ? 12 : 2}
        fill="none"
        stroke={COLORS.red}
        strokeWidth={2}
      />
      <Caption x={0} y={4.5} size={13} color={COLORS.red} anchor="middle" isBold>
        印
      </Caption>
    </G>
  );
}

/**
 * Head and shoulders in a 3:4 box, in the proportions of an identity photo.
 *
 * @param {{ x: number, y: number, width: number, backgroundColor?: string, clothingColor?: string,
 *   hasLongHair?: boolean }} props
 * @returns {import('react').ReactElement}
 */
export function Portrait({ x, y, width, backgroundColor = COLORS.sky, clothingColor = COLORS.navy, hasLongHair }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${width / 30})`}>
      <Rect width={30} height={40} fill={backgroundColor} />
      {hasLongHair && <Path d="M4.5 17C4.5 1 25.5 1 25.5 17L26.5 34H3.5Z" fill={COLORS.hair} />}
      <Path d="M1 40C1 34.5 7 33.5 11.5 32H18.5C23 33.5 29 34.5 29 40Z" fill={clothingColor} />
      <Path d="M11.5 27V32L15 36.5L18.5 32V27Z" fill={COLORS.skinShade} />
      <Ellipse cx={15} cy={19.5} rx={9.6} ry={2.4} fill={COLORS.skinShade} />
      <Ellipse cx={15} cy={18.5} rx={8.3} ry={11.5} fill={COLORS.skin} />
      <Path d="M6.5 18C3 0.7 27 0.7 23.5 18C22.5 15 21.5 13 19.5 11.5C16 13.5 11 13.5 8.3 13.5Z" fill={COLORS.hair} />
      <Circle cx={11.6} cy={18.6} r={0.85} fill={COLORS.hair} />
      <Circle cx={18.4} cy={18.6} r={0.85} fill={COLORS.hair} />
      <Path
        d="M10 16.4H13M17 16.4H20M12.8 25Q15 26 17.2 25"
        fill="none"
        stroke={COLORS.hair}
        strokeWidth={0.5}
        strokeLinecap="round"
      />
      <Path
        d="M14 22.2Q15 22.9 16 22.2"
        fill="none"
        stroke={COLORS.skinShade}
        strokeWidth={0.6}
        strokeLinecap="round"
      />
    </G>
  );
}

/**
 * The 見本 (specimen) mark, centred on `x`, `y`.
 *
 * @param {{ x: number, y: number }} props
 * @returns {import('react').ReactElement}
 */
export function SpecimenMark({ x, y }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(-10)`}>
      <Rect x={-28} y={-15} width={56} height={30} rx={5} fill={COLORS.white} stroke={COLORS.red} strokeWidth={2.5} />
      <Caption x={0} y={7.5} size={21} color={COLORS.red} anchor="middle" isBold>
        見本
      </Caption>
    </G>
  );
}
