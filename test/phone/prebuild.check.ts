import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import { autolinking, engineModule, filesUnder, readText, run, suiteFolder } from './project';

const project = suiteFolder();
const languages = ['en', 'zh-Hans', 'ja', 'ko'];
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  run('npx', 'expo', 'prebuild', project, '--no-install');
});

describe('the iOS project', () => {
  const readPlist = (path) => plist.parse(readText(project, 'ios', path));
  const info = () => readPlist('WaveformViewer/Info.plist');

  test('opens every kind of file that the app reads', () => {
    const { CFBundleDocumentTypes, UTImportedTypeDeclarations, UTExportedTypeDeclarations } = info();
    const opened = CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
    const extensions = [...UTImportedTypeDeclarations, ...UTExportedTypeDeclarations]
      .filter((type) => opened.includes(type.UTTypeIdentifier) && type.UTTypeConformsTo.includes('public.data'))
      .flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']);
    expect(extensions).toEqual(['vcd', 'fst', 'ghw', 'lxt', 'lxt2', 'lx2', 'gtkw', 'sav', 'wavezip']);
    expect(opened).toEqual(
      expect.arrayContaining(['org.gnu.gnu-zip-archive', 'public.bzip2-archive', 'public.zip-archive']),
    );
  });

  test('has a share extension that takes only files and can reach the app', () => {
    const extension = readPlist('expo-sharing-extension/Info.plist');
    const rule = extension.NSExtension.NSExtensionAttributes.NSExtensionActivationRule;
    expect(Object.keys(rule)).toEqual(['NSExtensionActivationSupportsFileWithMaxCount']);
    expect(extension.AppGroupId).toBe(info().ExpoShareIntoAppGroupId);
    expect(info().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(extension.MainTargetUrlScheme);
  });

  test('hides its container from the Files app, so that no original is taken for a copy', () => {
    expect(info()).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('runs in a scene on iPhone and iPad, either way up', () => {
    const both = expect.arrayContaining(['UIInterfaceOrientationPortrait', 'UIInterfaceOrientationLandscapeLeft']);
    expect(info().UISupportedInterfaceOrientations).toEqual(both);
    expect(info()['UISupportedInterfaceOrientations~ipad']).toEqual(both);
    expect(info().UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
    const settings = readText(project, 'ios/WaveformViewer.xcodeproj/project.pbxproj');
    expect(new Set(captures(settings, /TARGETED_DEVICE_FAMILY = (.*);/g))).toEqual(new Set(['"1,2"']));
  });

  test("asks for no permission but the development launcher's", () => {
    const prompts = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));
    expect(prompts).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('declares its usage counts and file timestamps, and no tracking', () => {
    const unlinked = { NSPrivacyCollectedDataTypeLinked: false, NSPrivacyCollectedDataTypeTracking: false };
    const privacy = readPlist('WaveformViewer/PrivacyInfo.xcprivacy');
    expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [unlinked, unlinked] });
    expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
      NSPrivacyAccessedAPITypeReasons: ['C617.1', '3B52.1'],
    });
  });

  test('has its name, languages, icon and splash screen', () => {
    expect(info()).toMatchObject({ CFBundleDisplayName: 'Waveform Viewer', CFBundleLocalizations: languages });
    for (const images of ['AppIcon.appiconset', 'SplashScreenLogo.imageset'])
      expect(filesUnder(join(project, 'ios/WaveformViewer/Images.xcassets', images), '.png')).not.toEqual([]);
  });
});

describe('the Android project', () => {
  const main = join(project, 'android/app/src/main');
  const values = (nodes, attribute) => nodes.flatMap((node) => node.$[`android:${attribute}`] ?? []);
  let manifest, application, activity;

  beforeAll(async () => {
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(join(main, 'AndroidManifest.xml')));
    [application] = manifest.application;
    [activity] = application.activity;
  });

  function fileFilter(action) {
    const { category, data } = activity['intent-filter']
      .filter((filter) => values(filter.action, 'name').includes(`android.intent.action.${action}`))
      .find((filter) => values(filter.data, 'mimeType').length > 0);
    expect(values(category, 'name')).toEqual(['android.intent.category.DEFAULT']);
    return { schemes: values(data, 'scheme'), types: values(data, 'mimeType') };
  }

  function librariesPermissions() {
    const libraries = [
      ...autolinking('resolve', 'android').modules.flatMap((module) => module.projects),
      ...Object.values(autolinking('react-native-config', 'android').dependencies).map((it) => it.platforms.android),
    ];
    return libraries
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((path) => captures(readText(path), /<uses-permission[^>]*android:name="(.+?)"/g));
  }

  test.each(['SEND', 'SEND_MULTIPLE'])('takes any file through %s', (action) => {
    expect(fileFilter(action)).toEqual({ schemes: [], types: ['*/*'] });
  });

  test('views the types that senders give to traces', () => {
    const { schemes, types } = fileFilter('VIEW');
    expect(schemes).toContain('content');
    const gtkwave = ['vcd', 'fst', 'ghw', 'lxt', 'lxt2', 'lx2', 'gtkw'].map((format) => `vnd.gtkwave-${format}`);
    for (const subtype of [...gtkwave, 'octet-stream', 'x-cdlink', 'gzip', 'x-bzip2', 'zip', 'x-wavezip'])
      expect(types).toContain(`application/${subtype}`);
    expect(types).toEqual(expect.arrayContaining(['text/plain', 'image/vnd.fst']));
  });

  test("is left with no permission but the network, counting its libraries'", () => {
    const declared = manifest['uses-permission'];
    const removed = declared.filter((permission) => permission.$['tools:node'] === 'remove');
    const fromLibraries = librariesPermissions();
    expect(fromLibraries).not.toEqual([]);
    const left = [...values(declared, 'name'), ...fromLibraries].filter((it) => !values(removed, 'name').includes(it));
    expect(new Set(left)).toEqual(new Set(['android.permission.INTERNET']));
  });

  test('is not backed up', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('has one activity for all files, which turns with the device', () => {
    expect(activity.$).toMatchObject({
      'android:launchMode': 'singleTask',
      'android:screenOrientation': 'unspecified',
    });
  });

  test('is built for exactly the ABIs that the engine is', () => {
    const [app] = captures(readText(project, 'android/gradle.properties'), /^reactNativeArchitectures=(.*)/gm);
    const [engine] = captures(readText(engineModule, 'android/build.gradle'), /^def abis = (.*)/gm);
    expect(app.split(',')).toEqual(captures(engine, /'(.+?)'/g));
  });

  test('has its name, languages, icon and splash screen', () => {
    expect(readText(main, 'res/values/strings.xml')).toContain('"app_name">Waveform Viewer<');
    expect(captures(readText(main, 'res/xml/locales_config.xml'), /android:name="(.+?)"/g)).toEqual(languages);
    for (const image of ['ic_launcher_foreground.webp', 'ic_launcher_monochrome.webp', 'splashscreen_logo.png'])
      expect(filesUnder(main, image)).not.toEqual([]);
  });
});
