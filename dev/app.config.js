const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// Native projects are generated from the root, so this config needs no plugins or native settings.
module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  orientation: exp.orientation,
  userInterfaceStyle: exp.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
