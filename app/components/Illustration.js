import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/useColors.js';
import { YStack } from './Stacks.js';

function Person({ x, y, scale, fill, stroke }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={fill} stroke={stroke} strokeWidth={2.5 / scale}>
      <Circle cy={-46} r={11} />
      <Path d="M-19 0v-11a19 19 0 0 1 38 0V0z" />
    </G>
  );
}

function Page({ colors }) {
  return (
    <>
      <Rect
        x={54}
        y={36}
        width={68}
        height={90}
        rx={8}
        fill={colors.infoTint}
        stroke={colors.info}
        transform="rotate(-9 88 81)"
      />
      <Rect x={70} y={30} width={70} height={96} rx={8} fill={colors.card} stroke={colors.info} />
      <Rect x={112} y={42} width={17} height={22} rx={3} fill={colors.infoTint} stroke={colors.info} />
      <Path d="M82 47h20M82 59h14M82 78h46M82 91h46M82 104h26" stroke={colors.inputBorder} strokeWidth={4} />
    </>
  );
}

function Badge({ colors, tone, symbolPath }) {
  return (
    <G transform="translate(140 116)">
      <Circle r={19} fill={colors[tone]} stroke={colors.card} strokeWidth={4} />
      <Path d={symbolPath} stroke={colors.onPrimary} strokeWidth={3.5} />
    </G>
  );
}

function FamilyDrawing({ colors }) {
  return (
    <>
      <Path d="M44 130V66l56-42 56 42v64z" fill={colors.card} stroke={colors.info} />
      <Path d="M34 73l66-49 66 49" stroke={colors.info} strokeWidth={5} />
      <Person x={76} y={130} scale={1.05} fill={colors.primaryTint} stroke={colors.primary} />
      <Person x={125} y={130} scale={1} fill={colors.accentTint} stroke={colors.accent} />
      <Person x={101} y={130} scale={0.66} fill={colors.warningTint} stroke={colors.warning} />
      <Path d="M26 130h148" stroke={colors.info} />
    </>
  );
}

function MessagesDrawing({ colors }) {
  return (
    <>
      <Path
        d="M50 38h68a12 12 0 0 1 12 12v26a12 12 0 0 1-12 12H68l-16 13V88h-2a12 12 0 0 1-12-12V50a12 12 0 0 1 12-12z"
        fill={colors.card}
        stroke={colors.info}
      />
      <Path d="M55 56h58M55 70h34" stroke={colors.inputBorder} strokeWidth={4} />
      <Path
        d="M108 78h44a12 12 0 0 1 12 12v18a12 12 0 0 1-12 12v13l-16-13h-28a12 12 0 0 1-12-12V90a12 12 0 0 1 12-12z"
        fill={colors.primary}
      />
      <Path d="M116 99h.1M130 99h.1M144 99h.1" stroke={colors.onPrimary} strokeWidth={7} />
    </>
  );
}

function ReminderDrawing({ colors }) {
  return (
    <>
      <Rect x={52} y={40} width={92} height={86} rx={10} fill={colors.card} stroke={colors.info} />
      <Path d="M52 64V50a10 10 0 0 1 10-10h72a10 10 0 0 1 10 10v14z" fill={colors.infoTint} stroke={colors.info} />
      <Path d="M76 32v16M120 32v16" stroke={colors.info} strokeWidth={5} />
      <Path
        d="M68 80h8M94 80h8M120 80h8M68 95h8M120 95h8M68 110h8M94 110h8"
        stroke={colors.inputBorder}
        strokeWidth={5}
      />
      <Circle cx={98} cy={95} r={7} fill={colors.warningTint} stroke={colors.warning} />
      <Badge colors={colors} tone="primary" symbolPath="M-8 4H8L6 1v-4a6 6 0 0 0-12 0v4zM-1 9h2" />
    </>
  );
}

function createPageDrawing(tone, symbolPath) {
  return function PageDrawing({ colors }) {
    return (
      <>
        <Page colors={colors} />
        <Badge colors={colors} tone={tone} symbolPath={symbolPath} />
      </>
    );
  };
}

const DRAWINGS = {
  family: FamilyDrawing,
  messages: MessagesDrawing,
  reminder: ReminderDrawing,
  download: createPageDrawing('primary', 'M0-8V7M-6 2l6 6 6-6'),
  search: createPageDrawing('info', 'M3 3a6.4 6.4 0 1 0-.1.1L8 8'),
  documents: createPageDrawing('primary', 'M-7 0H7M0-7V7'),
  success: createPageDrawing('primary', 'M-7 1l5 5 9-11'),
  error: createPageDrawing('error', 'M0-8V1M0 8v.1'),
  offline: createPageDrawing('warning', 'M-9-2a13 13 0 0 1 18 0M-4 3a6 6 0 0 1 8 0M0 8v.1M-8-9L9 9'),
  locked: createPageDrawing('accent', 'M-6-1H6v8H-6zM-4-1v-4a4 4 0 0 1 8 0v4'),
};

/**
 * @param {{ name: keyof typeof DRAWINGS, width?: number }} props
 * @returns {import('react').ReactNode}
 */
export function Illustration({ name, width = 200 }) {
  const colors = useColors();
  const Drawing = DRAWINGS[name];
  return (
    <YStack aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={76} fill={colors.primary} opacity={0.1} />
        <Circle cx={22} cy={44} r={5} fill={colors.info} opacity={0.25} />
        <Circle cx={180} cy={36} r={7} fill={colors.primary} opacity={0.25} />
        <Circle cx={188} cy={104} r={4} fill={colors.warning} opacity={0.3} />
        <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Drawing colors={colors} />
        </G>
      </Svg>
    </YStack>
  );
}
