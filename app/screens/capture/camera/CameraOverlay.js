import { CARD_SIZE_MM } from '@sorotta/domain/documents/cardSize.js';
import { G, Path, Rect } from 'react-native-svg';
import { VISA_FRAME_MM } from '../../../services/documents/facePhoto.js';
import { getContainedSize } from '../../../services/documents/rectangles.js';
import { FaceGuide } from '../stage/FaceGuide.js';
import { FrameMask } from '../stage/FrameMask.js';
import { STAGE_COLORS } from '../stage/stageColors.js';
import { StageOverlay } from '../stage/StageOverlay.js';

export const FRAME_FRACTION = 0.86;

/** In millimetres. `portrait` and `lines` hint at what the front of the document shows. */
const SHAPES = {
  card: {
    ...CARD_SIZE_MM,
    portrait: { x: 61, y: 13, width: 20, height: 27 },
    lines: 'M5 9h76M5 47h76',
  },
  passport: { width: 125, height: 88, portrait: { x: 7, y: 16, width: 33, height: 44 }, lines: 'M7 72h111M7 80h111' },
  a4: { width: 210, height: 297 },
  face: VISA_FRAME_MM,
};

/**
 * The frame, shaped like the document, that lies over the camera's preview.
 *
 * @param {{ shape: keyof SHAPES, isFront: boolean, size: { width: number, height: number } }} props
 * @returns {import('react').ReactNode}
 */
export function CameraOverlay({ shape, isFront, size }) {
  const { portrait, lines, ...sizeMm } = SHAPES[shape];
  const frameSize = getContainedSize(sizeMm, {
    width: size.width * FRAME_FRACTION,
    height: size.height * FRAME_FRACTION,
  });
  const frame = { ...frameSize, x: (size.width - frameSize.width) / 2, y: (size.height - frameSize.height) / 2 };
  const scale = frame.width / sizeMm.width;

  return (
    <StageOverlay size={size}>
      <FrameMask size={size} frame={frame} />
      {shape === 'face' && <FaceGuide {...frame} />}
      {portrait && isFront && (
        <G
          transform={`translate(${frame.x} ${frame.y}) scale(${scale})`}
          fill="none"
          stroke={STAGE_COLORS.primary}
          strokeWidth={1.5 / scale}
          opacity={0.6}
        >
          <Rect {...portrait} rx={1.5} />
          <Path d={lines} strokeDasharray="2 1.5" />
        </G>
      )}
    </StageOverlay>
  );
}
