import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices.js';

/**
 * Asks for the camera once, and notices a permission that the user then grants in the system settings.
 *
 * @returns {'pending' | 'granted' | 'denied'}
 */
export function useCameraAccess() {
  const { appState } = useServices().platform;
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [hasRequested, setHasRequested] = useState(false);

  useEffect(() => {
    requestPermission().finally(() => setHasRequested(true));
    return appState.subscribe((state) => state === 'active' && getPermission());
  }, [appState, requestPermission, getPermission]);

  if (permission?.granted) return 'granted';
  return hasRequested ? 'denied' : 'pending';
}
