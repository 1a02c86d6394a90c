/**
 * Takes INTERNET out of Android release builds. Blocking it in the app config would take it out of
 * debug builds too, which need it to reach the bundler.
 */
import { join } from 'node:path';
import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const RELEASE_MANIFEST: AndroidConfig.Manifest.AndroidManifest = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    queries: [],
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

const withoutReleaseInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const path = join(
        project.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await AndroidConfig.Manifest.writeAndroidManifestAsync(path, RELEASE_MANIFEST);
      return project;
    },
  ]);

export default withoutReleaseInternet;
