import { readFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import { findChromium } from './findChromium';

interface IconStyle {
  /** The diameter of the mark as a fraction of the image's side. */
  markScale: number;
  css: string;
  /** App Store Connect rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

type IconFile = [outputPath: string, sizePx: number, style: IconStyle];

const MARK_SVG = readFileSync('src/assets/appIcon.svg', 'utf8');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Terrabrief/Images.xcassets';

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const SQUARE: IconStyle = {
  markScale: 0.76,
  css: 'main { background: #1E3A8A }',
  isOpaque: true,
};
const DARK: IconStyle = { ...SQUARE, css: 'main { background: #0F172A }' };
const TINTED: IconStyle = {
  ...SQUARE,
  css: 'main { background: black; filter: grayscale(1) }',
};
const ROUND: IconStyle = {
  markScale: 0.78,
  css: 'main { background: #1E3A8A; border-radius: 50% }',
};
// A launcher shows the central 72 dp of an adaptive icon's 108 dp layers.
const FOREGROUND: IconStyle = { markScale: 56 / 108, css: '' };
// Android reads only the alpha channel of this layer, so the ocean is an outline.
const MONOCHROME: IconStyle = {
  markScale: 48 / 108,
  css: '#ocean { fill: none; stroke: white; stroke-width: 26; r: 402px }',
};

// prettier-ignore
const ICON_FILES: IconFile[] = [
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, 1024, SQUARE],
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon-dark.png`, 1024, DARK],
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon-tinted.png`, 1024, TINTED],
  [`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@2x.png`, 256, ROUND],
  [`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@3x.png`, 384, ROUND],
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]): IconFile[] => [
    [`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, 48 * scale, ROUND],
    [`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`, 108 * scale, FOREGROUND],
    [`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_monochrome.png`, 108 * scale, MONOCHROME],
    [`${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`, 128 * scale, ROUND],
  ]),
];

const renderIcon = async (
  page: Page,
  [outputPath, sizePx, style]: IconFile,
) => {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <style>
      body { margin: 0 }
      main { display: grid; place-items: center; height: 100vh }
      svg { width: ${style.markScale * 100}%; overflow: visible }
      ${style.css}
    </style>
    <main>${MARK_SVG}</main>`);
  await page.screenshot({ path: outputPath, omitBackground: !style.isOpaque });
};

const generateAppIcons = async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const iconFile of ICON_FILES) {
    await renderIcon(page, iconFile);
  }
  await browser.close();
  console.log(`Wrote ${ICON_FILES.length} images.`);
};

generateAppIcons();
