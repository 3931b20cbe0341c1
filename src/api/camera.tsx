import { Camera as Permissions, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Camera, CameraAccess, ViewfinderProps } from '../core/ports';

/**
 * Android would take its largest size, which can be too big to decode in full for the loupe.
 * Given this one, it takes the closest size that is no larger.
 */
const PICTURE_SIZE = Platform.select({ android: '4000x3000' });

function Viewfinder({ ref, light, onReady, onUnavailable }: ViewfinderProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async capture() {
      if (!view.current) throw new Error('The camera is closed');
      // Without `exif` and `skipProcessing`, the photo is upright and carries no location.
      const { uri, width, height } = await view.current.takePictureAsync({ quality: 0.8 });
      return { uri, width, height };
    },
  }));
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      enableTorch={light}
      pictureSize={PICTURE_SIZE}
      // Android's window stays white if the camera closes during the shutter animation.
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={onUnavailable}
    />
  );
}

function toAccess({ granted, status }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  return status === 'denied' ? 'denied' : 'unasked';
}

export const camera: Camera = {
  access: async () => toAccess(await Permissions.getCameraPermissionsAsync()),
  requestAccess: async () => toAccess(await Permissions.requestCameraPermissionsAsync()),
  Viewfinder,
};
