const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// dev/ is a second Expo root, and the app's source is outside it.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
