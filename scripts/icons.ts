import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const MARK = readFileSync('assets/mark.svg', 'utf8');

const GROUND = { square: '', rounded: 'rx="232"', none: 'display="none"' };

/** `scale` keeps the bird inside the part of the icon that the system's mask leaves visible. */
const ICONS = {
  'assets/icons/app.png': { size: 1024, ground: GROUND.square, scale: 1 },
  'assets/icons/adaptive-foreground.png': { size: 1024, ground: GROUND.none, scale: 0.68 },
  'assets/icons/adaptive-background.png': { size: 1024, ground: GROUND.square, scale: 0 },
  'assets/icons/notification.png': { size: 96, ground: GROUND.none, scale: 1.45 },
  'assets/icons/splash.png': { size: 1024, ground: GROUND.rounded, scale: 1 },
  'public/icons/favicon.png': { size: 64, ground: GROUND.rounded, scale: 1.2 },
  'public/icons/apple-touch.png': { size: 180, ground: GROUND.square, scale: 1 },
  'public/icons/192.png': { size: 192, ground: GROUND.rounded, scale: 1 },
  'public/icons/512.png': { size: 512, ground: GROUND.rounded, scale: 1 },
  'public/icons/maskable.png': { size: 512, ground: GROUND.square, scale: 0.85 },
};

for (const [file, { size, ground, scale }] of Object.entries(ICONS)) {
  const aboutCentre = `translate(512 512) scale(${scale}) translate(-512 -512)`;
  const svg = MARK.replace('id="ground"', ground).replace(
    'id="bird"',
    `transform="${aboutCentre}"`,
  );
  const icon = sharp(Buffer.from(svg)).resize(size);
  // The App Store refuses an icon with an alpha channel.
  if (ground === GROUND.square) icon.removeAlpha();
  mkdirSync(path.dirname(file), { recursive: true });
  void icon.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(file);
}
