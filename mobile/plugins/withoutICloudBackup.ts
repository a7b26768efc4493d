import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// The flag on a folder covers everything in it: here the database and the receipt photos.
const EXCLUDE_DOCUMENTS = `    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Documents could not be excluded from backup: %@", error.localizedDescription)
    }`;

/** Marks the Documents folder as not for backup at every launch, before the app writes to it. */
const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: 'without-icloud-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutICloudBackup;
