const ACCENT = '#912238';

export default {
    name: 'Academy Staff',
    slug: 'academy-staff',
    version: '0.2.0',
    icon: './assets/icon.png',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: {
        bundleIdentifier: process.env.APP_ID ?? 'com.example.academystaff',
        supportsTablet: true,
        infoPlist: {
            NSPhotoLibraryAddUsageDescription:
                '보고에 첨부된 사진을 저장합니다. Saves a report’s photos to your library.',
            NSLocalNetworkUsageDescription:
                '학원 네트워크에 있는 서버에 연결합니다. Connects to a server on your academy’s network.',
        },
    },
    android: {
        package: process.env.APP_ID ?? 'com.example.academystaff',
        adaptiveIcon: {foregroundImage: './assets/icon.png', backgroundColor: ACCENT},
        // The session's token and the unsent reports stay out of cloud backups.
        allowBackup: false,
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
        ['expo-notifications', {icon: './assets/mark.png', color: ACCENT, enableRemoteNotifications: false}],
        ['expo-splash-screen', {image: './assets/mark.png', imageWidth: 96, backgroundColor: ACCENT}],
        'expo-background-task',
        [
            'expo-build-properties',
            {android: {usesCleartextTraffic: !process.env.EXPO_PUBLIC_API_URL?.startsWith('https:')}},
        ],
        '@react-native-community/datetimepicker',
    ],
};
