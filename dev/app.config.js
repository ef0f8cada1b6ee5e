const { expo: releaseConfig } = require('../app.json');

// Asset paths resolve from the project root, which is this directory.
const config = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
