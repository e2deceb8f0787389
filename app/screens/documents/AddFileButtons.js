import { useTranslation } from 'react-i18next';
import { Button, XStack, YStack } from '../../components/index.js';

/**
 * The ways to add a file: camera, photo library and PDF.
 *
 * @param {{ fileImport: import('../capture/import/useFileImport.js').FileImport, isMainAction: boolean,
 *   onOpenCamera: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function AddFileButtons({ fileImport: { pickPhotos, pickFiles, isImporting }, isMainAction, onOpenCamera }) {
  const { t } = useTranslation('capture');
  const pickerProps = { variant: 'outline', isCompact: true, isDisabled: isImporting, flexGrow: 1, flexBasis: 0 };

  return (
    <YStack gap="$sm">
      <Button
        testID="open-camera"
        variant={isMainAction ? 'primary' : 'outline'}
        isCompact={!isMainAction}
        icon="camera"
        label={t('takePhoto')}
        isDisabled={isImporting}
        onPress={onOpenCamera}
      />
      <XStack gap="$sm">
        <Button {...pickerProps} testID="pick-photos" icon="image" label={t('library')} onPress={pickPhotos} />
        {pickFiles && (
          <Button {...pickerProps} testID="pick-files" icon="file-plus" label={t('importPdf')} onPress={pickFiles} />
        )}
      </XStack>
    </YStack>
  );
}
