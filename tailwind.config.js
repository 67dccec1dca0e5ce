const path = require('node:path');

const tokens = require('./src/lib/tokens.json');

const colorNames = Object.keys(tokens.colors.light);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the development entry is a second project root.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // ThemeProvider assigns these variables.
      colors: Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
      fontFamily: tokens.fonts,
    },
  },
};
