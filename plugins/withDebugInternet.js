const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

/** app.json blocks INTERNET. A debug build needs it to reach Metro, so its manifest asks again. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifestPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/debug/AndroidManifest.xml',
      );
      const manifest = await readAndroidManifestAsync(manifestPath);
      AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
      await writeAndroidManifestAsync(manifestPath, manifest);
      return modConfig;
    },
  ]);
};
