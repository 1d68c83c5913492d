const APPLICATION_ID = 'app.tendfold';
const ACTION_COLOR = '#4560CF';
const SPLASH_COLOR = '#EEF3FF';

const describeApiUse = (category, reasons) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const describeCollectedData = (dataType) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

module.exports = {
  name: 'Tendfold',
  slug: 'tendfold',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: ACTION_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Required by "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription:
        'Tendfold saves the photos and documents you choose to your library.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        'EmailAddress',
        'Name',
        'UserID',
        'PhotosorVideos',
        'OtherUserContent',
      ].map(describeCollectedData),
      // The reasons that React Native, AsyncStorage and the Expo modules declare.
      NSPrivacyAccessedAPITypes: [
        describeApiUse('UserDefaults', ['CA92.1']),
        describeApiUse('FileTimestamp', ['C617.1', '0A2A.1', '3B52.1']),
        describeApiUse('DiskSpace', ['E174.1', '85F4.1']),
        describeApiUse('SystemBootTime', ['35F9.1']),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored backup would replay an old write queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACTION_COLOR,
    },
    permissions: ['SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: SPLASH_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACTION_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tendfold uses the camera to photograph your animals and their papers.',
        photosPermission: "Tendfold adds the photos you choose to an animal's profile or documents.",
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-background-task',
    // The text is English only, so the layout is not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    './plugins/withAccentColor',
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 256 }],
  ],
};
