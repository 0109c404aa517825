// Renders the launcher, launch screen and notification images of both native
// projects. Run `node dev/generateIcons.js` after changing the drawing.
const path = require('node:path');
const { launchBrowser } = require('./browser');

const ANDROID_RESOURCES = path.join(__dirname, '../android/app/src/main/res');
const IOS_ASSETS = path.join(__dirname, '../ios/Scutewise/Images.xcassets');
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const BRAND_COLOR = '#415D43';

const BODY_PATH =
  'M60 30 C44 26 36 36 42 45 C47 52 68 48 71 58 C74 68 58 68 46 66 C32 63 22 68 26 77 C30 85 56 84 68 82';
const TAIL_PATH = 'M67 76.6 C76 75 83 72 88 65 C87 77 79 85.5 69 87.4 Z';
const HEAD_PATH =
  'M53 27 C55 19 66 19 72 24 C77 27 79 31 76 34 C72 38 62 39 57 36 C53 34 52 31 53 27 Z';
const TONGUE_PATH = 'M76 32 l7 1.5 m0 0 l3.5 -2.5 m-3.5 2.5 l3 3.5';

const COLOR_STYLE = {
  skin: '#F2A04E',
  band: '#C9492C',
  tongue: '#FF8A94',
  eye: '#FFFFFF',
  pupil: '#131313',
};
// For a luminance mask: white is opaque and black is transparent.
const SILHOUETTE_STYLE = {
  skin: 'white',
  band: 'none',
  tongue: 'white',
  eye: 'black',
  pupil: 'black',
};

/** Draws the avatar glyph, about 70 units across, centred on the origin. */
const drawSnake = ({ skin, band, tongue, eye, pupil }) => `
  <g transform="translate(-54 -55)" fill="none">
    <path d="${TAIL_PATH}" fill="${skin}"/>
    <path d="${BODY_PATH}" stroke="${skin}" stroke-width="11" stroke-linecap="round"/>
    <path d="${BODY_PATH}" stroke="${band}" stroke-width="11" stroke-dasharray="9 13" stroke-dashoffset="4"/>
    <path d="${TONGUE_PATH}" stroke="${tongue}" stroke-width="1.7" stroke-linecap="round"/>
    <path d="${HEAD_PATH}" fill="${skin}"/>
    <circle cx="66" cy="27" r="3.4" fill="${eye}"/>
    <circle cx="66.7" cy="27.2" r="2.1" fill="${pupil}"/>
  </g>`;

const SNAKE = drawSnake(COLOR_STYLE);
const FULL_CANVAS = 'x="-100" y="-100" width="200" height="200"';
const SILHOUETTE = `
  <mask id="snake">${drawSnake(SILHOUETTE_STYLE)}</mask>
  <rect ${FULL_CANVAS} fill="white" mask="url(#snake)"/>`;
const SQUARE_ICON = `<rect ${FULL_CANVAS} fill="${BRAND_COLOR}"/>${SNAKE}`;
const ROUND_ICON = `<circle r="54" fill="${BRAND_COLOR}"/>${SNAKE}`;

// `size` is in dp or pt, and `viewSize` is the canvas width in glyph units.
const LEGACY_ICON = { size: 48, viewSize: 116, content: ROUND_ICON };
// An adaptive layer keeps the glyph inside its central circle of 66 dp.
const COLOR_LAYER = { size: 108, viewSize: 156, content: SNAKE };
const MONOCHROME_LAYER = { size: 108, viewSize: 168, content: SILHOUETTE };
const NOTIFICATION_ICON = { size: 24, viewSize: 76, content: SILHOUETTE };
const LAUNCH_LOGO = { size: 160, viewSize: 80, content: SNAKE };
const IOS_ICON = { size: 1024, viewSize: 98, content: SQUARE_ICON };

const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', LEGACY_ICON],
  ['mipmap', 'ic_launcher_foreground', COLOR_LAYER],
  ['mipmap', 'ic_launcher_monochrome', MONOCHROME_LAYER],
  ['drawable', 'ic_notification', NOTIFICATION_ICON],
  ['drawable', 'launch_logo', LAUNCH_LOGO],
];
const IOS_IMAGES = [
  ['AppIcon.appiconset/AppIcon.png', IOS_ICON, 1],
  ['LaunchLogo.imageset/LaunchLogo@2x.png', LAUNCH_LOGO, 2],
  ['LaunchLogo.imageset/LaunchLogo@3x.png', LAUNCH_LOGO, 3],
];

async function renderImage(
  page,
  outputPath,
  { size, viewSize, content },
  scale,
) {
  const origin = -viewSize / 2;
  await page.setViewportSize({ width: size * scale, height: size * scale });
  await page.setContent(`
    <body style="margin: 0">
      <svg style="display: block" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${content}</svg>
    </body>`);
  await page.screenshot({ path: outputPath, omitBackground: true });
}

async function generateIcons() {
  const browser = await launchBrowser();
  const page = await browser.newPage();
  for (const [resourceType, name, image] of ANDROID_IMAGES) {
    for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
      const outputPath = `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`;
      await renderImage(page, outputPath, image, scale);
    }
  }
  for (const [fileName, image, scale] of IOS_IMAGES) {
    await renderImage(page, `${IOS_ASSETS}/${fileName}`, image, scale);
  }
  await browser.close();
}

generateIcons();
