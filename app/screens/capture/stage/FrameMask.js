import { Path, Rect } from 'react-native-svg';
import { STAGE_COLORS } from './stageColors.js';

const BRACKET_LENGTH = 24;

/**
 * Dims everything outside `frame` and marks its corners. It is drawn inside an Svg of `size`.
 *
 * @param {{ size: { width: number, height: number }, frame: import('../../../platform/types.js').Rectangle }} props
 * @returns {import('react').ReactNode}
 */
export function FrameMask({ size, frame }) {
  const { x, y, width, height } = frame;
  const brackets = [-1, 1].flatMap((signX) =>
    [-1, 1].map((signY) => {
      const cornerX = signX > 0 ? x : x + width;
      const cornerY = signY > 0 ? y : y + height;
      return `M${cornerX + signX * BRACKET_LENGTH} ${cornerY}H${cornerX}v${signY * BRACKET_LENGTH}`;
    }),
  );
  return (
    <>
      <Path
        d={`M0 0H${size.width}V${size.height}H0ZM${x} ${y}v${height}h${width}v${-height}Z`}
        fill={STAGE_COLORS.scrim}
        opacity={0.7}
      />
      <Rect {...frame} fill="none" stroke={STAGE_COLORS.color} />
      <Path
        d={brackets.join('')}
        fill="none"
        stroke={STAGE_COLORS.primary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
