const { darkColors, lightColors } = require('./src/theme/colors');
const { radii } = require('./src/theme/dimensions');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const toRgbChannels = (hex) =>
  [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16)).join(' ');

const createColorVariables = (colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [
      `--color-${toKebabCase(name)}`,
      toRgbChannels(hex),
    ]),
  );

// Each colour class reads a CSS variable, so components need no `dark:` variant.
const variableColors = Object.fromEntries(
  Object.keys(lightColors)
    .map(toKebabCase)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...variableColors },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(darkColors) },
      }),
  ],
};
