import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampValue, getContainedSize } from '../../../services/documents/rectangles.js';
import { RADIUS } from '../../../theme/tokens.js';
import { StageImage } from './StageImage.js';

const MAX_ZOOM = 4;

/**
 * A photo that starts as wide as its window, and that the user can pinch and drag to read small print.
 *
 * @param {{ uri?: string, imageSize: { width: number, height: number }, height: number,
 *   renderOverlay?: (size: { width: number, height: number }) => import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function ZoomablePhoto({ uri, imageSize, height, renderOverlay }) {
  const [width, setWidth] = useState(0);
  const [viewport, setViewport] = useState({ zoom: 1, offsetX: 0, offsetY: 0 });
  const getSize = (zoom) => ({ width: zoom * width, height: (zoom * width * imageSize.height) / imageSize.width });

  function adjustViewport({ changeX = 0, changeY = 0, scaleChange = 1 }) {
    setViewport((current) => {
      const zoom = clampValue(
        current.zoom * scaleChange,
        getContainedSize(imageSize, { width, height }).width / width,
        MAX_ZOOM,
      );
      const zoomRatio = zoom / current.zoom;
      const maxOffsetX = Math.max(0, getSize(zoom).width - width) / 2;
      const maxOffsetY = Math.max(0, getSize(zoom).height - height) / 2;
      return {
        zoom,
        offsetX: clampValue(current.offsetX * zoomRatio + changeX, -maxOffsetX, maxOffsetX),
        offsetY: clampValue(current.offsetY * zoomRatio + changeY, -maxOffsetY, maxOffsetY),
      };
    });
  }

  const size = getSize(viewport.zoom);
  const gesture = Gesture.Simultaneous(
    Gesture.Pan().runOnJS(true).averageTouches(true).onChange(adjustViewport),
    Gesture.Pinch().runOnJS(true).onChange(adjustViewport),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ flexGrow: 1, height, overflow: 'hidden', borderRadius: RADIUS.input }}
      >
        <View
          style={{
            position: 'absolute',
            ...size,
            left: (width - size.width) / 2 + viewport.offsetX,
            top: (height - size.height) / 2 + viewport.offsetY,
          }}
        >
          {uri && <StageImage uri={uri} style={size} />}
          {renderOverlay?.(size)}
        </View>
      </View>
    </GestureDetector>
  );
}
