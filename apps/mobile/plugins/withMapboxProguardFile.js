const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * @rnmapbox/maps 10.3 names proguard-android.txt, which Android Gradle Plugin 9 rejects unless this property is false.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withMapboxProguardFile(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "android.r8.proguardAndroidTxt.disallowed",
      "false",
    );
    return gradleConfig;
  });
};
