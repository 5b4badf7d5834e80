const { colors } = require('./lib/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: { extend: { colors } },
};
