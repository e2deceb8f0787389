import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Rect } from 'react-native-svg';
import { Screen } from '../../../components/index.js';
import { getBoundingRectangle, scaleRectangle } from '../../../services/documents/rectangles.js';
import { Stage } from '../stage/Stage.js';
import { STAGE_COLORS } from '../stage/stageColors.js';
import { StageOverlay } from '../stage/StageOverlay.js';
import { Toolbar, ToolButton } from '../stage/Toolbar.js';
import { StageImage } from '../stage/StageImage.js';
import { DragSurface } from './DragSurface.js';
import { EditorFooter } from './EditorFooter.js';

/** A fraction of the photo. It lets a straight stroke along a number cover one line of print. */
const STROKE_MARGIN = 0.012;
const CORNER_MARKER_RADIUS = 6;

/**
 * Lets the user draw black boxes over the numbers that must not be stored, by a drag or by taps on opposite corners.
 *
 * @param {import('../CaptureFlow.js').StepProps & { onApply: (areas: import('../../../platform/types.js').Rectangle[]) => void }} props
 * @returns {import('react').ReactNode}
 */
export function RedactStep({ draft, isBusy, errorText, onApply }) {
  const { t } = useTranslation('capture');
  const [areas, setAreas] = useState([]);
  const [tappedCorner, setTappedCorner] = useState(null);
  const dragStartRef = useRef(null);

  function resizeArea(point) {
    const { previousAreas, startPoint } = dragStartRef.current;
    setAreas([...previousAreas, getBoundingRectangle([startPoint, point], STROKE_MARGIN)]);
    setTappedCorner(null);
  }

  function addCorner(point) {
    if (tappedCorner) setAreas([...areas, getBoundingRectangle([tappedCorner, point], STROKE_MARGIN)]);
    setTappedCorner(tappedCorner ? null : point);
  }

  return (
    <Screen
      testID="redact-screen"
      title={t('redact.title')}
      isScrollable={false}
      footer={
        <EditorFooter
          hint={t('redact.hint')}
          errorText={errorText}
          isDisabled={areas.length === 0}
          isLoading={isBusy}
          onPress={() => onApply(areas)}
        />
      }
    >
      <Stage contentSize={draft}>
        {(size) => (
          <>
            <StageImage uri={draft.uri} style={size} />
            <StageOverlay size={size}>
              {areas.map((area, index) => (
                <Rect
                  key={index}
                  {...scaleRectangle(area, size)}
                  fill={STAGE_COLORS.background}
                  stroke={STAGE_COLORS.primary}
                />
              ))}
              {tappedCorner && (
                <Circle
                  cx={tappedCorner.x * size.width}
                  cy={tappedCorner.y * size.height}
                  r={CORNER_MARKER_RADIUS}
                  fill={STAGE_COLORS.primary}
                  stroke={STAGE_COLORS.background}
                  strokeWidth={2}
                />
              )}
            </StageOverlay>
            <DragSurface
              size={size}
              onStart={(startPoint) => {
                dragStartRef.current = { previousAreas: areas, startPoint };
              }}
              onMove={resizeArea}
              onTap={addCorner}
            />
          </>
        )}
      </Stage>
      <Toolbar>
        <ToolButton
          icon="undo-2"
          label={t('redact.undo')}
          isDisabled={isBusy || (areas.length === 0 && !tappedCorner)}
          onPress={() => (tappedCorner ? setTappedCorner(null) : setAreas(areas.slice(0, -1)))}
        />
      </Toolbar>
    </Screen>
  );
}
