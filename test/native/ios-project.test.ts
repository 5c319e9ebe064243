import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from 'plist';
import xcode from 'xcode';

import { version } from '../../app.json';
import { fontFamilies } from '../../src/themes/typography';

const project = xcode
  .project('ios/Gremio.xcodeproj/project.pbxproj')
  .parseSync();
const infoPlist = plist.parse(readFileSync('ios/Gremio/Info.plist', 'utf8'));
const fontFiles = Object.values(fontFamilies).map(family => `${family}.ttf`);

function listBuiltFiles(phase) {
  return phase.files.map(({ comment }) => comment.split(' in ')[0]);
}

function readLocalizedTexts(language) {
  const text = readFileSync(
    `ios/Gremio/${language}.lproj/InfoPlist.strings`,
    'utf8',
  );
  const entries = [...text.matchAll(/^"(\w+)" = "(.+)";$/gm)];
  return Object.fromEntries(entries.map(([, key, value]) => [key, value]));
}

test('defines every object that it refers to', () => {
  const { objects } = project.hash.project;
  const definedIds = Object.values(objects).flatMap(Object.keys);
  const referencedIds = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);

  expect(definedIds).toEqual(expect.arrayContaining(referencedIds));
});

test('refers only to source files that exist', () => {
  const missingPaths = Object.values(project.pbxFileReferenceSection())
    .filter(reference => reference.sourceTree === '"<group>"')
    .map(reference => path.join('ios', reference.path.replaceAll('"', '')))
    .filter(file => !file.includes('Pods') && !existsSync(file));

  expect(missingPaths).toEqual([]);
});

test('compiles both delegates', () => {
  expect(listBuiltFiles(project.pbxSourcesBuildPhaseObj())).toEqual([
    'AppDelegate.swift',
    'SceneDelegate.swift',
  ]);
});

test('bundles the fonts, the usage texts and the privacy manifest', () => {
  expect(listBuiltFiles(project.pbxResourcesBuildPhaseObj())).toEqual(
    expect.arrayContaining([
      ...fontFiles,
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test("registers the theme's fonts", () => {
  expect(infoPlist.UIAppFonts).toEqual(fontFiles);
});

test('has every usage text in English and German', () => {
  const usageTexts = Object.fromEntries(
    Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    ),
  );

  expect(readLocalizedTexts('en')).toEqual(usageTexts);
  expect(Object.keys(readLocalizedTexts('de'))).toEqual(
    Object.keys(usageTexts),
  );
});

test('has no exception for cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
  });
});

test.each(['Debug', 'Release'])(
  '%s has the version of app.json',
  configuration => {
    expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(
      version,
    );
  },
);
