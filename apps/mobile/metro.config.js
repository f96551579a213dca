const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

// Sentry's configuration adds the debug ids that match a crash report to its source map.
const getConfig = process.env.SENTRY_DSN ? getSentryExpoConfig : getDefaultConfig;

module.exports = getConfig(__dirname);
