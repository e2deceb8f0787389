import { Circle, Ellipse, G, Line, Path, Rect } from 'react-native-svg';

import { Caption, Highlight, Portrait, Seal, Surface, TextBar } from './primitives.js';
import { SAMPLE_COLORS as COLORS } from './sampleColors.js';

function LabelledValue({ x, y, label, value }) {
  return (
    <>
      <Caption x={x} y={y} size={7.5} color={COLORS.mutedInk}>
        {label}
      </Caption>
      <Caption x={x + 44} y={y} size={9.5} isBold>
        {value}
      </Caption>
    </>
  );
}

function FacePhoto({ width, height, sizeMm }) {
  return (
    <>
      <Surface width={width} height={height} />
      <Portrait x={12} y={28} width={186} />
      <G fill="none" stroke={COLORS.highlightStroke} strokeWidth={3}>
        <Ellipse cx={105} cy={136} rx={68} ry={82} strokeDasharray="9 6" />
      </G>
      <Path
        d="M12 11V21M12 16H78M132 16H198M198 11V21M209 28H219M214 28V136M214 170V276M209 276H219"
        stroke={COLORS.mutedInk}
      />
      <Caption x={105} y={20} size={12} anchor="middle" isBold>
        {`${sizeMm.width} mm`}
      </Caption>
      <Caption x={214} y={151} size={12} anchor="middle" isBold>
        {String(sizeMm.height)}
      </Caption>
      <Caption x={214} y={163} size={11} anchor="middle" isBold>
        mm
      </Caption>
    </>
  );
}

function ResidenceCard({ width, height }) {
  return (
    <>
      <Surface width={width} height={height} radius={12} color={COLORS.paleBlue} />
      <Ellipse cx={150} cy={100} rx={92} ry={62} fill={COLORS.palePink} />
      <Path d={`M0 32V12Q0 0 12 0H${width - 12}Q${width} 0 ${width} 12V32Z`} fill={COLORS.sky} />
      <Caption x={12} y={20} size={9}>
        日本国政府
      </Caption>
      <Caption x={122} y={23} size={18} color={COLORS.navy} anchor="middle" isBold>
        在留カード
      </Caption>
      <Highlight x={186} y={6} width={107} height={21} />
      <Caption x={191} y={20} size={7.5}>
        番号
      </Caption>
      <Caption x={210} y={20.5} size={10} isBold>
        AB12345678CD
      </Caption>
      <LabelledValue x={12} y={50} label="氏名" value="NGUYEN VAN AN" />
      <LabelledValue x={12} y={68} label="生年月日" value="1995年04月01日" />
      <LabelledValue x={12} y={86} label="国籍・地域" value="ベトナム" />
      <LabelledValue x={12} y={104} label="住居地" value="東京都○○区○○1-2-3" />
      <LabelledValue x={12} y={122} label="在留資格" value="技術・人文知識・国際業務" />
      <Highlight x={7} y={130} width={190} height={21} />
      <LabelledValue x={12} y={144} label="在留期間" value="3年（20XX年XX月XX日）" />
      <Portrait x={216} y={46} width={72} />
      <Rect x={66} y={163} width={190} height={17} rx={2} fill={COLORS.blue} />
      <Caption x={161} y={175} color={COLORS.white} anchor="middle" isBold>
        このカードは20XX年XX月XX日まで有効です
      </Caption>
      <Seal x={276} y={166} />
    </>
  );
}

function ResidenceCardBack({ width, height }) {
  return (
    <>
      <Surface width={width} height={height} radius={12} color={COLORS.paleBlue} />
      <Rect x={12} y={26} width={276} height={90} fill={COLORS.white} />
      <Path
        d="M12 26H288V116H12ZM12 44H288M12 68H288M12 92H288M82 26V116M242 26V116M12 124H288V176H12ZM190 124V176"
        fill="none"
        stroke={COLORS.mutedInk}
        strokeWidth={0.8}
      />
      <Caption x={width / 2} y={19} size={11} anchor="middle" isBold>
        住居地記載欄
      </Caption>
      <Caption x={47} y={38} anchor="middle">
        届出年月日
      </Caption>
      <Caption x={162} y={38} anchor="middle">
        住居地
      </Caption>
      <Caption x={265} y={38} anchor="middle">
        記載者印
      </Caption>
      <Highlight x={8} y={44} width={284} height={24} />
      <Caption x={47} y={59.5} size={9} anchor="middle" isBold>
        20XX.XX.XX
      </Caption>
      <Caption x={90} y={60} size={11} isBold>
        東京都○○区○○4-5-6
      </Caption>
      <Caption x={265} y={59.5} size={9} color={COLORS.red} anchor="middle" isBold>
        ○○区長
      </Caption>
      <Caption x={18} y={137}>
        資格外活動許可欄
      </Caption>
      <Caption x={239} y={137} size={7.5} anchor="middle">
        在留期間更新等許可申請欄
      </Caption>
    </>
  );
}

