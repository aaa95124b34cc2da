const { AndroidConfig, withGradleProperties, withInfoPlist } = require("expo/config-plugins");

/** AsyncStorage's default on Android is 6 MB, and the code of one project may reach 4 MB. */
const DATABASE_SIZE_MB = "512";

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withDatabaseSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      DATABASE_SIZE_MB,
    );
    return gradleConfig;
  });
}

/**
 * AsyncStorage excludes its directory from iOS backups by default, which would lose every project
 * when the user moves to a new phone.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
function withDeviceBackup(config) {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plistConfig;
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withStorageSettings(config) {
  return withDeviceBackup(withDatabaseSize(config));
};
