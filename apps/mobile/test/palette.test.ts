import { palette } from '../src/app/styles/palette';

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);

const grounds = ['background', 'card', 'ground', 'fill'];
const pairs = [
  ...['text', 'secondaryText', 'accent', 'destructive'].flatMap((ink) => grounds.map((ground) => [ink, ground])),
  ...['text', 'secondaryText', 'accent'].map((ink) => [ink, 'accentTint']),
  ['onAccent', 'accent'],
  ['onUrgent', 'urgent'],
  ['onSoon', 'soon'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

test.each(Object.entries(palette))('text in the %s theme has a contrast of at least 4.5', (_, colors) => {
  const tooFaint = pairs.filter((pair) => {
    const [darker, lighter] = pair.map((role) => luminance(colors[role]) + 0.05).sort((a, b) => a - b);
    return lighter / darker < 4.5;
  });
  expect(tooFaint).toEqual([]);
});
