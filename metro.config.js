const { readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const { getDefaultConfig } = require('expo/metro-config');

/** Fails the build, since the app would otherwise fail at launch. */
function checkReleaseSettings() {
  const example = parseEnv(readFileSync(path.join(__dirname, '.env.example'), 'utf8'));
  const missingNames = Object.keys(example).filter((name) => !process.env[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
}

if (process.env.NODE_ENV === 'production') {
  checkReleaseSettings();
}

module.exports = getDefaultConfig(__dirname);