function Passport({ width, height }) {
  const foldY = height / 2;
  return (
    <>
      <Surface width={width} height={height} radius={12} color={COLORS.navy} />
      <Rect x={6} y={6} width={width - 12} height={height - 12} rx={8} fill={COLORS.cream} />
      <Line x1={6} y1={foldY} x2={width - 6} y2={foldY} stroke={COLORS.outline} strokeWidth={1.5} />
      <G transform={`translate(${width / 2} 58)`} fill="none" stroke={COLORS.gold} strokeWidth={2}>
        <Circle r={30} />
        <Ellipse rx={14} ry={30} />
        <Path d="M-30 0H30M-25 -16H25M-25 16H25" />
      </G>
      <Caption x={width / 2} y={120} size={20} color={COLORS.navy} anchor="middle" isBold>
        PASSPORT
      </Caption>
      <Portrait x={16} y={158} width={54} />
      <LabelledValue x={78} y={168} label="No." value="C0000000" />
      <LabelledValue x={78} y={187} label="Surname" value="NGUYEN" />
      <LabelledValue x={78} y={206} label="Name" value="VAN AN" />
      <LabelledValue x={78} y={225} label="Expiry" value="XX/XX/20XX" />
      <Highlight x={12} y={238} width={width - 24} height={33} />
      <Caption x={width / 2} y={251} size={8.5} anchor="middle">
        {'P<VNMNGUYEN<<VAN<AN<<<<<<<<<'}
      </Caption>
      <Caption x={width / 2} y={264} size={8.5} anchor="middle">
        {'C0000000<0VNM9504010M<<<<<<<<00'}
      </Caption>
    </>
  );
}

function HealthInsuranceCard({ width, height }) {
  return (
    <>
      <Surface width={width} height={height} radius={12} color={COLORS.cream} />
      <Caption x={16} y={31} size={18} color={COLORS.navy} isBold>
        健康保険 資格確認書
      </Caption>
      <Highlight x={10} y={43} width={width - 20} height={26} />
      <Caption x={18} y={60} size={9}>
        記号
      </Caption>
      <Rect x={44} y={49} width={88} height={14} fill={COLORS.ink} />
      <Caption x={152} y={60} size={9}>
        番号
      </Caption>
      <Rect x={178} y={49} width={70} height={14} fill={COLORS.ink} />
      <LabelledValue x={18} y={90} label="氏名" value="NGUYEN VAN AN" />
      <LabelledValue x={18} y={108} label="生年月日" value="平成7年4月1日" />
      <LabelledValue x={18} y={126} label="資格取得" value="令和○年○月○日" />
      <Caption x={84} y={151} size={9}>
        保険者番号
      </Caption>
      <Rect x={136} y={140} width={88} height={14} fill={COLORS.ink} />
      <TextBar x={84} y={167} width={140} />
      <Seal x={268} y={158} />
    </>
  );
}

/** @type {Record<string, import('./SampleImage.js').Drawing>} */
export const IDENTITY_DRAWINGS = {
  'face-photo': { Component: FacePhoto, width: 230, height: 288, sizeMm: { width: 30, height: 40 } },
  'visa-photo': { Component: FacePhoto, width: 230, height: 288, sizeMm: { width: 35, height: 45 } },
  'residence-card': { Component: ResidenceCard, width: 300, height: 189 },
  'residence-card-back': { Component: ResidenceCardBack, width: 300, height: 189 },
  passport: { Component: Passport, width: 210, height: 294 },
  'health-insurance': { Component: HealthInsuranceCard, width: 300, height: 189 },
};
