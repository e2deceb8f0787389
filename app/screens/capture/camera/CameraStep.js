import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, Screen, YStack } from '../../../components/index.js';
import { useServices } from '../../../hooks/useServices.js';
import { ImportStatus } from '../import/ImportStatus.js';
import { ShootingGuideSheet } from './ShootingGuideSheet.js';
import { useCameraAccess } from './useCameraAccess.js';
import { Viewfinder } from './Viewfinder.js';

function CameraUnavailable({ reason, fileImport, onRetry }) {
  const { t } = useTranslation('capture');
  const { links } = useServices().platform;
  const { pickPhotos, pickFiles, isImporting } = fileImport;

  return (
    <>
      <ImportStatus fileImport={fileImport} />
      <EmptyState
        illustration={reason === 'denied' ? 'locked' : 'error'}
        title={t(`camera.${reason}.title`)}
        message={t(`camera.${reason}.message`)}
      >
        <YStack alignSelf="stretch" gap="$sm" marginTop="$lg">
          <Button icon="image" label={t('chooseFromLibrary')} isDisabled={isImporting} onPress={pickPhotos} />
          {pickFiles && (
            <Button
              variant="outline"
              icon="file-plus"
              label={t('importPdf')}
              isDisabled={isImporting}
              onPress={pickFiles}
            />
          )}
          {reason === 'denied' ? (
            <Button
              variant="text"
              icon="settings"
              label={t('camera.openSettings')}
              onPress={() => links.openSettings()}
            />
          ) : (
            <Button variant="text" icon="refresh-cw" label={t('common:retry')} onPress={onRetry} />
          )}
        </YStack>
      </EmptyState>
    </>
  );
}

/**
 * The camera, or the other ways to add a file when the camera cannot be used.
 *
 * @param {Omit<import('./Viewfinder.js').ViewfinderProps, 'hasAccess' | 'onMountError'> & { title: string }} props
 * @returns {import('react').ReactNode}
 */
export function CameraStep({ title, ...props }) {
  const { t } = useTranslation('capture');
  const access = useCameraAccess();
  const [hasMountError, setHasMountError] = useState(false);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const isUnavailable = access === 'denied' || hasMountError;

  return (
    <Screen
      testID="camera-screen"
      title={title}
      isScrollable={isUnavailable}
      headerAccessory={
        <IconButton icon="circle-help" color="$primary" label={t('guide.title')} onPress={() => setIsGuideOpen(true)} />
      }
    >
      {isUnavailable ? (
        <CameraUnavailable
          reason={hasMountError ? 'failed' : 'denied'}
          fileImport={props.fileImport}
          onRetry={() => setHasMountError(false)}
        />
      ) : (
        <Viewfinder {...props} hasAccess={access === 'granted'} onMountError={() => setHasMountError(true)} />
      )}
      <ShootingGuideSheet
        isFace={props.options.shape === 'face'}
        isOpen={isGuideOpen}
        onClose={() => setIsGuideOpen(false)}
      />
    </Screen>
  );
}
