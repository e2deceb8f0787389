import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Portrait, Seal, Surface, TextBar } from './primitives.js';
import { SAMPLE_COLORS as COLORS } from './sampleColors.js';

const WIDTH = 160;
const HEIGHT = 120;
const TEXT_WIDTHS = [100, 100, 76, 100, 88, 56];

function Page({ transform = '' }) {
  return (
    <G transform={`translate(80 60) ${transform} scale(0.54) translate(-64 -88)`}>
      <Surface width={128} height={176} />
      <Rect x={36} y={18} width={56} height={9} rx={2} fill={COLORS.ink} />
      {TEXT_WIDTHS.map((width, lineIndex) => (
        <TextBar key={lineIndex} x={14} y={46 + lineIndex * 15} width={width} color={COLORS.mutedInk} />
      ))}
      <Seal x={100} y={150} />
    </G>
  );
}

function Face() {
  return <Portrait x={35} y={0} width={90} backgroundColor="none" />;
}

function Fill({ color }) {
  return <Rect width={WIDTH} height={HEIGHT} fill={color} />;
}

const EXAMPLES = {
  goodDocument: <Page />,
  tilt: <Page transform="rotate(20)" />,
  corner: <Page transform="translate(48 -24) scale(1.25)" />,
  dark: (
    <>
      <Page />
      <Fill color={COLORS.darkness} />
    </>
  ),
  finger: (
    <>
      <Page />
      <G transform="translate(0 104) rotate(-28)">
        <Rect x={-20} y={-13} width={104} height={27} rx={13.5} fill={COLORS.skinShade} />
        <Rect x={60} y={-7.5} width={19} height={16} rx={7} fill={COLORS.palePink} />
      </G>
    </>
  ),
  goodFace: (
    <>
      <Fill color={COLORS.sky} />
      <Face />
    </>
  ),
  covering: (
    <>
      <Fill color={COLORS.sky} />
      <Face />
      <Path d="M52 38C52 0 108 0 108 38H122V45H38V38Z" fill={COLORS.red} />
      <Path d="M58 50H102V56C100 68 84 66 82 55H78C76 66 60 68 58 56Z" fill={COLORS.ink} />
    </>
  ),
  background: (
    <>
      <Fill color={COLORS.cream} />
      <Circle cx={134} cy={24} r={13} fill={COLORS.highlightStroke} />
      <Path d="M0 120V60L28 22L84 84L126 48L160 84V120Z" fill={COLORS.green} />
      <Face />
    </>
  ),
};

/**
 * A drawing of a good or a bad photo, in the proportions 4 × 3.
 *
 * @param {{ name: keyof EXAMPLES, width: number }} props
 * @returns {import('react').ReactElement}
 */
export function ShootingExample({ name, width }) {
  return (
    <Svg aria-hidden width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Fill color={COLORS.desk} />
      {EXAMPLES[name]}
    </Svg>
  );
}
