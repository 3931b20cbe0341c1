import { CameraView } from 'expo-camera';

import type { Camera } from '../../src/core/ports';

/** In a browser, expo-camera reports a missing camera as a denied one. */
export function browserCamera(camera: Camera): Camera {
  const ifFitted = (ask: Camera['access']) => async () =>
    (await CameraView.isAvailableAsync()) ? ask() : 'no-camera';
  return {
    ...camera,
    access: ifFitted(camera.access),
    requestAccess: ifFitted(camera.requestAccess),
  };
}
