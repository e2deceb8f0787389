import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '../../../theme/tokens.js';

/** A drag may start this far outside the picture, so that its corners are easy to grab. */
export const DRAG_MARGIN = SPACE.xl;

const TAP_TOLERANCE = SPACE.sm;
const MAX_TAP_DURATION_MS = 2000;

/**
 * Creates the tap that replaces a drag for users who cannot drag. It tolerates a slow or unsteady finger.
 *
 * @param {(event: { x: number, y: number }) => void} onTap
 * @returns {import('react-native-gesture-handler').TapGesture}
 */
export function createTapGesture(onTap) {
  return Gesture.Tap().runOnJS(true).maxDistance(TAP_TOLERANCE).maxDuration(MAX_TAP_DURATION_MS).onStart(onTap);
}

/**
 * Reports a one-finger drag, or a tap, over a picture of `size`, in fractions of that picture.
 *
 * @param {{ size: { width: number, height: number }, onStart: (point: { x: number, y: number }) => void,
 *   onMove: (point: { x: number, y: number }) => void, onTap: (point: { x: number, y: number }) => void }} props
 * @returns {import('react').ReactNode}
 */
export function DragSurface({ size, onStart, onMove, onTap }) {
  const getPoint = ({ x, y }) => ({ x: (x - DRAG_MARGIN) / size.width, y: (y - DRAG_MARGIN) / size.height });
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(TAP_TOLERANCE)
    .maxPointers(1)
    .onBegin((event) => onStart(getPoint(event)))
    .onUpdate((event) => onMove(getPoint(event)));
  const tapGesture = createTapGesture((event) => onTap(getPoint(event)));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <View testID="drag-surface" collapsable={false} style={{ position: 'absolute', inset: -DRAG_MARGIN }} />
    </GestureDetector>
  );
}
