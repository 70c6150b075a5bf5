const { colors } = require('./src/styles/theme');

module.exports = {
  content: ['./src/**/*.{js,jsx}', '!./src/**/*.test.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors } },
};
