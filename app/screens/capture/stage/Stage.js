import { useState } from 'react';
import { View } from 'react-native';
import { getContainedSize } from '../../../services/documents/rectangles.js';
import { SPACE } from '../../../theme/tokens.js';
import { STAGE_COLORS } from './stageColors.js';

const MIN_STAGE_HEIGHT = 160;

/**
 * A dark area that fills the screen's free space and centres one picture in the proportions of `contentSize`.
 *
 * @param {{ contentSize: { width: number, height: number }, padding?: number,
 *   children: (size: { width: number, height: number }) => import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function Stage({ contentSize, padding = SPACE.lg, children }) {
  const [layout, setLayout] = useState(null);
  const size =
    layout?.width > 0 &&
    getContainedSize(contentSize, { width: layout.width - 2 * padding, height: layout.height - 2 * padding });

  return (
    <View
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={{
        flex: 1,
        minHeight: MIN_STAGE_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: STAGE_COLORS.background,
      }}
    >
      {size && <View style={{ position: 'absolute', ...size }}>{children(size)}</View>}
    </View>
  );
}
