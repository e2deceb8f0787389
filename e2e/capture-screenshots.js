// Captures the scenes of e2e/screenshots/<area>.js, and exits with 1 on a text problem, a console error or a WCAG
// violation. Each filter takes a comma-separated list. docs/screens.md describes the options.
// Usage: npm run screenshots -- [--area home] [--scene empty] [--language en,ne] [--size 360,390,768,tablet]
//   [--theme light,dark] [--large-text] [--sample] [--full-height] [--axe] [--output-directory screenshots]
import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { createSceneRunner } from './support/createSceneRunner.js';
import {
  convertToConsoleVariants,
  DEFAULT_SIZES,
  listAllVariants,
  listSampleVariants,
  SIZES,
  THEMES,
} from './support/screenshotVariants.js';
import { startHarness } from './support/startHarness.js';
import { withWebBuild } from './support/webBuild.js';

// A worker spends much of its time waiting for frames.
const MAX_WORKER_COUNT = Math.min(availableParallelism() + 1, 6);
const AREAS = (await readdir(path.join(import.meta.dirname, 'screenshots'))).map((name) => path.parse(name).name);

const { values: options } = parseArgs({
  options: {
    area: { type: 'string' },
    scene: { type: 'string' },
    language: { type: 'string' },
    size: { type: 'string' },
    theme: { type: 'string' },
    'large-text': { type: 'boolean', default: false },
    sample: { type: 'boolean' },
    'full-height': { type: 'boolean' },
    axe: { type: 'boolean' },
    'output-directory': { type: 'string', default: 'screenshots' },
  },
});

function parseFilter(optionName, allowedValues, defaultValues = allowedValues) {
  const values = options[optionName]?.split(',') ?? defaultValues;
  if (!values.every((value) => allowedValues.includes(value))) {
    throw new RangeError(`--${optionName} "${values}" has a value outside ${allowedValues.join(', ')}`);
  }
  return values;
}

const areas = await Promise.all(
  parseFilter('area', AREAS).map(async (name) => ({ name, ...(await import(`./screenshots/${name}.js`)) })),
);
const allScenes = areas.flatMap(({ scenes }) => scenes);
const sceneNames = parseFilter('scene', [...new Set(allScenes.map(({ name }) => name))]);
const filters = {
  languages: parseFilter('language', LANGUAGES),
  sizes: parseFilter('size', SIZES, DEFAULT_SIZES),
  themes: parseFilter('theme', THEMES),
  isLargeText: options['large-text'],
};
const runnerOptions = {
  outputDirectory: options['output-directory'],
  isFullHeight: options['full-height'],
  shouldRunAxe: options.axe,
  onNotice: console.log,
  onProblem(message) {
    console.error(message);
    process.exitCode = 1;
  },
};

function listVariants(scene) {
  const variants = options.sample ? listSampleVariants(filters, allScenes.indexOf(scene)) : listAllVariants(filters);
  return scene.prepareConsole ? convertToConsoleVariants(variants) : variants;
}

/** Takes whole areas from `areaQueue`, because the scenes of one area may share state, such as the fake camera. */
async function runWorker(buildDirectory, areaQueue) {
  const browserArguments = areas.flatMap((area) => area.browserArguments ?? []);
  const harness = await startHarness({ buildDirectory, browserArguments });
  const captureScene = createSceneRunner(harness, runnerOptions);
  try {
    for (const area of areaQueue) {
      for (const scene of area.scenes.filter(({ name }) => sceneNames.includes(name))) {
        const variants = listVariants(scene);
        for (const language of new Set(variants.map((variant) => variant.language))) {
          const languageVariants = variants.filter((variant) => variant.language === language);
          await captureScene(area.name, scene, languageVariants);
        }
      }
    }
  } finally {
    await harness.stop();
  }
}

await withWebBuild((buildDirectory) => {
  const areaQueue = areas.toSorted((first, second) => second.scenes.length - first.scenes.length).values();
  const workerCount = Math.min(MAX_WORKER_COUNT, areas.length);
  return Promise.all(Array.from({ length: workerCount }, () => runWorker(buildDirectory, areaQueue)));
});
