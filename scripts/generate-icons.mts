/** Renders the app, splash and notification icons of both platforms from the logo. */
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { lightColors } from '../src/themes/colors';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Gremio/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** All lengths are in points. */
interface Icon {
  size: number;
  logoSize: number;
  logoColor?: string;
  background?: { size: number; cornerRadius: number };
}

const SPLASH_LOGO = {
  logoSize: 84,
  background: { size: 120, cornerRadius: 28 },
};

const ANDROID_ICONS: [resourceType: string, name: string, icon: Icon][] = [
  // Launchers mask an adaptive icon to the central 66 to 72 points.
  ['mipmap', 'ic_launcher_foreground', { size: 108, logoSize: 52 }],
  [
    'mipmap',
    'ic_launcher',
    { size: 48, logoSize: 32, background: { size: 44, cornerRadius: 22 } },
  ],
  [
    'drawable',
    'ic_notification',
    { size: 24, logoSize: 22, logoColor: '#FFF' },
  ],
  ['drawable', 'splash_logo', { size: 288, ...SPLASH_LOGO }],
];

const logoSvg = readFileSync('src/assets/logo.svg', 'utf8');

function buildSvg(icon: Icon, scale: number): string {
  const { size, logoSize, logoColor = lightColors.onPrimary } = icon;
  const centerSquare = (side: number): string =>
    `x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}"`;
  const background = icon.background
    ? `<rect ${centerSquare(icon.background.size)} rx="${icon.background.cornerRadius}" fill="${lightColors.primary}"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" color="${logoColor}"
    width="${size * scale}" height="${size * scale}"
    viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
    ${background}${logoSvg.replace('<svg ', `<svg ${centerSquare(logoSize)} `)}
  </svg>`;
}

async function writeIcon(file: string, icon: Icon, scale = 1): Promise<void> {
  const image = sharp(Buffer.from(buildSvg(icon, scale)));
  // App Store Connect refuses an app icon that has an alpha channel.
  const isOpaque = icon.background?.cornerRadius === 0;
  mkdirSync(path.dirname(file), { recursive: true });
  await (isOpaque ? image.removeAlpha() : image).toFile(file);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [resourceType, name, icon] of ANDROID_ICONS) {
    const directory = `${ANDROID_RESOURCES}/${resourceType}-${density}`;
    await writeIcon(`${directory}/${name}.png`, icon, scale);
  }
}

await writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, {
  size: 1024,
  logoSize: 760,
  background: { size: 1024, cornerRadius: 0 },
});
for (const scale of [2, 3]) {
  await writeIcon(
    `${IOS_ASSETS}/SplashLogo.imageset/SplashLogo@${scale}x.png`,
    { size: SPLASH_LOGO.background.size, ...SPLASH_LOGO },
    scale,
  );
}
