const { colors, fontFaces, typeScale } = require('./lib/theme/tokens');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // Otherwise a row that was tapped on a touch screen stays lit.
  future: { hoverOnlyWhenSupported: true },
  // Otherwise every element of a page carries some fifty CSS variables, and restyling it takes far longer.
  experimental: { optimizeUniversalDefaults: (process.env.NATIVEWIND_OS ?? 'web') === 'web' },
  // NativeWind drops this class's `font-variant-numeric`, so phones get React Native's own property.
  plugins: [({ addUtilities }) => addUtilities({ '.tabular-nums': { '-rn-font-variant': 'tabular-nums' } })],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize: mapValues(typeScale, (sizes) => sizes.map((size) => `${size}px`)),
    extend: {
      fontFamily: mapValues(fontFaces, (face) => [face, 'system-ui', 'sans-serif']),
      maxWidth: { form: '460px', reading: '680px', grid: '1128px' },
    },
  },
};
