import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { APPLICANT_PAGES } from './applicantPages.js';
import { GOVERNMENT_PAGES } from './governmentPages.js';
import { IDENTITY_DRAWINGS } from './identityDrawings.js';
import { OBJECT_DRAWINGS } from './objectDrawings.js';
import { ORGANIZATION_PAGES } from './organizationPages.js';
import { PageDrawing } from './PageDrawing.js';
import { SpecimenMark } from './primitives.js';

/**
 * `width` and `height` are in the units of the square canvas. `Component` receives the remaining properties.
 *
 * @typedef {{ Component: import('react').ComponentType<object>, width: number, height: number }} Drawing
 */

const CANVAS_SIZE = 320;
const PORTRAIT_PAGE_SIZE = { width: 210, height: 294 };
const LANDSCAPE_PAGE_SIZE = { width: 294, height: 210 };

const PAGE_DRAWINGS = Object.fromEntries(
  Object.entries({ ...GOVERNMENT_PAGES, ...ORGANIZATION_PAGES, ...APPLICANT_PAGES }).map(([name, page]) => [
    name,
    { Component: PageDrawing, page, ...(page.isLandscape ? LANDSCAPE_PAGE_SIZE : PORTRAIT_PAGE_SIZE) },
  ]),
);

const DRAWINGS = { ...PAGE_DRAWINGS, ...IDENTITY_DRAWINGS, ...OBJECT_DRAWINGS };

/**
 * A drawing of a document on a transparent square. Without a `label`, screen readers skip it.
 *
 * @type {import('react').ComponentType<{
 *   name: import('@sorotta/domain/documents/types.js').SampleImage | 'residence-card-back',
 *   size: number, label?: string }>}
 */
export const SampleImage = memo(function SampleImage({ name, size, label }) {
  const { Component, ...drawing } = DRAWINGS[name];
  const left = (CANVAS_SIZE - drawing.width) / 2;
  const top = (CANVAS_SIZE - drawing.height) / 2 - 4;
  const accessibilityProps = label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };

  return (
    <View {...accessibilityProps}>
      <Svg width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        <G transform={`translate(${left} ${top})`}>
          <Component {...drawing} />
          <SpecimenMark x={24} y={drawing.height - 6} />
        </G>
      </Svg>
    </View>
  );
});
