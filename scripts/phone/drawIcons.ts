/** Rewrites every icon and launch image. Run from the repository root: npm run generate:icons */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  createSvg,
  drawMap,
  PIN,
  PIN_SHADOW,
  PIN_SILHOUETTE,
} from './iconArtwork';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Hereabouts/Images.xcassets';

const ICON_UNITS = 148;
/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_UNITS = (ICON_UNITS * 108) / 72;
const NOTIFICATION_UNITS = 110;
/** One unit per point, on the 288 dp canvas of Android's launch icon. */
const LAUNCH_UNITS = 288;

const FOREGROUND = PIN_SHADOW + PIN;
const LIGHT_ICON = drawMap('light') + FOREGROUND;
const DARK_ICON = drawMap('dark') + FOREGROUND;
const ROUND_ICON = `<clipPath id="circle"><circle r="${ICON_UNITS / 2}"/></clipPath><g clip-path="url(#circle)">${LIGHT_ICON}</g>`;

/** Resource type, name, artwork, canvas units and size in dp. */
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', ROUND_ICON, ICON_UNITS, 48],
  ['mipmap', 'ic_launcher_background', drawMap('light'), ADAPTIVE_UNITS, 108],
  ['mipmap', 'ic_launcher_foreground', FOREGROUND, ADAPTIVE_UNITS, 108],
  ['mipmap', 'ic_launcher_monochrome', PIN_SILHOUETTE, ADAPTIVE_UNITS, 108],
  ['drawable', 'ic_notification', PIN_SILHOUETTE, NOTIFICATION_UNITS, 24],
  ['drawable', 'launch_pin', PIN, LAUNCH_UNITS, LAUNCH_UNITS],
] as const;

function renderImage(artwork: string, canvasUnits: number, sizePx: number) {
  return sharp(Buffer.from(createSvg(artwork, canvasUnits, sizePx))).png({
    compressionLevel: 9,
  });
}

async function drawAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [type, name, artwork, canvasUnits, sizeDp] of ANDROID_IMAGES) {
      const directory = path.join(ANDROID_RESOURCES, `${type}-${density}`);
      await mkdir(directory, { recursive: true });
      await renderImage(artwork, canvasUnits, sizeDp * scale).toFile(
        path.join(directory, `${name}.png`),
      );
    }
  }
}

async function drawIosImages(): Promise<void> {
  const icons = { 'icon.png': LIGHT_ICON, 'icon-dark.png': DARK_ICON };
  for (const [fileName, artwork] of Object.entries(icons)) {
    // App Store Connect rejects an icon that has an alpha channel.
    await renderImage(artwork, ICON_UNITS, 1024)
      .removeAlpha()
      .toFile(`${IOS_ASSETS}/AppIcon.appiconset/${fileName}`);
  }
  for (const scale of [2, 3]) {
    await renderImage(PIN, LAUNCH_UNITS, LAUNCH_UNITS * scale).toFile(
      `${IOS_ASSETS}/LaunchPin.imageset/launch-pin@${scale}x.png`,
    );
  }
}

async function drawIcons(): Promise<void> {
  await drawAndroidImages();
  await drawIosImages();
  // The icon of the Google Play listing.
  await renderImage(LIGHT_ICON, ICON_UNITS, 512).toFile('assets/icon.png');
}

drawIcons();
