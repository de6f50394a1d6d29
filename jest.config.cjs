const projectFor = (platform) => {
    const {watchPlugins: _watch, passWithNoTests: _pass, ...preset} = require(`jest-expo/${platform}/jest-preset`);
    const [untransformed, ...others] = preset.transformIgnorePatterns;
    return {
        ...preset,
        displayName: platform,
        roots: ['app', 'components', 'constants', 'helpers', 'locales', 'services', 'stores'].map(
            (folder) => `<rootDir>/${folder}`,
        ),
        testMatch: ['**/__tests__/*.test.js?(x)'],
        resolver: 'react-native-reanimated/jest/resolver',
        moduleNameMapper: {
            ...preset.moduleNameMapper,
            '^@/(.*)$': '<rootDir>/$1',
            '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
            '^ws$': '<rootDir>/node_modules/ws/index.js',
        },
        transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(uuid|@hyunbinseo|'), ...others],
        setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: [...(preset.setupFilesAfterEnv ?? []), '<rootDir>/testing/jest/setup.js'],
    };
};

module.exports = {projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000};
