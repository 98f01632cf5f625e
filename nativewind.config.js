const path = require('node:path');

/** NativeWind options shared by the Metro configs of the production and dev entries. */
module.exports = {
  input: path.join(__dirname, 'app/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
