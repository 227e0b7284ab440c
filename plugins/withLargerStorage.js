const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// Android's default of 6 MB holds about 25,000 answers. 100,000 take about 25 MB.
const STORAGE_MB = 128;

module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_MB),
    ),
  }));
