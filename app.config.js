const ACCENT = '#912238';

export default {
    name: 'Academy Staff',
    slug: 'academy-staff',
    version: '0.2.0',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {bundleIdentifier: process.env.APP_ID ?? 'com.example.academystaff', supportsTablet: true},
    android: {
        package: process.env.APP_ID ?? 'com.example.academystaff',
        adaptiveIcon: {foregroundImage: './assets/icon.png', backgroundColor: ACCENT},
        // The session's token and the unsent reports stay out of cloud backups.
        allowBackup: false,
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    },
    web: {favicon: './assets/icon.png', output: 'single'},
    experiments: process.env.WEB_BASE_URL ? {baseUrl: process.env.WEB_BASE_URL} : {},
    plugins: [
        [
            'expo-image-picker',
            {
                cameraPermission: '완료 보고에 넣을 사진을 찍습니다. Takes photos for your reports.',
                photosPermission: '완료 보고에 넣을 사진을 고릅니다. Attaches photos to your reports.',
                microphonePermission: false,
            },
        ],
        ['expo-localization', {supportedLocales: ['ko', 'en']}],
        ['expo-notifications', {color: ACCENT}],
        [
            'expo-build-properties',
            {android: {usesCleartextTraffic: !process.env.EXPO_PUBLIC_API_URL?.startsWith('https:')}},
        ],
        '@react-native-community/datetimepicker',
    ],
};
