import {existsSync, readFileSync} from 'node:fs';
import app from '../../app.json';
import {LOCALES} from '../../logic/localization';
import npmPackage from '../../package.json';
import {fonts} from '../../styles/type';

const APP_ID = 'app.lucerna';
const FONT_FILES = Object.values(fonts).map(name => `${name}.ttf`);

const read = file => readFileSync(file, 'utf8');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, captured]) => captured);

test('app.json and package.json agree on the name and version', () => {
  expect(app.name.toLowerCase()).toBe(npmPackage.name);
  expect(app.version).toBe(npmPackage.version);
});

describe('Android', () => {
  const source = file => read(`android/app/src/main/${file}`);
  const gradle = read('android/app/build.gradle');
  const manifest = source('AndroidManifest.xml');

  test('has the name, id and version of the app', () => {
    expect(source('java/app/lucerna/MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${app.name}"`,
    );
    expect(gradle).toContain(`applicationId "${APP_ID}"`);
    expect(gradle).toContain(`versionName "${app.version}"`);
  });

  test('lists every language and is named in each', () => {
    expect(manifest).toContain('android:localeConfig="@xml/locales_config"');
    expect(
      captures(source('res/xml/locales_config.xml'), /name="(.+?)"/g),
    ).toEqual(LOCALES);
    for (const locale of LOCALES) {
      const folder = locale === 'en' ? 'values' : `values-${locale}`;
      expect(source(`res/${folder}/strings.xml`)).toContain(
        `"app_name">${app.displayName}<`,
      );
    }
  });

  test('takes the fonts from assets/fonts', () => {
    expect(gradle).toContain('dir: "../../assets/fonts", include: "*.ttf"');
    expect(
      FONT_FILES.filter(file => !existsSync(`assets/fonts/${file}`)),
    ).toEqual([]);
  });

  test('requests no permission beyond INTERNET', () => {
    expect(captures(manifest, /<uses-permission\S*\s+(.+?)\s*\/>/gs)).toEqual([
      'android:name="android.permission.INTERNET"',
      'android:name="android.permission.ACCESS_WIFI_STATE" tools:node="remove"',
    ]);
  });

  test.each(['cloud-backup', 'device-transfer'])('keeps %s off', route => {
    const [rules] = captures(
      source('res/xml/data_extraction_rules.xml'),
      new RegExp(`<${route}>(.+)</${route}>`, 'gs'),
    );
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    expect(captures(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
  });

  test('opts out of WebView metrics', () => {
    expect(manifest).toMatch(/WebView\.MetricsOptOut"\s+android:value="true"/);
  });

  test('never signs a release with the debug key', () => {
    expect(captures(gradle, /signingConfig\b[ =]+(.+)/g)).toEqual([
      'signingConfigs.findByName("release")',
    ]);
  });
});

describe('iOS', () => {
  const project = read('ios/Lucerna.xcodeproj/project.pbxproj');
  const info = read('ios/Lucerna/Info.plist');
  const setting = name =>
    new Set(captures(project, new RegExp(`\\b${name} = "?(.+?)"?;`, 'g')));

  function infoList(key) {
    const [list] = captures(
      info,
      new RegExp(`<key>${key}</key>(.+?)</array>`, 'gs'),
    );
    return captures(list, /<string>(.+?)<\/string>/g);
  }

  test('has the name, id and version of the app', () => {
    expect(read('ios/Lucerna/AppDelegate.swift')).toContain(
      `withModuleName: "${app.name}"`,
    );
    expect(setting('PRODUCT_NAME')).toEqual(new Set([app.name]));
    expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(new Set([APP_ID]));
    expect(setting('MARKETING_VERSION')).toEqual(new Set([app.version]));
  });

  test('lists every language and is named in each', () => {
    const [regions] = captures(project, /knownRegions = \((.+?)\)/gs);
    expect(captures(regions, /(\w+),/g)).toEqual([...LOCALES, 'Base']);
    expect(infoList('CFBundleLocalizations')).toEqual(LOCALES);
    for (const locale of LOCALES) {
      const strings = `Lucerna/${locale}.lproj/InfoPlist.strings`;
      expect(project).toContain(strings);
      expect(read(`ios/${strings}`)).toContain(
        `"CFBundleDisplayName" = "${app.displayName}";`,
      );
    }
  });

  test('takes the fonts from assets/fonts and registers them with the icons', () => {
    expect(new Set(infoList('UIAppFonts'))).toEqual(
      new Set([...FONT_FILES, 'MaterialIcons.ttf']),
    );
    for (const file of FONT_FILES) {
      expect(project).toContain(`path = "../assets/fonts/${file}"`);
      expect(project).toContain(`/* ${file} in Resources */,`);
    }
  });

  test('requests no permission and no background mode', () => {
    expect(info).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  test('ships a privacy manifest with no tracking and no collection', () => {
    const privacy = read('ios/Lucerna/PrivacyInfo.xcprivacy');
    expect(privacy).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(privacy).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(project).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
  });
});
