module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. This package's ML Kit pod would raise the
    // deployment target and break simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // iOS shows PDFs in the WebView, and Android in the system's viewer.
    '@react-native-documents/viewer': { platforms: { ios: null } },
    'react-native-webview': { platforms: { android: null } },
  },
};
