import { Fragment } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { DrawOperations, getRectProps } from './DrawOperations.js';
import { PAGE_COLORS } from './pageColors.js';
import { SimplifiedOperations } from './SimplifiedOperations.js';

const TINT_OPACITIES = { error: 0.3, warning: 0.25, info: 0.08 };

/**
 * @param {object} props
 * @param {import('@sorotta/filing-set/layout/types.js').Page} props.page
 * @param {Map<string, 'error' | 'warning' | 'info'>} props.tones The tint of each answer, by fieldKey or docCode.
 * @param {number} props.width
 * @param {number} props.height
 * @param {number[]} [props.viewBox] The part of the page to show, in mm.
 * @param {boolean} [props.isThumbnail]
 * @returns {import('react').ReactNode}
 */
export function PageDrawing({ page, tones, width, height, viewBox = [0, 0, page.width, page.height], isThumbnail }) {
  const Background = isThumbnail ? SimplifiedOperations : DrawOperations;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={viewBox.join(' ')}
      textRendering="geometricPrecision"
      style={{ pointerEvents: 'none' }}
    >
      <Rect width={page.width} height={page.height} fill={PAGE_COLORS.card} />
      <Background operations={page.background} />
      {page.answers.map(({ fieldKey, docCode, box, operations }, index) => {
        const tone = tones.get(fieldKey ?? docCode);
        return (
          <Fragment key={index}>
            {tone && (
              <Rect {...getRectProps(box)} rx={0.6} fill={PAGE_COLORS[tone]} fillOpacity={TINT_OPACITIES[tone]} />
            )}
            <DrawOperations operations={operations} />
          </Fragment>
        );
      })}
    </Svg>
  );
}
