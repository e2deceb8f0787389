// Captures the scenes of e2e/screenshots/<area>.js. Each filter takes a comma-separated list and defaults to all.
// Usage: npm run screenshots -- [--area home] [--scene empty] [--language en,ne] [--size 360,390,tablet]
//   [--theme light,dark] [--full-height] [--large-text] [--axe] [--output-directory screenshots]
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { VIEWPORTS } from './support/openDevice.js';
import {
  findAccessibilityViolations,
  measureOverflowHeight,
  scaleText,
  waitForLayout,
} from './support/pageInspection.js';
import { startHarness } from './support/startHarness.js';
import { withWebBuild } from './support/webBuild.js';

const LARGE_TEXT_SCALE = 2;
const AREAS = (await readdir(path.join(import.meta.dirname, 'screenshots'))).map((name) => path.parse(name).name);

const { values: options } = parseArgs({
  options: {
    area: { type: 'string' },
    scene: { type: 'string' },
    language: { type: 'string' },
    size: { type: 'string' },
    theme: { type: 'string' },
    'full-height': { type: 'boolean' },
    'large-text': { type: 'boolean' },
    axe: { type: 'boolean' },
    'output-directory': { type: 'string', default: 'screenshots' },
  },
});

function parseFilter(optionName, allowedValues) {
  const values = options[optionName]?.split(',') ?? allowedValues;
  if (!values.every((value) => allowedValues.includes(value))) {
    throw new RangeError(`--${optionName} "${values}" has a value outside ${allowedValues.join(', ')}`);
  }
  return values;
}

const areas = parseFilter('area', AREAS);
const languages = parseFilter('language', LANGUAGES);
const sizes = parseFilter('size', ['360', '390', 'tablet']);
const consoleSizes = ['desktop', ...sizes.filter((size) => size === 'tablet')];
const themes = parseFilter('theme', ['light', 'dark']);

function reportProblems(label, problems) {
  for (const problem of problems) {
    console.error(`${label}: ${problem}`);
    process.exitCode = 1;
  }
}

async function captureVariant(page, { size, theme, outputPath }) {
  const { width, height } = VIEWPORTS[size];
  await page.emulateMedia({ colorScheme: theme });
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
  if (options['full-height']) {
    await page.setViewportSize({ width, height: height + (await measureOverflowHeight(page)) });
    await waitForLayout(page);
  }
  await page.screenshot({ path: outputPath });
  if (options.axe) {
    reportProblems(outputPath, await findAccessibilityViolations(page));
  }
}

/** Prepares the scene once, then changes only the size and the theme. `prepareConsole` returns a console to capture. */
async function captureScene(harness, area, scene, language) {
  const pathPrefix = path.join(options['output-directory'], `${area}-${scene.name}-${language}`);
  const account = scene.account === null ? undefined : await harness.createAccount({ language, ...scene.account });
  const device = await harness.openDevice({ account, language, size: sizes[0], ...scene.device });
  try {
    await device.synchronize();
    await scene.prepare?.(device, harness);
    const { page } = (await scene.prepareConsole?.(device, harness)) ?? device;
    if (options['large-text']) {
      await waitForLayout(page);
      await scaleText(page, LARGE_TEXT_SCALE);
    }
    for (const size of scene.prepareConsole ? consoleSizes : sizes) {
      for (const theme of themes) {
        const outputPath = `${pathPrefix}-${size}-${theme}${options['large-text'] ? '-large-text' : ''}.png`;
        await captureVariant(page, { size, theme, outputPath });
      }
    }
    console.log(pathPrefix);
  } catch (error) {
    await device.page.screenshot({ path: `${pathPrefix}-failed.png` });
    reportProblems(pathPrefix, [error.message]);
  }
  reportProblems(pathPrefix, await harness.closeDevices());
}

async function captureArea(buildDirectory, area) {
  const { scenes, harnessOptions } = await import(`./screenshots/${area}.js`);
  const selectedScenes = scenes.filter(({ name }) => options.scene?.split(',').includes(name) ?? true);
  const harness = await startHarness({ buildDirectory, ...harnessOptions });
  try {
    for (const scene of selectedScenes) {
      for (const language of languages) {
        await captureScene(harness, area, scene, language);
      }
    }
  } finally {
    await harness.stop();
  }
}

await withWebBuild(async (buildDirectory) => {
  for (const area of areas) {
    await captureArea(buildDirectory, area);
  }
});
