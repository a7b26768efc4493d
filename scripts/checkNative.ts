import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { androidGuarantees } from './checkAndroidProject';
import { iosGuarantees } from './checkIosProject';
import { runExpo } from './expo';
import { ROOT } from './paths';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'locales', 'plugins'];

// A copy laid out like the workspace: prebuild would replace a maintainer's own native projects.
const workspace = mkdtempSync(path.join(tmpdir(), 'olive-native-'));
try {
  const mobile = path.join(workspace, 'mobile');
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT, 'mobile', input), path.join(mobile, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(workspace, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], mobile);

  const platforms = {
    Android: androidGuarantees(path.join(mobile, 'android')),
    iOS: iosGuarantees(path.join(mobile, 'ios')),
  };
  for (const [platform, guarantees] of Object.entries(platforms)) {
    for (const [guarantee, check] of Object.entries(guarantees)) {
      try {
        check();
        console.log(`ok      ${platform} ${guarantee}`);
      } catch (error) {
        console.error(`FAILED  ${platform} ${guarantee}\n${String(error)}`);
        process.exitCode = 1;
      }
    }
  }
} finally {
  rmSync(workspace, { recursive: true });
}
