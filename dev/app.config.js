const { getConfig } = require('expo/config');
const path = require('node:path');

const { name, slug, version, scheme, userInterfaceStyle, extra } = getConfig(path.join(__dirname, '..'), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra,
  experiments: { reactCompiler: true },
  web: { output: 'single' },
};
