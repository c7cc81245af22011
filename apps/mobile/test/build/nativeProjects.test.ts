// No SDK builds these projects in CI, so these tests parse them and check their cross-references.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';

import { version } from '../../package.json';
import { APP_DIRECTORY } from '../../scripts/project';
import { fonts } from '../../src/app/styles/metrics';
import { palette } from '../../src/app/styles/palette';
import { parseSettings } from '../../src/infrastructures/settings';

const ANDROID_SOURCES = 'android/app/src/main';

const readText = (file) => readFileSync(path.join(APP_DIRECTORY, file), 'utf8');
const isMissing = (file) => !existsSync(path.join(APP_DIRECTORY, file));
const listFiles = (directory) =>
  readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true }).map((file) => path.join(directory, file));
const findMatches = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);

const fontFiles = Object.values(fonts).map(({ fontFamily }) => `${fontFamily}.otf`);
const androidXmlFiles = listFiles(ANDROID_SOURCES).filter((file) => file.endsWith('.xml'));

test('every XML file is well formed', () => {
  const iosXmlFiles = [...listFiles('ios/Kkachi'), ...listFiles('ios/Kkachi.xcodeproj/xcshareddata')].filter((file) =>
    /\.(plist|entitlements|xcprivacy|storyboard|xcscheme)$/.test(file),
  );
  const xmlFiles = [...androidXmlFiles, ...iosXmlFiles];

  expect(xmlFiles.filter((file) => XMLValidator.validate(readText(file)) !== true)).toEqual([]);
});

test('every font family has a file in the assets', () => {
  expect(fontFiles.map((file) => `assets/fonts/${file}`).filter(isMissing)).toEqual([]);
});

test("the icons are drawn from the mascot's paths", () => {
  const readPaths = (file) => findMatches(readText(file), /\sd="([^"]+)"/g);

  expect(readPaths('scripts/magpie.svg')).toEqual(readPaths('src/app/components/Magpie.tsx'));
});

describe('iOS', () => {
  const { objects } = parseXcodeProject(readText('ios/Kkachi.xcodeproj/project.pbxproj'));
  const infoPlist = parsePlist(readText('ios/Kkachi/Info.plist'));

  const listPhaseFiles = (phaseType) =>
    Object.values(objects)
      .find(({ isa }) => isa === phaseType)
      .files.map((buildFileId) => objects[buildFileId].fileRef)
      .flatMap((fileId) => objects[fileId].children ?? fileId)
      .map((fileId) => path.join('ios', objects[fileId].path));

  test('the target compiles every Swift file', () => {
    const swiftFiles = listFiles('ios/Kkachi').filter((file) => file.endsWith('.swift'));

    expect(listPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(swiftFiles.sort());
  });

  test('every resource of the target exists', () => {
    expect(listPhaseFiles('PBXResourcesBuildPhase').filter(isMissing)).toEqual([]);
  });

  test('the target copies and registers every font', () => {
    const resourceNames = listPhaseFiles('PBXResourcesBuildPhase').map((file) => path.basename(file));

    expect(resourceNames).toEqual(expect.arrayContaining(fontFiles));
    expect(infoPlist.UIAppFonts).toEqual(fontFiles);
  });

  test.each(['en', 'ko'])('the app name and every permission text are translated into %s', (language) => {
    const expectedKeys = Object.keys(infoPlist).filter((key) => /^CFBundleDisplayName$|UsageDescription$/.test(key));
    const strings = readText(`ios/Kkachi/${language}.lproj/InfoPlist.strings`);

    expect(findMatches(strings, /^"(\w+)" = ".+";$/gm)).toEqual(expectedKeys);
  });

  test("Naver's URL scheme is registered and handled", () => {
    const { iosUrlScheme } = parseSettings({ API_URL: 'https://api.kkachi.test' }).providerIds.naver;

    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(iosUrlScheme);
    expect(readText('ios/Kkachi/SceneDelegate.swift')).toContain(`"${iosUrlScheme}"`);
  });

  test("the version equals the package's", () => {
    expect(readText('ios/Settings.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`);
  });
});

describe('Android', () => {
  test('every resource reference has a definition', () => {
    const xmlText = androidXmlFiles.map(readText).join('');
    const fileResources = listFiles(`${ANDROID_SOURCES}/res`).map(
      (file) => `${path.basename(path.dirname(file)).split('-')[0]}/${path.parse(file).name}`,
    );
    const valueResources = Array.from(
      xmlText.matchAll(/<(\w+) name="([\w.]+)"/g),
      ([, type, name]) => `${type}/${name}`,
    );
    const definitions = new Set([...fileResources, ...valueResources]);
    // AppCompat defines the abc_ resources.
    const references = findMatches(xmlText, /@(\w+\/(?!abc_)[\w.]+)/g);

    expect(references.filter((reference) => !definitions.has(reference))).toEqual([]);
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])("the %s launch screen has the palette's background", (scheme, directory) => {
    expect(readText(`${ANDROID_SOURCES}/res/${directory}/colors.xml`)).toContain(
      `<color name="background">${palette[scheme].background}</color>`,
    );
  });
});
