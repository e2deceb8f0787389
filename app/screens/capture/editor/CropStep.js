import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/index.js';
import { clampValue, getBoundingRectangle, scaleRectangle } from '../../../services/documents/rectangles.js';
import { FrameMask } from '../stage/FrameMask.js';
import { Stage } from '../stage/Stage.js';
import { StageOverlay } from '../stage/StageOverlay.js';
import { StageImage } from '../stage/StageImage.js';
import { DRAG_MARGIN, DragSurface } from './DragSurface.js';
import { EditorFooter } from './EditorFooter.js';

// Lengths are fractions of the photo.
const DOCUMENT_MARGIN = 0.03;
const MIN_CROP_LENGTH = 0.12;
const DEFAULT_CROP = { x: 0.05, y: 0.05, width: 0.9, height: 0.9 };

/** Moves the end of a span that is nearer to `anchorPosition` by as much as the finger has moved. */
function dragSpan(start, length, anchorPosition, position) {
  const end = start + length;
  const offset = position - anchorPosition;
  return anchorPosition < start + length / 2
    ? [clampValue(start + offset, 0, end - MIN_CROP_LENGTH), end]
    : [start, clampValue(end + offset, start + MIN_CROP_LENGTH, 1)];
}

function dragCorner({ crop, anchorPoint }, point) {
  const [left, right] = dragSpan(crop.x, crop.width, anchorPoint.x, point.x);
  const [top, bottom] = dragSpan(crop.y, crop.height, anchorPoint.y, point.y);
  return getBoundingRectangle([
    { x: left, y: top },
    { x: right, y: bottom },
  ]);
}

function moveNearestCorner(crop, point) {
  const getNearestEnd = (start, length, position) => (position < start + length / 2 ? start : start + length);
  const anchorPoint = { x: getNearestEnd(crop.x, crop.width, point.x), y: getNearestEnd(crop.y, crop.height, point.y) };
  return dragCorner({ crop, anchorPoint }, point);
}

/**
 * Crops a photo. The frame starts around the document that the quality check found.
 *
 * @param {import('../CaptureFlow.js').StepProps & { onApply: (crop: import('../../../platform/types.js').Rectangle) => void }} props
 * @returns {import('react').ReactNode}
 */
export function CropStep({ draft, isBusy, errorText, onApply }) {
  const { t } = useTranslation('capture');
  const { corners } = draft.report;
  const [crop, setCrop] = useState(corners.length > 0 ? getBoundingRectangle(corners, DOCUMENT_MARGIN) : DEFAULT_CROP);
  const dragStartRef = useRef(null);

  return (
    <Screen
      testID="crop-screen"
      title={t('crop.title')}
      isScrollable={false}
      footer={
        <EditorFooter hint={t('crop.hint')} errorText={errorText} isLoading={isBusy} onPress={() => onApply(crop)} />
      }
    >
      <Stage contentSize={draft} padding={DRAG_MARGIN}>
        {(size) => (
          <>
            <StageImage uri={draft.uri} style={size} />
            <StageOverlay size={size}>
              <FrameMask size={size} frame={scaleRectangle(crop, size)} />
            </StageOverlay>
            <DragSurface
              size={size}
              onStart={(anchorPoint) => {
                dragStartRef.current = { crop, anchorPoint };
              }}
              onMove={(point) => setCrop(dragCorner(dragStartRef.current, point))}
              onTap={(point) => setCrop(moveNearestCorner(crop, point))}
            />
          </>
        )}
      </Stage>
    </Screen>
  );
}
