import {defineConfig} from '@playwright/test';
import {launchOptions} from './testing/browser.js';

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.flow.js',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 120_000,
    expect: {timeout: 20_000},
    reporter: 'list',
    use: {launchOptions, actionTimeout: 20_000},
});
