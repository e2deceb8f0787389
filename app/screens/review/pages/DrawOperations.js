import { getRunText } from '@sorotta/filing-set/layout/drawOperations.js';
import { getCenter, getSize, MILLIMETERS_PER_POINT } from '@sorotta/filing-set/layout/geometry.js';
import { memo, useId } from 'react';
import { ClipPath, Ellipse, G, Image, Polyline, Rect, Text, TSpan } from 'react-native-svg';
import { useDocumentUri } from '../../../hooks/useDocumentUri.js';
import { PDF_FONTS } from '../../../services/export/pdfFonts.js';
import { PAGE_COLORS } from './pageColors.js';

// Text engines round the advances of very small fonts, so text is set large and scaled down.
const UNITS_PER_EM = 100;
const BOLD_PROPS = { stroke: PAGE_COLORS.color, strokeWidth: 3 };
const DASH_PATTERN = [0.8, 0.5];

/**
 * @param {import('@sorotta/filing-set/layout/types.js').Box} box
 * @returns {{ x: number, y: number, width: number, height: number }}
 */
export function getRectProps(box) {
  return { x: box.left, y: box.top, ...getSize(box) };
}

function TextOperation({ x, y, size, scaleX, runs, isBold, gray = 0 }) {
  const scale = (size * MILLIMETERS_PER_POINT) / UNITS_PER_EM;
  return (
    <Text
      transform={`matrix(${scale * scaleX} 0 0 ${scale} ${x} ${y})`}
      fontSize={UNITS_PER_EM}
      fill={PAGE_COLORS.color}
      fillOpacity={1 - gray}
      {...(isBold && BOLD_PROPS)}
    >
      {runs.map((run, index) => (
        <TSpan key={index} x={run.offset * UNITS_PER_EM} fontFamily={PDF_FONTS[run.fontName].family}>
          {/* SVG collapses ordinary spaces. */}
          {getRunText(run).replaceAll(' ', '\u00a0')}
        </TSpan>
      ))}
    </Text>
  );
}

function PolylineOperation({ points, thickness, isDashed }) {
  return (
    <Polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={PAGE_COLORS.color}
      strokeWidth={thickness}
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
    />
  );
}

function RectangleOperation({ box, thickness, fillGray = 1 }) {
  const { color } = PAGE_COLORS;
  return <Rect {...getRectProps(box)} fill={color} fillOpacity={1 - fillGray} stroke={color} strokeWidth={thickness} />;
}

function EllipseOperation({ box, thickness }) {
  const { x, y } = getCenter(box);
  return (
    <Ellipse
      cx={x}
      cy={y}
      rx={x - box.left}
      ry={y - box.top}
      fill="none"
      stroke={PAGE_COLORS.color}
      strokeWidth={thickness}
    />
  );
}

function ImageOperation({ document, box, clipBox }) {
  const clipId = useId();
  const { uri } = useDocumentUri(document);
  return (
    <>
      <ClipPath id={clipId}>
        <Rect {...getRectProps(clipBox)} />
      </ClipPath>
      <G clipPath={`url(#${clipId})`}>
        <Rect {...getRectProps(box)} fill={PAGE_COLORS.neutralTint} />
        {uri && <Image {...getRectProps(box)} href={{ uri }} preserveAspectRatio="xMidYMid slice" />}
      </G>
    </>
  );
}

const OPERATION_COMPONENTS = {
  text: TextOperation,
  polyline: PolylineOperation,
  rectangle: RectangleOperation,
  ellipse: EllipseOperation,
  image: ImageOperation,
};

/** Draws in SVG the operations that the PDF writer draws in a content stream. */
export const DrawOperations = memo(function DrawOperations({ operations }) {
  return operations.map((operation, index) => {
    const Operation = OPERATION_COMPONENTS[operation.type];
    return <Operation key={index} {...operation} />;
  });
});
