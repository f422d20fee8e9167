const { expo } = require('../app.json');

const { name, slug, version, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
};
