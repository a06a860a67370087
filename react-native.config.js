module.exports = {
  dependencies: {
    // The app offers Apple sign-in on iOS only.
    '@invertase/react-native-apple-authentication': {
      platforms: { android: null },
    },
    // The library's build phase fails without GoogleService-Info.plist.
    // ios/scripts/configure-firebase.sh replaces it.
    '@react-native-firebase/crashlytics': {
      platforms: { ios: { scriptPhases: [] } },
    },
  },
};
