// Checks the Android and iOS projects that `expo prebuild` generates, in a scratch folder. It needs neither SDK.
import assert from 'node:assert/strict';
import {cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {ROOT, runExpo} from './lib/run.js';

const project = mkdtempSync(path.join(tmpdir(), 'academy-native-'));
const ANDROID = path.join(project, 'android/app/src/main');
const IOS = path.join(project, 'ios/AcademyStaff');

const read = (...parts) => readFileSync(path.join(...parts), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, first]) => first).sort();
const listIn = (plist, key) =>
    found(plist.match(new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's'))[1], /<string>(.*?)</g);

before(async () => {
    for (const name of ['app.config.js', 'package.json', 'assets'])
        cpSync(path.join(ROOT, name), path.join(project, name), {recursive: true});
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
    await runExpo(['prebuild', project, '--no-install'], {EXPO_PUBLIC_API_URL: 'https://staff.example.com'});
});
after(() => rmSync(project, {recursive: true}));

test('Android should ask only for what the app uses, and refuse plain HTTP and cloud backups', () => {
    const manifest = read(ANDROID, 'AndroidManifest.xml');
    assert.deepEqual(found(manifest, /<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g), [
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
    ]);
    assert.match(manifest, /usesCleartextTraffic="false"/);
    assert.match(manifest, /allowBackup="false"/);
});

test('Android should stay upright, and have the app’s own splash and notification icon', () => {
    const manifest = read(ANDROID, 'AndroidManifest.xml');
    assert.match(manifest, /screenOrientation="portrait"/);
    assert.match(
        manifest,
        /expo.modules.notifications.default_notification_icon" android:resource="@drawable\/notification_icon"/,
    );
    for (const image of ['notification_icon', 'splashscreen_logo'])
        assert.ok(existsSync(path.join(ANDROID, `res/drawable-xxhdpi/${image}.png`)), image);
    assert.match(read(ANDROID, 'res/values/colors.xml'), /"splashscreen_background">#912238/);
});

test('iOS should explain each permission in both languages, and claim no push service', () => {
    const plist = read(IOS, 'Info.plist');
    const uses = ['Camera', 'LocalNetwork', 'PhotoLibrary', 'PhotoLibraryAdd'];
    assert.deepEqual(found(plist, /<key>NS(\w+)UsageDescription/g), uses);
    assert.deepEqual(found(plist, /<key>NS(\w+)UsageDescription<\/key>\s*<string>[가-힣][^<]*[a-z]\.</g), uses);
    assert.doesNotMatch(read(IOS, 'AcademyStaff.entitlements'), /aps-environment/);
});

test('iOS should stay upright on a phone, check for alerts in the background, and have the app’s own splash', () => {
    const plist = read(IOS, 'Info.plist');
    assert.doesNotMatch(listIn(plist, 'UISupportedInterfaceOrientations').join(), /Landscape/);
    assert.ok(listIn(plist, 'UIBackgroundModes').includes('processing'));
    assert.deepEqual(listIn(plist, 'BGTaskSchedulerPermittedIdentifiers'), [
        'com.expo.modules.backgroundtask.processing',
    ]);
    assert.ok(existsSync(path.join(IOS, 'Images.xcassets/SplashScreenLogo.imageset')));
});
