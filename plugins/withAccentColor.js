const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Gives Android's date and time dialogs and text selection handles `primaryColor` in place of the default teal. */
module.exports = function withAccentColor(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
};
