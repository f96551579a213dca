const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

// @rneui has an optional require of every icon set, which would bundle fonts that no screen loads.
const UNUSED_ICON_SETS = /@expo[\\/]vector-icons[\\/](?!Ionicons\.)[A-Z]\w+\.js$/;

// Sentry's configuration adds the debug ids that match a crash report to its source map.
const getConfig = process.env.SENTRY_DSN ? getSentryExpoConfig : getDefaultConfig;

const config = getConfig(__dirname);
config.resolver.blockList.push(UNUSED_ICON_SETS);

module.exports = config;
