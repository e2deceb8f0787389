import { Circle, G, Line } from 'react-native-svg';
import { clampValue, getBoundingRectangle, scaleRectangle } from '../../../services/documents/rectangles.js';
import { STAGE_COLORS } from '../stage/stageColors.js';
import { StageOverlay } from '../stage/StageOverlay.js';

const MARKER_RADIUS = 26;
const MARKER_INSET = 12;

/** A level line and a line at the document's angle, crossing at its centre. */
function TiltMarker({ degrees, corners, size }) {
  const { x, y, width, height } = scaleRectangle(getBoundingRectangle(corners), size);
  const halfLength = size.width * 0.46;
  return (
    <G transform={`translate(${x + width / 2} ${y + height / 2})`} strokeLinecap="round">
      <Line x1={-halfLength} x2={halfLength} stroke={STAGE_COLORS.primary} strokeDasharray="6 8" />
      <Line x1={-halfLength} x2={halfLength} transform={`rotate(${degrees})`} strokeWidth={4} />
    </G>
  );
}

/**
 * Marks on the photo where each quality issue is.
 *
 * @param {{ report: import('../../../services/photo-quality/checkPhotoQuality.js').QualityReport,
 *   size: { width: number, height: number } }} props
 * @returns {import('react').ReactNode}
 */
export function IssueMarkers({ report: { issues, corners }, size }) {
  const tilt = issues.find(({ code }) => code === 'tilt');
  return (
    <StageOverlay size={size}>
      <G stroke={STAGE_COLORS.warning} strokeWidth={3} fill={STAGE_COLORS.warning} fillOpacity={0.25}>
        {tilt && <TiltMarker degrees={tilt.degrees} corners={corners} size={size} />}
        {issues
          .flatMap(({ points = [] }) => points)
          .map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={clampValue(x * size.width, MARKER_INSET, size.width - MARKER_INSET)}
              cy={clampValue(y * size.height, MARKER_INSET, size.height - MARKER_INSET)}
              r={MARKER_RADIUS}
            />
          ))}
      </G>
    </StageOverlay>
  );
}
