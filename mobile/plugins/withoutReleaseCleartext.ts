import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

const PHASE = 'Refuse cleartext in a release';
const KEY = 'NSAppTransportSecurity.NSAllowsLocalNetworking';

/**
 * All iOS builds share one Info.plist, which allows plain HTTP on the local network for Metro.
 * This build phase takes that back in every build but Debug.
 */
const withoutReleaseCleartext: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const target: string = project.getFirstTarget().uuid;
    // Prebuild also runs over a project that it made before.
    if (project.buildPhase(PHASE, target)) return mod;

    project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, target, {
      shellPath: '/bin/sh',
      // As an input, the built Info.plist is written before this phase runs.
      inputPaths: ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'],
      shellScript: `[ "$CONFIGURATION" = Debug ] || plutil -replace ${KEY} -bool NO "$SCRIPT_INPUT_FILE_0"`,
    });
    return mod;
  });

export default withoutReleaseCleartext;
