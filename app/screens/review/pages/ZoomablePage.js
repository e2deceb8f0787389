import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Card, IconButton } from '../../../components/index.js';
import { getContainedSize } from '../../../services/documents/rectangles.js';
import { MIN_TARGET_SIZE, SPACE } from '../../../theme/tokens.js';
import { PageDrawing } from './PageDrawing.js';
import { findNearestAnswer, FITTED_VIEWPORT, getVisibleOrigin, MAX_ZOOM, moveViewport } from './viewport.js';

const ZOOM_STEP = 1.75;
const MIN_SWIPE_DISTANCE = 60;
const MAX_TAP_MOVEMENT = 10;

function ZoomButtons({ zoom, onZoom }) {
  const { t } = useTranslation('review');
  return (
    <Card
      position="absolute"
      right={SPACE.lg}
      bottom={SPACE.md}
      flexDirection="row"
      padding={0}
      borderRadius="$full"
      borderWidth={1}
      borderColor="$divider"
    >
      <IconButton
        icon="zoom-out"
        label={t('preview.zoomOut')}
        isDisabled={zoom === 1}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="zoom-in"
        label={t('preview.zoomIn')}
        isDisabled={zoom === MAX_ZOOM}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </Card>
  );
}

/**
 * A page that can be pinched, dragged and tapped. An SVG is rasterised at its own size, and a whole page at full zoom
 * would exceed Android's bitmap limit. So a gesture scales the fitted page, and the visible part is redrawn at rest.
 *
 * @param {object} props
 * @param {import('@sorotta/filing-set/layout/types.js').Page} props.page
 * @param {Map<string, string>} props.tones Only an answer with a tone can be tapped.
 * @param {import('./viewport.js').Size} props.stage
 * @param {string} props.label
 * @param {(answer: import('@sorotta/filing-set/layout/types.js').Answer) => void} props.onAnswerPress
 * @param {(pageStep: number) => void} props.onSwipe
 * @returns {import('react').ReactNode}
 */
export function ZoomablePage({ page, tones, stage, label, onAnswerPress, onSwipe }) {
  const fitted = getContainedSize(page, { width: stage.width - SPACE.xl, height: stage.height - SPACE.xl });
  const layout = { stage, fitted };
  const [viewport, setViewport] = useState(FITTED_VIEWPORT);
  const liveViewport = useSharedValue(viewport);
  const isMoving = useSharedValue(false);
  const origin = getVisibleOrigin(page, viewport, layout);

  useEffect(() => {
    liveViewport.set(viewport);
    isMoving.set(false);
  }, [viewport, liveViewport, isMoving]);

  const fittedPageStyle = useAnimatedStyle(() => {
    const { zoom, offsetX, offsetY } = liveViewport.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: zoom }] };
  }, [liveViewport]);
  const visiblePartStyle = useAnimatedStyle(() => ({ opacity: isMoving.get() ? 0 : 1 }), [isMoving]);

  function applyChange(change) {
    'worklet';
    isMoving.set(true);
    liveViewport.set(moveViewport(liveViewport.get(), change, layout));
  }

  function finishGesture(finalViewport, translationX) {
    setViewport({ ...finalViewport });
    if (viewport.zoom === 1 && finalViewport.zoom === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
      onSwipe(-Math.sign(translationX));
    }
  }

  function pressAnswer({ x, y }) {
    const answers = page.answers.filter(({ fieldKey, docCode }) => tones.has(fieldKey ?? docCode));
    const point = { x: origin.x + x * origin.scale, y: origin.y + y * origin.scale };
    const answer = findNearestAnswer(answers, point, (MIN_TARGET_SIZE / 2) * origin.scale);
    if (answer) {
      onAnswerPress(answer);
    }
  }

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => applyChange({ changeX, changeY }))
        .onEnd(({ translationX }) => scheduleOnRN(finishGesture, liveViewport.get(), translationX)),
      Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => applyChange({ scaleChange, focus: { x: focalX, y: focalY } }))
        .onEnd(() => scheduleOnRN(finishGesture, liveViewport.get(), 0)),
    ),
    Gesture.Tap().maxDistance(MAX_TAP_MOVEMENT).runOnJS(true).onStart(pressAnswer),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="zoomable-page" accessible role="img" aria-label={label} collapsable={false} style={styles.stage}>
          <Animated.View style={fittedPageStyle}>
            <PageDrawing page={page} tones={tones} {...fitted} />
          </Animated.View>
          {viewport.zoom > 1 && (
            <Animated.View style={[StyleSheet.absoluteFill, visiblePartStyle]}>
              <PageDrawing
                page={page}
                tones={tones}
                {...stage}
                viewBox={[origin.x, origin.y, stage.width * origin.scale, stage.height * origin.scale]}
              />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <ZoomButtons
        zoom={viewport.zoom}
        onZoom={(scaleChange) => setViewport(moveViewport(viewport, { scaleChange }, layout))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
