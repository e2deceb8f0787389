import { networkInterfaces } from 'node:os';
import { toQR } from 'toqr';

// Indexed by the upper module plus twice the lower module.
const HALF_BLOCKS = [' ', '▀', '▄', '█'];
const QUIET_ZONE_SIZE = 2;
const BLACK_ON_WHITE = '\x1b[30;107m';
const RESET_COLORS = '\x1b[0m';

function renderQrCode(text) {
  const modules = toQR(text);
  const size = Math.sqrt(modules.length);
  const indices = Array.from({ length: size + 2 * QUIET_ZONE_SIZE }, (_, index) => index - QUIET_ZONE_SIZE);
  const getModule = (row, column) => (column >= 0 && column < size && modules[row * size + column] ? 1 : 0);
  return indices
    .filter((row) => row % 2 === 0)
    .map((row) => indices.map((column) => HALF_BLOCKS[getModule(row, column) + 2 * getModule(row + 1, column)]))
    .map((blocks) => `  ${BLACK_ON_WHITE}${blocks.join('')}${RESET_COLORS}`);
}

/**
 * Describes how a phone on the same network opens the app. Expo prints no QR code in headless mode.
 *
 * @param {number} port The bundler's port.
 * @returns {string} Empty when this machine has no network.
 */
export function describePhoneAccess(port) {
  const urls = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${port}`);
  const qrCodeLines = urls.length > 0 && process.stdout.isTTY ? [...renderQrCode(urls[0]), ''] : [];
  return [...qrCodeLines, ...urls.map((url) => `  Expo Go      ${url}`)].join('\n');
}
