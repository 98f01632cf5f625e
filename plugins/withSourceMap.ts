import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

/** Makes Hermes move its debug tables, about 0.9 MB, from the iOS bundle to a source map. Android does so by default. */
const withSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const [, { buildConfigurationList }] = IOSConfig.Target.findFirstNativeTarget(mod.modResults);
    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      mod.modResults,
      buildConfigurationList,
    );
    for (const [, { buildSettings }] of configurations) {
      buildSettings.SOURCEMAP_FILE = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    }
    return mod;
  });

export default withSourceMap;
