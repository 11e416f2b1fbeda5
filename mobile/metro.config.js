const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the debug id by which Sentry finds a bundle's source map.
module.exports = getSentryExpoConfig(__dirname);
