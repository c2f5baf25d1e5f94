// Renders the app icons and the in-app logo from assets/logo.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

/** accentFill in src/ui/tokens.ts. */
const BACKGROUND = '#007C84';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const logoSvg = await readFile('assets/logo.svg', 'utf8');

/** `logoScale` and `cornerRadius` are fractions of the icon. No `cornerRadius` means no background. */
function renderIcon({ pixelSize, logoScale, cornerRadius }) {
  const margin = 50 * (1 - logoScale);
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${100 * cornerRadius}" fill="${BACKGROUND}"/>`;
  const logo = logoSvg.replace(
    '<svg ',
    `<svg x="${margin}" y="${margin}" width="${100 * logoScale}" height="${100 * logoScale}" `,
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">${background}${logo}</svg>`,
    ),
  );
}

async function writeImage(outputPath, image) {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png().toFile(outputPath);
}

await writeImage(
  'assets/logo.png',
  renderIcon({ pixelSize: 256, logoScale: 0.9, cornerRadius: 0.27 }),
);

// App Store Connect rejects an icon with an alpha channel.
await writeImage(
  'ios/Plusminute/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  renderIcon({ pixelSize: 1024, logoScale: 0.9, cornerRadius: 0 }).removeAlpha(),
);

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const outputDirectory = `android/app/src/main/res/mipmap-${density}`;
  // Android 7 has no adaptive icons.
  await writeImage(
    `${outputDirectory}/ic_launcher.png`,
    renderIcon({ pixelSize: 48 * scale, logoScale: 0.86, cornerRadius: 0.5 }),
  );
  // Fits the 66 dp safe zone of the 108 dp layer. Its alpha channel is also the monochrome icon.
  await writeImage(
    `${outputDirectory}/ic_launcher_foreground.png`,
    renderIcon({ pixelSize: 108 * scale, logoScale: 0.58 }),
  );
}
