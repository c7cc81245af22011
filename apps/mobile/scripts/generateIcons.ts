// Renders magpie.svg into the app icons and launch images of both native projects.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { APP_DIRECTORY } from './project';

const SOURCE_FILE = path.join(__dirname, 'magpie.svg');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Kkachi/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ICON_BACKGROUND = '#CDEEEB';
const TRANSPARENT = '#00000000';
// SessionGate draws the logo at this size, so the first frame matches the launch screen.
const LAUNCH_LOGO_SIZE = 144;

const BIRD_STYLESHEET = '#disc { display: none }';
const SILHOUETTE_STYLESHEET = `
  #disc, #notice { display: none }
  path, circle { fill: white }
  .cutout { fill: black }
  #legs { fill: none; stroke: white }`;

const renderSource = (stylesheet?: string): Sharp => sharp(SOURCE_FILE, { density: 576, svg: { stylesheet } });

/** Returns a white bird whose cutouts are transparent, since Android uses only the alpha channel. */
const renderSilhouette = async (): Promise<Buffer> => {
  const { data: alphaChannel, info } = await renderSource(SILHOUETTE_STYLESHEET)
    .trim()
    .flatten({ background: 'black' })
    .extractChannel('red')
    .toBuffer({ resolveWithObject: true });
  return sharp({ create: { width: info.width, height: info.height, channels: 3, background: 'white' } })
    .joinChannel(alphaChannel)
    .png()
    .toBuffer();
};

type Icon = { file: string; artwork: Buffer; canvasSize: number; artworkSize: number; background?: string };

/** Centres `artwork` on a square canvas. Sizes are in points, and `scale` is the number of pixels per point. */
const writeIcon = async ({ file, artwork, canvasSize, artworkSize, background }: Icon, scale = 1): Promise<void> => {
  const [canvasPixels, artworkPixels] = [canvasSize * scale, artworkSize * scale];
  const input = await sharp(artwork).resize(artworkPixels, artworkPixels, { fit: 'inside' }).toBuffer();
  const image = sharp({
    create: { width: canvasPixels, height: canvasPixels, channels: 4, background: background ?? TRANSPARENT },
  }).composite([{ input }]);

  const outputPath = path.join(APP_DIRECTORY, file);
  await mkdir(path.dirname(outputPath), { recursive: true });
  // App Store Connect rejects an icon that has an alpha channel.
  await (background ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(outputPath);
};

const generateIcons = async (): Promise<void> => {
  const logo = await renderSource().toBuffer();
  const bird = await renderSource(BIRD_STYLESHEET).trim().toBuffer();
  const silhouette = await renderSilhouette();

  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
    const icons: Icon[] = [
      { file: `${mipmap}/ic_launcher.png`, artwork: logo, canvasSize: 48, artworkSize: 46 },
      // A launcher may mask an adaptive icon down to a circle of 66 dp.
      { file: `${mipmap}/ic_launcher_foreground.png`, artwork: bird, canvasSize: 108, artworkSize: 56 },
      { file: `${mipmap}/ic_launcher_monochrome.png`, artwork: silhouette, canvasSize: 108, artworkSize: 48 },
      { file: `${drawable}/ic_notification.png`, artwork: silhouette, canvasSize: 24, artworkSize: 22 },
      // The system splash screen of API 31 requires a canvas of 288 dp.
      { file: `${drawable}/launch_logo.png`, artwork: logo, canvasSize: 288, artworkSize: LAUNCH_LOGO_SIZE },
    ];
    for (const icon of icons) await writeIcon(icon, scale);
  }

  const storeIcon = { artwork: bird, canvasSize: 512, artworkSize: 400, background: ICON_BACKGROUND };
  const iconSet = `${IOS_ASSETS}/AppIcon.appiconset`;
  await writeIcon({ ...storeIcon, file: 'android/app/src/main/ic_launcher-playstore.png' });
  await writeIcon({ ...storeIcon, file: `${iconSet}/icon.png` }, 2);
  await writeIcon({ ...storeIcon, file: `${iconSet}/icon-tinted.png`, artwork: silhouette, background: 'black' }, 2);

  for (const scale of [1, 2, 3]) {
    const file = `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`;
    await writeIcon({ file, artwork: logo, canvasSize: LAUNCH_LOGO_SIZE, artworkSize: LAUNCH_LOGO_SIZE }, scale);
  }
};

void generateIcons();
