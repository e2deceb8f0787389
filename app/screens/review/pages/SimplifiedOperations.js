import { MILLIMETERS_PER_POINT } from '@sorotta/filing-set/layout/geometry.js';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { DrawOperations } from './DrawOperations.js';
import { PAGE_COLORS } from './pageColors.js';

const MIN_LEGIBLE_TEXT_SIZE = 12;
const BAR_HEIGHT_EM = 0.55;
const BAR_OPACITY = 0.25;
const RULE_THICKNESS = 0.25;

function isIllegibleText({ type, size }) {
  return type === 'text' && size < MIN_LEGIBLE_TEXT_SIZE;
}

function isRule({ type }) {
  return type === 'polyline';
}

function toBarPath({ x, y, width, size }) {
  return `M${x} ${y}h${width}v${-size * MILLIMETERS_PER_POINT * BAR_HEIGHT_EM}H${x}z`;
}

function toRulePath({ points }) {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/**
 * Draws a thumbnail's background. Small text becomes bars in one path, and rules share another, because each SVG
 * element is a native view and a sheet has hundreds.
 */
export const SimplifiedOperations = memo(function SimplifiedOperations({ operations }) {
  const { color } = PAGE_COLORS;
  const barPath = operations.filter(isIllegibleText).map(toBarPath).join('');
  const rulePath = operations.filter(isRule).map(toRulePath).join('');
  return (
    <>
      <DrawOperations
        operations={operations.filter((operation) => !isIllegibleText(operation) && !isRule(operation))}
      />
      {barPath !== '' && <Path d={barPath} fill={color} fillOpacity={BAR_OPACITY} />}
      {rulePath !== '' && <Path d={rulePath} fill="none" stroke={color} strokeWidth={RULE_THICKNESS} />}
    </>
  );
});
