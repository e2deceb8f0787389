import path from 'node:path';
import { VIEWPORTS } from './openDevice.js';
import { findAccessibilityViolations, findTextProblems } from './pageInspection.js';
import { measureOverflowHeight, setFontScale, waitForLayout } from './pageLayout.js';
import { isDefaultAxeVariant } from './screenshotVariants.js';

const LARGE_TEXT_SCALE = 2;

/**
 * @typedef {object} Scene
 * @property {string} name
 * @property {object | null} [account] Options of `harness.createAccount`, or null to stay signed out.
 * @property {{ permissions: string[] }} [device]
 * @property {boolean} [isIsolated] The scene changes its page irreversibly, so it gets a browser context of its own.
 * @property {(device: object, harness: object) => Promise<unknown>} [prepare]
 * @property {(user: object, harness: object) => Promise<object>} [prepareConsole] Returns a console to capture.
 */

async function applyVariant(page, { size, theme, isLargeText }) {
  await Promise.all([
    page.emulateMedia({ colorScheme: theme }),
    page.setViewportSize(VIEWPORTS[size]),
    setFontScale(page, isLargeText ? LARGE_TEXT_SCALE : 1),
  ]);
}

/**
 * Returns `captureScene(area, scene, variants)`, where `variants` share one language. Consecutive scenes reuse one
 * page, and each scene is prepared once for all its variants.
 */
export function createSceneRunner(harness, { outputDirectory, isFullHeight, shouldRunAxe, onProblem, onNotice }) {
  let sharedDevice;

  async function getDevice(scene, deviceOptions) {
    if (scene.isIsolated || !deviceOptions.account) {
      return harness.openDevice(deviceOptions);
    }
    sharedDevice = await (sharedDevice
      ? harness.resetDevice(sharedDevice, deviceOptions)
      : harness.openDevice(deviceOptions));
    return sharedDevice;
  }

  async function captureVariant({ page, waitForRequests }, variant, name) {
    await applyVariant(page, variant);
    await waitForLayout(page);
    await waitForRequests();
    await waitForLayout(page);
    if (isFullHeight) {
      const { width, height } = VIEWPORTS[variant.size];
      await page.setViewportSize({ width, height: height + (await measureOverflowHeight(page)) });
      await waitForLayout(page);
    }
    await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    for (const { type, text } of await findTextProblems(page, variant.language)) {
      // An ellipsis is deliberate in a preview line, so it needs a look but does not fail the run.
      (type === 'ellipsis' ? onNotice : onProblem)(`${name}: ${type}: ${text}`);
    }
    // Large text changes neither roles nor colours.
    if (!variant.isLargeText && (shouldRunAxe || isDefaultAxeVariant(variant))) {
      (await findAccessibilityViolations(page)).forEach((violation) => onProblem(`${name}: ${violation}`));
    }
  }

  return async function captureScene(area, scene, variants) {
    const [{ language }] = variants;
    const prefix = `${area}-${scene.name}-${language}`;
    let device;
    try {
      const account = scene.account === null ? undefined : await harness.createAccount({ language, ...scene.account });
      if (scene.prepareConsole) {
        device = await scene.prepareConsole({ account, language }, harness);
      } else {
        device = await getDevice(scene, { account, language, ...scene.device });
        await applyVariant(device.page, variants[0]);
        await device.synchronize();
        await scene.prepare?.(device, harness);
      }
      for (const variant of variants) {
        const name = `${prefix}-${variant.size}-${variant.theme}${variant.isLargeText ? '-large-text' : ''}`;
        await captureVariant(device, variant, name);
      }
      onNotice(prefix);
    } catch (error) {
      onProblem(`${prefix}: ${error.message}`);
      await device?.page.screenshot({ path: path.join(outputDirectory, `${prefix}-failed.png`) });
      sharedDevice = undefined;
    }
    (await harness.closeDevices(sharedDevice)).forEach((error) => onProblem(`${prefix}: ${error}`));
  };
}
