import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '../../../theme/tokens.js';

/** A drag may start this far outside the picture, so that its corners are easy to grab. */
export const DRAG_MARGIN = SPACE.xl;

/**
 * Reports a one-finger drag over a picture of `size`, in fractions of that picture.
 *
 * @param {{ size: { width: number, height: number }, onStart: (point: { x: number, y: number }) => void,
 *   onMove: (point: { x: number, y: number }) => void }} props
 * @returns {import('react').ReactNode}
 */
export function DragSurface({ size, onStart, onMove }) {
  const getPoint = ({ x, y }) => ({ x: (x - DRAG_MARGIN) / size.width, y: (y - DRAG_MARGIN) / size.height });
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .maxPointers(1)
    .onBegin((event) => onStart(getPoint(event)))
    .onUpdate((event) => onMove(getPoint(event)));

  return (
    <GestureDetector gesture={gesture}>
      <View testID="drag-surface" collapsable={false} style={{ position: 'absolute', inset: -DRAG_MARGIN }} />
    </GestureDetector>
  );
}
