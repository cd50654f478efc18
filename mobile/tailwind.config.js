const { colorSchemes } = require('./src/theme/colors');

const cssName = (role) => role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const mapRoles = (colors, toEntry) =>
  Object.fromEntries(Object.entries(colors).map(([role, hex]) => toEntry(cssName(role), hex)));
const variables = (colors) => mapRoles(colors, (name, hex) => [`--${name}`, channels(hex)]);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapRoles(colorSchemes.light, (name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
    },
    extend: {
      borderRadius: { field: '12px', card: '16px', floating: '24px' },
      maxWidth: { page: '600px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variables(colorSchemes.light), '.dark:root': variables(colorSchemes.dark) }),
  ],
};
