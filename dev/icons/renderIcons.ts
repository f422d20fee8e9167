/** Renders the icons and splash images from mark.svg. Run `npx tsx dev/icons/renderIcons.ts`. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { themeColors } from '@/constants/theme';
import { launchChromium } from '@/dev/browser/launchChromium';

const MARK_PATH = path.join(__dirname, 'mark.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const IMAGE_SIZE = 1024;
/** Keeps the mark inside the safe zone of an Android adaptive icon: a circle of 66 dp in 108. */
const ADAPTIVE_MARK_SCALE = 0.62;
const SPLASH_MARK_SCALE = 0.9;

interface MarkColors {
  paper: string;
  line: string;
  spark: string;
}

interface ImageSpec {
  fileName: string;
  colors: MarkColors;
  markScale: number;
  background?: { color: string; shape: 'square' | 'circle' };
}

const { light, dark } = themeColors;
const LIGHT_MARK: MarkColors = {
  paper: light.surface,
  line: light.textPrimary,
  spark: light.primary,
};
const DARK_MARK: MarkColors = {
  paper: dark.surface,
  line: dark.textPrimary,
  spark: light.backdrop,
};
/** Android reads only the alpha channel of a monochrome icon. */
const MONOCHROME_MARK: MarkColors = { paper: 'none', line: 'black', spark: 'black' };

const IMAGES: ImageSpec[] = [
  {
    fileName: 'icon.png',
    colors: LIGHT_MARK,
    markScale: 1,
    background: { color: light.backdrop, shape: 'square' },
  },
  { fileName: 'icon-dark.png', colors: DARK_MARK, markScale: 1 },
  { fileName: 'adaptive-icon.png', colors: LIGHT_MARK, markScale: ADAPTIVE_MARK_SCALE },
  { fileName: 'monochrome-icon.png', colors: MONOCHROME_MARK, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'splash.png',
    colors: LIGHT_MARK,
    markScale: SPLASH_MARK_SCALE,
    background: { color: light.backdrop, shape: 'circle' },
  },
  {
    fileName: 'splash-dark.png',
    colors: DARK_MARK,
    markScale: SPLASH_MARK_SCALE,
    background: { color: dark.backdrop, shape: 'circle' },
  },
];

function buildHtml(markSvg: string, { colors, markScale, background }: ImageSpec): string {
  return `<!doctype html>
    <style>
      body { margin: 0; }
      div {
        background: ${background?.color ?? 'none'};
        border-radius: ${background?.shape === 'circle' ? '50%' : '0'};
      }
      svg {
        display: block;
        scale: ${markScale};
        --paper: ${colors.paper};
        --line: ${colors.line};
        --spark: ${colors.spark};
      }
    </style>
    <div>${markSvg}</div>`;
}

async function renderIcons(): Promise<void> {
  const markSvg = await readFile(MARK_PATH, 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const image of IMAGES) {
      await page.setContent(buildHtml(markSvg, image));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, image.fileName),
        // The App Store rejects an icon that has an alpha channel.
        omitBackground: image.background?.shape !== 'square',
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
