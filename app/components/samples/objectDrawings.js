import { Circle, G, Path, Rect } from 'react-native-svg';

import { Caption, Highlight, Portrait, Surface, TextBar } from './primitives.js';
import { SAMPLE_COLORS as COLORS } from './sampleColors.js';

const POSTAL_BOX_OFFSETS = [0, 13, 26, 43, 56, 69, 82];

function CompanyBrochure({ width, height }) {
  return (
    <>
      <Surface width={width} height={height} />
      <Rect width={width} height={160} rx={3} fill={COLORS.sky} />
      <Caption x={16} y={38} size={22} color={COLORS.navy} isBold>
        会社案内
      </Caption>
      <Caption x={17} y={53} color={COLORS.navy}>
        COMPANY PROFILE
      </Caption>
      <Path d="M22 160V112H62V160M70 160V88H112V160" fill={COLORS.blue} />
      <Rect x={120} y={48} width={68} height={112} fill={COLORS.navy} />
      <Path
        d="M136 60V150M154 60V150M172 60V150M83 98V150M99 98V150M42 122V150"
        stroke={COLORS.paleBlue}
        strokeWidth={9}
        strokeDasharray="8 8"
      />
      <Highlight x={11} y={174} width={width - 22} height={84} />
      {['沿革', '役員・組織', '事業内容', '主要取引先'].map((label, rowIndex) => (
        <G key={label} transform={`translate(18 ${191 + rowIndex * 19})`}>
          <Caption x={0} y={0} size={9} isBold>
            {label}
          </Caption>
          <TextBar x={56} y={-5} width={rowIndex % 2 ? 86 : 116} />
        </G>
      ))}
    </>
  );
}

function Snapshot({ transform, skyColor, groundColor }) {
  return (
    <G transform={transform}>
      <Surface width={196} height={146} />
      <Rect x={8} y={8} width={180} height={130} fill={skyColor} />
      <Circle cx={164} cy={30} r={12} fill={COLORS.white} />
      <Path d="M8 138V88L48 42L96 92L140 62L188 100V138Z" fill={groundColor} />
      <Highlight x={36} y={58} width={124} height={78} fill="none" />
      <Portrait x={42} y={61} width={58} backgroundColor="none" />
      <Portrait x={98} y={66} width={54} backgroundColor="none" clothingColor={COLORS.red} hasLongHair />
    </G>
  );
}

function Snapshots() {
  return (
    <>
      <Snapshot
        transform="translate(112 0) rotate(7) scale(0.9)"
        skyColor={COLORS.palePink}
        groundColor={COLORS.blue}
      />
      <Snapshot transform="translate(4 148) rotate(-6) scale(0.9)" skyColor={COLORS.sky} groundColor={COLORS.green} />
    </>
  );
}

function Envelope({ width, height }) {
  return (
    <>
      <Surface width={width} height={height} color={COLORS.kraft} />
      {POSTAL_BOX_OFFSETS.map((offset) => (
        <Rect key={offset} x={66 + offset} y={18} width={11} height={16} fill="none" stroke={COLORS.red} />
      ))}
      <Highlight x={7} y={11} width={52} height={62} />
      <Rect
        x={15}
        y={19}
        width={36}
        height={46}
        fill={COLORS.green}
        stroke={COLORS.white}
        strokeWidth={4}
        strokeDasharray="3 2"
      />
      <Caption x={33} y={47} size={12} color={COLORS.white} anchor="middle" isBold>
        切手
      </Caption>
      <Caption x={33} y={92} size={11} color={COLORS.red} anchor="middle" isBold>
        簡易書留
      </Caption>
      <Highlight x={70} y={52} width={90} height={204} />
      <Path d="M146 66V200M128 84V230" stroke={COLORS.mutedInk} strokeWidth={4} strokeLinecap="round" />
      <Path d="M92 84V206" stroke={COLORS.ink} strokeWidth={8} strokeLinecap="round" />
      <Caption x={92} y={240} size={20} anchor="middle" isBold>
        様
      </Caption>
    </>
  );
}

/** @type {Record<string, import('./SampleImage.js').Drawing>} */
export const OBJECT_DRAWINGS = {
  'company-brochure': { Component: CompanyBrochure, width: 210, height: 294 },
  snapshots: { Component: Snapshots, width: 288, height: 276 },
  envelope: { Component: Envelope, width: 170, height: 294 },
};
