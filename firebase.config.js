const { existsSync } = require('node:fs');
const path = require('node:path');

/** Returns the paths of the Firebase files, or null for a build without crash reports. */
function findFirebaseFiles() {
  const directory = process.env.FIREBASE_CONFIG_DIRECTORY ?? __dirname;
  const files = {
    android: path.resolve(directory, 'google-services.json'),
    ios: path.resolve(directory, 'GoogleService-Info.plist'),
  };
  const missingFiles = Object.values(files).filter((file) => !existsSync(file));
  if (missingFiles.length === 1) {
    throw new Error(`${missingFiles[0]} is missing: add both Firebase files, or neither`);
  }
  return missingFiles.length === 0 ? files : null;
}

module.exports = { findFirebaseFiles };
