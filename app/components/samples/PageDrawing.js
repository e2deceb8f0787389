import { G, Line, Path, Rect } from 'react-native-svg';

import { Caption, Highlight, Portrait, Seal, Surface, TextBar } from './primitives.js';
import { SAMPLE_COLORS as COLORS } from './sampleColors.js';

/**
 * @typedef {{ type: 'fields', rows: { label: string, value?: string, isHighlighted?: boolean }[] }
 *   | { type: 'table', headers: string[], rowCount: number, isHighlighted?: boolean }
 *   | { type: 'paragraph', heading?: string, lineCount: number, isHighlighted?: boolean }
 *   | { type: 'issuer', name: string, date?: string, hasRoundSeal?: boolean, isHighlighted?: boolean }
 *   | { type: 'signature', label: string }} PageBlock
 */

/**
 * @typedef {object} SamplePage
 * @property {string} title
 * @property {string} [subtitle]
 * @property {string} [color]
 * @property {string} [borderColor] Draws an ornamental border.
 * @property {boolean} [isLandscape]
 * @property {boolean} [hasPortrait]
 * @property {PageBlock[]} blocks Distributed evenly from top to bottom.
 */

const MARGIN = 18;
const HEADER_HEIGHT = 56;
const ROW_HEIGHT = 18;
const LINE_HEIGHT = 11;
const LABEL_WIDTH = 68;

const createIndexes = (length) => Array.from({ length }, (_, index) => index);

function Cell({ x, y, width, isHeader }) {
  const fill = isHeader ? COLORS.headerCell : 'none';
  return <Rect x={x} y={y} width={width} height={ROW_HEIGHT} fill={fill} stroke={COLORS.mutedInk} strokeWidth={0.6} />;
}

function FieldsBlock({ rows, width }) {
  return rows.map(({ label, value, isHighlighted }, rowIndex) => (
    <G key={label} transform={`translate(0 ${rowIndex * ROW_HEIGHT})`}>
      <Cell x={0} y={0} width={LABEL_WIDTH} isHeader />
      <Cell x={LABEL_WIDTH} y={0} width={width - LABEL_WIDTH} />
      {isHighlighted && <Highlight x={-4} y={0} width={width + 8} height={ROW_HEIGHT} />}
      <Caption x={4} y={12}>
        {label}
      </Caption>
      {value ? (
        <Caption x={LABEL_WIDTH + 5} y={12} isBold>
          {value}
        </Caption>
      ) : (
        <TextBar x={LABEL_WIDTH + 5} y={7.5} width={(width - LABEL_WIDTH) * (rowIndex % 2 ? 0.55 : 0.8)} />
      )}
    </G>
  ));
}

function TableBlock({ headers, rowCount, isHighlighted, width }) {
  const columnWidth = width / headers.length;
  return (
    <>
      {isHighlighted && (
        <Highlight x={width - columnWidth} y={-3} width={columnWidth + 3} height={(rowCount + 1) * ROW_HEIGHT + 6} />
      )}
      {headers.map((header, columnIndex) => (
        <G key={header} transform={`translate(${columnIndex * columnWidth} 0)`}>
          <Cell x={0} y={0} width={columnWidth} isHeader />
          <Caption x={columnWidth / 2} y={12} anchor="middle">
            {header}
          </Caption>
          {createIndexes(rowCount).map((rowIndex) => (
            <G key={rowIndex} transform={`translate(0 ${(rowIndex + 1) * ROW_HEIGHT})`}>
              <Cell x={0} y={0} width={columnWidth} />
              <TextBar x={6} y={7.5} width={(columnWidth - 12) * ((rowIndex + columnIndex) % 2 ? 0.65 : 1)} />
            </G>
          ))}
        </G>
      ))}
    </>
  );
}

const getParagraphHeight = ({ heading, lineCount }) => (lineCount + (heading ? 1 : 0)) * LINE_HEIGHT;

