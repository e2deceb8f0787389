import { useQuery } from '@tanstack/react-query';
import { Image, useWindowDimensions } from 'react-native';
import { BottomSheet, Skeleton, YStack } from '../../../components/index.js';
import { ZoomablePhoto } from '../../capture/stage/ZoomablePhoto.js';

const WINDOW_HEIGHT_RATIO = 0.6;
const MIN_WIDTH = 360;

function measureImage(uri) {
  return new Promise((resolve, reject) => Image.getSize(uri, (width, height) => resolve({ width, height }), reject));
}

/**
 * An open sheet in which a photo can be zoomed.
 *
 * @param {{ uri?: string, title: string, subtitle?: string, footer?: import('react').ReactNode,
 *   onClose: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function PhotoSheet({ uri, ...sheetProps }) {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const { data: imageSize } = useQuery({
    queryKey: ['imageSize', uri],
    queryFn: () => measureImage(uri),
    enabled: Boolean(uri),
  });
  return (
    <BottomSheet isOpen {...sheetProps}>
      {imageSize ? (
        <YStack
          alignSelf="center"
          width="100%"
          maxWidth={Math.max((height * imageSize.width) / imageSize.height, MIN_WIDTH)}
        >
          <ZoomablePhoto uri={uri} imageSize={imageSize} height={height} />
        </YStack>
      ) : (
        <Skeleton height={height} />
      )}
    </BottomSheet>
  );
}
