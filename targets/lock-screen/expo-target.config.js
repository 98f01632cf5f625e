require('tsx/cjs');

const { colors } = require('../../lib/theme');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'MeniscusWidget',
  displayName: 'Meniscus',
  deploymentTarget: '17.0',
  colors: Object.fromEntries(Object.entries(colors).map(([token, value]) => [`theme-${token}`, value])),
};