function ParagraphBlock({ heading, lineCount, isHighlighted, width }) {
  const top = heading ? LINE_HEIGHT + 4 : 4;
  const height = getParagraphHeight({ heading, lineCount });
  return (
    <>
      {isHighlighted && <Highlight x={-5} y={-4} width={width + 10} height={height + 8} />}
      {heading && (
        <Caption x={0} y={8} isBold>
          {heading}
        </Caption>
      )}
      {createIndexes(lineCount).map((lineIndex) => (
        <TextBar
          key={lineIndex}
          x={0}
          y={top + lineIndex * LINE_HEIGHT}
          width={lineIndex === lineCount - 1 ? width * 0.6 : width}
        />
      ))}
    </>
  );
}

function IssuerBlock({ name, date = '令和○年○月○日', hasRoundSeal, isHighlighted, width }) {
  return (
    <>
      {isHighlighted && <Highlight x={width - 116} y={-2} width={120} height={34} />}
      <Caption x={width - 110} y={11}>
        {date}
      </Caption>
      <Caption x={width - 110} y={25} size={9} isBold>
        {name}
      </Caption>
      <Seal x={width - 14} y={15} isRound={hasRoundSeal} />
    </>
  );
}

function SignatureBlock({ label, width }) {
  return (
    <G transform={`translate(${width - 116} 0)`}>
      <Highlight x={0} y={-2} width={120} height={34} />
      <Caption x={6} y={22}>
        {label}
      </Caption>
      <Path
        d="M36 22L42 6L46 21L53 6M56 16C50 24 62 22 61 14C61 34 53 28 66 17C68 24 73 20 75 15M84 22L91 6L95 22M85 16C98 14 100 14 100 21C103 12 107 15 109 21"
        fill="none"
        stroke={COLORS.navy}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Line x1={28} y1={26} x2={114} y2={26} stroke={COLORS.mutedInk} strokeWidth={0.6} />
    </G>
  );
}

const BLOCK_TYPES = {
  fields: { Component: FieldsBlock, getHeight: ({ rows }) => rows.length * ROW_HEIGHT },
  table: { Component: TableBlock, getHeight: ({ rowCount }) => (rowCount + 1) * ROW_HEIGHT },
  paragraph: { Component: ParagraphBlock, getHeight: getParagraphHeight },
  issuer: { Component: IssuerBlock, getHeight: () => 30 },
  signature: { Component: SignatureBlock, getHeight: () => 30 },
};

const sumHeights = (blocks) => blocks.reduce((sum, block) => sum + BLOCK_TYPES[block.type].getHeight(block), 0);

/**
 * Draws a printed page from its definition.
 *
 * @param {{ page: SamplePage, width: number, height: number }} props
 * @returns {import('react').ReactElement}
 */
export function PageDrawing({ page, width, height }) {
  const { title, subtitle, color, borderColor, hasPortrait, blocks } = page;
  const contentWidth = width - 2 * MARGIN;
  const titleWidth = hasPortrait ? contentWidth - 32 : contentWidth;
  const titleX = MARGIN + titleWidth / 2;
  const blockGap = (height - HEADER_HEIGHT - MARGIN - sumHeights(blocks)) / (blocks.length - 1);

  return (
    <>
      <Surface width={width} height={height} color={color} />
      {borderColor && (
        <G fill="none" stroke={borderColor}>
          <Rect x={6} y={6} width={width - 12} height={height - 12} strokeWidth={4} strokeDasharray="5 1.5" />
          <Rect x={10.5} y={10.5} width={width - 21} height={height - 21} strokeWidth={0.8} />
        </G>
      )}
      <Caption x={titleX} y={subtitle ? 35 : 40} size={Math.min(20, titleWidth / title.length)} anchor="middle" isBold>
        {title}
      </Caption>
      {subtitle && (
        <Caption x={titleX} y={48} size={7.5} color={COLORS.mutedInk} anchor="middle">
          {subtitle}
        </Caption>
      )}
      {hasPortrait && <Portrait x={width - MARGIN - 27} y={14} width={27} />}
      {blocks.map((block, blockIndex) => {
        const { Component } = BLOCK_TYPES[block.type];
        const top = HEADER_HEIGHT + sumHeights(blocks.slice(0, blockIndex)) + blockIndex * blockGap;
        return (
          <G key={blockIndex} transform={`translate(${MARGIN} ${top})`}>
            <Component {...block} width={contentWidth} />
          </G>
        );
      })}
    </>
  );
}
