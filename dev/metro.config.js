const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// This directory is its own Expo project, so Metro must be told to watch the app.
config.watchFolders = ['src', 'assets'].map((name) => path.join(__dirname, '..', name));

module.exports = config;
