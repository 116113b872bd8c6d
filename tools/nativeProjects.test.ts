import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { APP_ICON_NAMES } from '@/services/appIcon';

const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const infoPlist = readFileSync('ios/Carnation/Info.plist', 'utf8');
const xcodeProject = readFileSync('ios/Carnation.xcodeproj/project.pbxproj', 'utf8');

const fontFileNames = readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));
const neutralIconNames = APP_ICON_NAMES.filter(name => name !== 'default');

it.each(fontFileNames)('the iOS project bundles and registers %s', fileName => {
  expect(xcodeProject).toContain(`${fileName} in Resources`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

it.each(neutralIconNames)('both projects declare the %s icon', name => {
  const nativeName = name.charAt(0).toUpperCase() + name.slice(1);
  expect(manifest).toContain(`android:name=".MainActivity${nativeName}"`);
  expect(existsSync(`android/app/src/main/res/mipmap-anydpi-v26/ic_launcher_${name}.xml`)).toBe(
    true,
  );
  expect(xcodeProject).toMatch(new RegExp(`ALTERNATE_APPICON_NAMES = .*${nativeName}`));
  expect(existsSync(`ios/Carnation/Images.xcassets/${nativeName}.appiconset/icon.png`)).toBe(true);
});
