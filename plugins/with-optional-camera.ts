import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** The CAMERA permission implies required hardware, which would hide the app from devices without a rear camera. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } },
    ];
    return manifestConfig;
  });

export default withOptionalCamera;
