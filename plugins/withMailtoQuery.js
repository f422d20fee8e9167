const { withAndroidManifest } = require('expo/config-plugins');

const MAILTO_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'mailto' } }],
};

/** Declares `mailto`, without which `canOpenURL` is always false on Android 11 and later. */
module.exports = function withMailtoQuery(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest.queries ??= [];
    if (!JSON.stringify(manifest.queries).includes('"mailto"')) {
      manifest.queries.push({ intent: [MAILTO_INTENT] });
    }
    return manifestConfig;
  });
};
