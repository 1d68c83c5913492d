const { name, slug, version, orientation, userInterfaceStyle } = require('../app.config.js');

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
