import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
    return modConfig;
  };
}

/** Replaces AppCompat's teal in alert dialogs, date and time pickers, and text selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
