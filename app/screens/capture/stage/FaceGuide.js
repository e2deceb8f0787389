import { Ellipse, G, Path, Rect } from 'react-native-svg';
import {
  HEAD_HEIGHT_MM,
  HEAD_TOP_MM,
  IMMIGRATION_FRAME_MM,
  VISA_FRAME_MM,
} from '../../../services/documents/facePhoto.js';
import { STAGE_COLORS } from './stageColors.js';

const HEAD_WIDTH_MM = 19;
const CENTER_X = VISA_FRAME_MM.width / 2;
const HEAD_TOP = IMMIGRATION_FRAME_MM.y + HEAD_TOP_MM;
// A dark line under the light one keeps the guide visible on any background.
const STROKES = [
  { stroke: STAGE_COLORS.shadow, strokeWidth: 0.55 },
  { stroke: STAGE_COLORS.primary, strokeWidth: 0.28 },
];

/**
 * The 30 × 40 mm frame and its head guide, drawn inside a 35 × 45 mm frame at `x`, `y`.
 *
 * @param {{ x: number, y: number, width: number }} props
 * @returns {import('react').ReactNode}
 */
export function FaceGuide({ x, y, width }) {
  return STROKES.map((strokeProps) => (
    <G
      key={strokeProps.stroke}
      transform={`translate(${x} ${y}) scale(${width / VISA_FRAME_MM.width})`}
      fill="none"
      {...strokeProps}
    >
      <Rect {...IMMIGRATION_FRAME_MM} strokeDasharray="1 0.8" />
      <Ellipse cx={CENTER_X} cy={HEAD_TOP + HEAD_HEIGHT_MM / 2} rx={HEAD_WIDTH_MM / 2} ry={HEAD_HEIGHT_MM / 2} />
      <Path d={`M${CENTER_X - 7} ${HEAD_TOP}h14m-14 ${HEAD_HEIGHT_MM}h14`} />
    </G>
  ));
}
