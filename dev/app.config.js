require('tsx/cjs');

const releaseConfig = require('../app.config.ts').default;

/** The release configuration with the browser preview added. */
module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
