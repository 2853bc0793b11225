const { colorsOf, TYPE_SCALE } = require('./components/ui/theme/tokens');

const byName = (tokens, value) =>
  Object.fromEntries(Object.keys(tokens).map((name) => [name, value(name)]));

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: byName(colorsOf('light', 'sky'), (name) => `var(--${name})`),
      fontSize: byName(TYPE_SCALE, (name) => [`var(--size-${name})`, `var(--leading-${name})`]),
      borderRadius: { control: '16px', avatar: '22px', card: '24px', panel: '32px', sheet: '48px' },
    },
  },
};
