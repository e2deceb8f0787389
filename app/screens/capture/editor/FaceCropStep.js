import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Banner, Screen, Text } from '../../../components/index.js';
import { adjustFaceCrop, VISA_FRAME_MM } from '../../../services/documents/facePhoto.js';
import { SPACE } from '../../../theme/tokens.js';
import { FaceGuide } from '../stage/FaceGuide.js';
import { NoticeArea } from '../stage/NoticeArea.js';
import { Stage } from '../stage/Stage.js';
import { StageOverlay } from '../stage/StageOverlay.js';
import { Toolbar, ToolButton } from '../stage/Toolbar.js';
import { FRAME_FRACTION } from '../camera/CameraOverlay.js';
import { StageImage } from '../stage/StageImage.js';
import { createTapGesture } from './DragSurface.js';
import { ReviewFooter } from './ReviewFooter.js';

const WHOLE_IMAGE = { x: 0, y: 0, width: 1, height: 1 };
const ZOOM_STEP = 1.12;

function FaceFrame({ uri, crop, size, onAdjust }) {
  const width = size.width / crop.width;
  const height = size.height / crop.height;
  const tapGesture = createTapGesture(({ x, y }) =>
    onAdjust({ offsetX: x / size.width - 0.5, offsetY: y / size.height - 0.5 }),
  );
  const transformGesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        onAdjust({ offsetX: -changeX / size.width, offsetY: -changeY / size.height }),
      ),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onAdjust({ zoom: scaleChange })),
  );

  return (
    <GestureDetector gesture={Gesture.Race(transformGesture, tapGesture)}>
      <View testID="face-frame" collapsable={false} style={{ ...size, overflow: 'hidden' }}>
        <StageImage uri={uri} style={{ width, height, left: -crop.x * width, top: -crop.y * height }} />
        <StageOverlay size={size}>
          <FaceGuide x={0} y={0} width={size.width} />
        </StageOverlay>
      </View>
    </GestureDetector>
  );
}

/**
 * Pans and zooms a face photo under the head guide; a tap centres the tapped point.
 * A photo from the camera starts as the viewfinder framed it.
 *
 * @param {import('./ReviewFooter.js').ReviewProps} props
 * @returns {import('react').ReactNode}
 */
export function FaceCropStep(props) {
  const { title, draft, isBusy, onRotate, onAccept } = props;
  const { t } = useTranslation('capture');
  const [crop, setCrop] = useState(() =>
    adjustFaceCrop(adjustFaceCrop(WHOLE_IMAGE, draft), draft, { zoom: draft.isFromCamera ? 1 / FRAME_FRACTION : 1 }),
  );
  const adjustCrop = (change) => setCrop((currentCrop) => adjustFaceCrop(currentCrop, draft, change));

  return (
    <Screen
      testID="face-crop-screen"
      title={title}
      isScrollable={false}
      footer={<ReviewFooter {...props} onAccept={() => onAccept(crop)} />}
    >
      <Stage contentSize={VISA_FRAME_MM} padding={SPACE.xl}>
        {(size) => <FaceFrame uri={draft.uri} crop={crop} size={size} onAdjust={adjustCrop} />}
      </Stage>
      <Toolbar paddingTop={0}>
        <ToolButton icon="zoom-out" label={t('face.zoomOut')} onPress={() => adjustCrop({ zoom: 1 / ZOOM_STEP })} />
        <ToolButton icon="zoom-in" label={t('face.zoomIn')} onPress={() => adjustCrop({ zoom: ZOOM_STEP })} />
        <ToolButton icon="rotate-cw" label={t('review.rotate')} isDisabled={isBusy} onPress={onRotate} />
      </Toolbar>
      <NoticeArea>
        {draft.report.issues.length > 0 && <Banner role="alert" tone="warning" title={t('issues.dark')} />}
        <Text variant="label">{t('face.hint')}</Text>
        <Text variant="secondary">{t('face.frames')}</Text>
      </NoticeArea>
    </Screen>
  );
}
