const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SWITCHES = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'];

/** expo-notifications links Firebase on Android. Reminders are local, so it must never start and call home. */
module.exports = (config) =>
    withAndroidManifest(config, (android) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
        for (const name of SWITCHES)
            AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
        return android;
    });
