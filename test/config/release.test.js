// What the config plugins would write into the native projects.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { test } from 'node:test';
import sharp from 'sharp';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const { ios, android, icon } = JSON.parse(
    execSync('npx expo config --type introspect --json', { env }),
);

test('iOS gets neither plain HTTP nor remote push', () => {
    assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    assert.deepEqual(ios.entitlements, {});
});

test('the app asks only for what it uses, in its own words', () => {
    // The development launcher's own text is stripped from a release as it builds.
    const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
        /(?<!LocalNetwork)UsageDescription$/.test(key),
    );
    assert.ok(reasons.length > 0);
    for (const [key, reason] of reasons) assert.match(reason, /^Turnout /, key);
    assert.doesNotMatch(android.permissions.join(), /BACKGROUND|FOREGROUND|CAMERA|RECORD_AUDIO/);
});

test("links and Google's redirect both reach the app", () => {
    const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    assert.ok(schemes.includes('turnout') && schemes.includes(android.package));
});

test('the icon is the square that the App Store takes, with no transparency', async () => {
    const { width, height } = await sharp(icon).metadata();
    assert.deepEqual([width, height, (await sharp(icon).stats()).isOpaque], [1024, 1024, true]);
});
