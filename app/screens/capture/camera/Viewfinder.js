import { SwitchCamera } from '@tamagui/lucide-icons/icons/SwitchCamera';
import { Zap } from '@tamagui/lucide-icons/icons/Zap';
import { ZapOff } from '@tamagui/lucide-icons/icons/ZapOff';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, IconButton, Text, Touchable, XStack, YStack } from '../../../components/index.js';
import { SampleImage } from '../../../components/samples/SampleImage.js';
import { CONTENT_MAX_WIDTH, SPACE } from '../../../theme/tokens.js';
import { useLayout } from '../../../theme/useLayout.js';
import { getPageLabelKey, getPageSampleImage } from '../captureOptions.js';
import { ImportStatus } from '../import/ImportStatus.js';
import { NoticeArea } from '../stage/NoticeArea.js';
import { Stage } from '../stage/Stage.js';
import { STAGE_COLORS } from '../stage/stageColors.js';
import { Toolbar, ToolButton } from '../stage/Toolbar.js';
import { CameraOverlay } from './CameraOverlay.js';

/**
 * @typedef {object} ViewfinderProps
 * @property {import('../captureOptions.js').CaptureOptions} options
 * @property {number} pageIndex
 * @property {import('../import/useFileImport.js').FileImport} fileImport
 * @property {boolean} hasAccess
 * @property {boolean} isBusy
 * @property {string} [errorText]
 * @property {(takePicture: () => Promise<{ uri: string }>) => void} onCapture
 * @property {() => void} onDone
 * @property {() => void} onMountError
 */

const SHUTTER_SIZE = 72;
const COLUMN_PROPS = { alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH };

function Shutter({ isBusy, isDisabled, onPress }) {
  const { t } = useTranslation('capture');
  return (
    <Touchable
      testID="shutter"
      aria-label={t('takePhoto')}
      isDisabled={isDisabled || isBusy}
      width={SHUTTER_SIZE}
      height={SHUTTER_SIZE}
      marginHorizontal="$sm"
      padding="$xs"
      borderRadius="$full"
      borderWidth={3}
      borderColor={STAGE_COLORS.color}
      onPress={onPress}
    >
      <YStack
        flex={1}
        justifyContent="center"
        borderRadius="$full"
        backgroundColor={isDisabled ? STAGE_COLORS.inputBorder : STAGE_COLORS.color}
      >
        {isBusy && <ActivityIndicator aria-hidden color={STAGE_COLORS.background} />}
      </YStack>
    </Touchable>
  );
}

/**
 * @param {ViewfinderProps} props
 * @returns {import('react').ReactNode}
 */
export function Viewfinder({
  options,
  pageIndex,
  fileImport,
  hasAccess,
  isBusy,
  errorText,
  onCapture,
  onDone,
  onMountError,
}) {
  const { t } = useTranslation('capture');
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { isLargeText } = useLayout();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFace = options.shape === 'face';
  const [isFrontFacing, setIsFrontFacing] = useState(isFace);
  const { pickPhotos, pickFiles, isImporting, failures } = fileImport;
  const isProcessing = isBusy || isImporting;
  const sampleImage = getPageSampleImage(options, pageIndex);
  const sensorSize = windowSize.width > windowSize.height ? { width: 4, height: 3 } : { width: 3, height: 4 };

  return (
    <YStack flex={1} backgroundColor={STAGE_COLORS.background}>
      <XStack {...COLUMN_PROPS} alignItems="center" gap="$md" paddingVertical="$sm" paddingHorizontal="$lg">
        {sampleImage && !isLargeText && <SampleImage name={sampleImage} size={60} />}
        <YStack flex={1} aria-live="polite">
          <Text variant="strong" color={STAGE_COLORS.color}>
            {t(getPageLabelKey(options.shape, pageIndex), { number: pageIndex + 1 })}
          </Text>
          <Text variant="secondary" color={STAGE_COLORS.secondaryText}>
            {t(isFace ? 'camera.faceHint' : 'camera.documentHint')}
          </Text>
        </YStack>
        {isFace ? (
          <IconButton
            icon={SwitchCamera}
            label={t('camera.switch')}
            color={STAGE_COLORS.color}
            backgroundColor={STAGE_COLORS.neutralTint}
            onPress={() => setIsFrontFacing(!isFrontFacing)}
          />
        ) : (
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            icon={isTorchOn ? Zap : ZapOff}
            label={t('camera.torch')}
            color={isTorchOn ? STAGE_COLORS.background : STAGE_COLORS.color}
            backgroundColor={isTorchOn ? STAGE_COLORS.warning : STAGE_COLORS.neutralTint}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </XStack>
      <Stage contentSize={sensorSize} padding={0}>
        {(size) => (
          <>
            {hasAccess && (
              <CameraView
                ref={cameraRef}
                style={StyleSheet.absoluteFill}
                ratio="4:3"
                facing={isFrontFacing ? 'front' : 'back'}
                enableTorch={isTorchOn}
                onCameraReady={() => setIsReady(true)}
                onMountError={onMountError}
              />
            )}
            <CameraOverlay shape={options.shape} isFront={pageIndex === 0} size={size} />
          </>
        )}
      </Stage>
      {(Boolean(errorText) || isImporting || failures.length > 0) && (
        <NoticeArea>
          {errorText && <Banner tone="error" title={errorText} />}
          <ImportStatus fileImport={fileImport} />
        </NoticeArea>
      )}
      <Toolbar {...COLUMN_PROPS} paddingTop="$lg" paddingBottom={SPACE.lg + insets.bottom}>
        <XStack flexGrow={1} flexBasis={0} justifyContent="center">
          <ToolButton icon="image" label={t('library')} isDisabled={isProcessing} onPress={pickPhotos} />
          {pickFiles && <ToolButton icon="file-plus" label={t('pdf')} isDisabled={isProcessing} onPress={pickFiles} />}
        </XStack>
        <Shutter
          isBusy={isProcessing}
          isDisabled={!isReady}
          onPress={() => onCapture(() => cameraRef.current.takePictureAsync({ quality: 0.92 }))}
        />
        <XStack flexGrow={1} flexBasis={0} justifyContent="center">
          {options.isMultiple && pageIndex > 0 && (
            <ToolButton
              icon="circle-check"
              label={t('camera.done', { number: pageIndex })}
              isDisabled={isProcessing}
              onPress={onDone}
            />
          )}
        </XStack>
      </Toolbar>
    </YStack>
  );
}
