import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DRAWABLE = 'ic_racking_reminder';

// Notifee looks the icon up by name, so the resource shrinker sees no use of it.
const KEEP_RULE = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/${DRAWABLE}" />
`;

/** Gives Android the status bar icon of the racking reminder. */
const withReminderIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(resources, `drawable-xxxhdpi/${DRAWABLE}.png`),
      );
      await mkdir(path.join(resources, 'raw'), { recursive: true });
      // Not keep.xml: the JavaScript bundler writes a file of that name.
      await writeFile(path.join(resources, `raw/keep_${DRAWABLE}.xml`), KEEP_RULE);
      return mod;
    },
  ]);

export default withReminderIcon;
