const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project root, and Metro ignores edits to unwatched files.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
