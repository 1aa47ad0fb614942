const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const name = 'colorAccent';

function createColorMod(value) {
  return (config) => {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, { name, value });
    return config;
  };
}

function setThemeAccent(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name,
    value: `@color/${name}`,
  });
  return config;
}

/** Sets the colour of native dialogs and text selection handles, which is teal by default. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, setThemeAccent);
};
