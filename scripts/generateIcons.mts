import sharp from 'sharp';

const MARK_PATH = 'src/assets/mark.svg';
const IOS_ICON_PATH =
  'ios/Bambalina/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const OPAQUE_BACKGROUND = {background: '#000009'};

/** Centres the mark on a transparent square; `markRatio` is its share of the side. */
async function renderMark(sidePixels: number, markRatio: number) {
  const margin = Math.round((sidePixels * (1 - markRatio)) / 2);
  const png = await sharp(MARK_PATH)
    .resize(sidePixels - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    })
    .toBuffer();
  return sharp(png);
}

const iosIcon = await renderMark(1024, 0.7);
await iosIcon.flatten(OPAQUE_BACKGROUND).toFile(IOS_ICON_PATH);

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;

  const legacyIcon = await renderMark(48 * scale, 0.7);
  await legacyIcon
    .flatten(OPAQUE_BACKGROUND)
    .toFile(`${mipmapDirectory}/ic_launcher.png`);

  // A launcher may mask everything outside the central 66 dp circle.
  const adaptiveForeground = await renderMark(108 * scale, 0.46);
  await adaptiveForeground.toFile(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
  );

  const notificationIcon = await renderMark(24 * scale, 1);
  await notificationIcon.toFile(`${drawableDirectory}/ic_notification.png`);
}
