import { AndroidConfig, type ConfigPlugin, withStringsXml } from 'expo/config-plugins';

/** Adds default string resources. The `locales` option writes only the per-language ones, which need a default. */
const withDefaultAndroidStrings: ConfigPlugin<Record<string, string>> = (config, valuesByName) =>
  withStringsXml(config, (stringsConfig) => {
    const items = Object.entries(valuesByName).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });

export default withDefaultAndroidStrings;
