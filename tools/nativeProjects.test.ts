import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '@carnation/contract';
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

it.each(LANGUAGES)('both projects declare and translate the language %s', language => {
  const usageKeyPattern = /NS\w+UsageDescription/g;
  const stringsPath = `Carnation/${language}.lproj/InfoPlist.strings`;
  expect(infoPlist).toContain(`<string>${language}</string>`);
  expect(xcodeProject).toContain(stringsPath);
  expect(readFileSync(`ios/${stringsPath}`, 'utf8').match(usageKeyPattern)).toEqual(
    infoPlist.match(usageKeyPattern),
  );

  const readResource = (fileName: string) =>
    readFileSync(`android/app/src/main/res/${fileName}`, 'utf8');
  const listStringNames = (directory: string) =>
    readResource(`${directory}/strings.xml`).match(/name="\w+">/g);
  expect(readResource('xml/locales_config.xml')).toContain(`"${language}"`);
  expect(listStringNames(language === 'en' ? 'values' : `values-${language}`)).toEqual(
    listStringNames('values'),
  );
});

it('has no expo-localization setting that resets the layout direction on each reload', () => {
  expect(
    infoPlist + readFileSync('android/app/src/main/res/values/strings.xml', 'utf8'),
  ).not.toContain('ExpoLocalization_');
  expect(manifest).toContain('android:supportsRtl="true"');
});
