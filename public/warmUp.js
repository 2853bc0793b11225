// The first number format and the first use of each font are slow. Here they cost nothing, because
// the page is waiting for the app's script.
new Intl.NumberFormat();
new Intl.PluralRules();

const canvas = new OffscreenCanvas(1, 1).getContext('2d');
for (const weight of [500, 700, 900]) {
  canvas.font = `${weight} 15px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial`;
  canvas.measureText('a🐦');
}
