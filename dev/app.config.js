require('tsx/cjs');

const { name, slug, scheme, version, platforms, ios, extra } = require('../app.config.ts').default;

/** This root only serves JavaScript. The native projects of a development build come from the release's config. */
module.exports = {
  name,
  slug,
  scheme,
  version,
  ios,
  extra,
  platforms: [...platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
