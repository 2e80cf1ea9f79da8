const path = require('node:path');

const releaseConfig = require('../app.config');

// Config plugins and the adaptive icon apply to native builds only, which use the release entry.
module.exports = {
  name: releaseConfig.name,
  slug: releaseConfig.slug,
  scheme: releaseConfig.scheme,
  version: releaseConfig.version,
  orientation: releaseConfig.orientation,
  userInterfaceStyle: releaseConfig.userInterfaceStyle,
  icon: path.join('..', releaseConfig.icon),
  platforms: [...releaseConfig.platforms, 'web'],
};
