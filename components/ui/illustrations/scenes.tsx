import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { palette, Print, Sparkle } from './parts';

/* Each scene is drawn in a 200 by 160 view box and inherits the ink outline of `Illustration`. */

export function MemoriesScene(): ReactNode {
  return (
    <>
      <Path d="M30 66h140v66H108q-8 6-16 0H30z" fill={palette.enamel} />
      <Path d="M100 64Q70 50 37 58v67q33-7 63 5z" fill={palette.paper} />
      <Path d="M100 64q30-14 63-6v67q-33-7-63 5z" fill={palette.paper} />
      <Path d="M110 80q20-7 43-4M110 92q20-7 43-4M110 104q10-4 20-4.5" strokeOpacity={0.35} />
      <Print x={68} y={91} rotation={-5} scale={0.62} />
      <Path d="M103 129v17l5-4 5 4v-20z" fill={palette.lacquer} />
      <Path d="M141 84q-4-42 36-62 2 40-36 62z" fill={palette.lacquer} />
      <Path d="M133 100q14-36 33-62M152 64l11-3M157 53l-2-9" />
      <Sparkle x={48} y={34} />
      <Sparkle x={66} y={22} scale={0.6} />
    </>
  );
}

export function ShuffleScene(): ReactNode {
  return (
    <>
      <Print x={66} y={90} rotation={-17} skyColor={palette.night} />
      <Print x={134} y={90} rotation={16} skyColor={palette.sea} />
      <Print x={100} y={88} rotation={-2} scale={1.14} />
      <Path d="M62 36q38-26 76-2" stroke={palette.lacquer} strokeWidth={2} strokeDasharray="1 6" />
      <Path d="M137 25l4 11-11 1" stroke={palette.lacquer} strokeWidth={2} />
      <Sparkle x={28} y={44} />
      <Sparkle x={174} y={42} scale={0.7} />
    </>
  );
}

export function MapScene(): ReactNode {
  return (
    <>
      <Path d="M32 62l45-10 46 12 45-10v70l-45 10-46-12-45 10z" fill={palette.sea} />
      <Path
        d="M32 84q16-16 30-6t26-4 22 8-8 20-30 2-40 12zM130 108q6-18 20-14t18-6v36l-36 8q-6-12-2-24z"
        fill={palette.parchment}
        strokeOpacity={0.5}
      />
      <Path d="M77 52l46 12v70l-46-12z" fill={palette.ink} fillOpacity={0.1} />
      <Path d="M50 100q18-18 34-6t34-4" stroke={palette.lacquer} strokeWidth={2} strokeDasharray="1 5" />
      <Path d="M120 90Q98 60 98 44a22 22 0 0 1 44 0q0 16-22 46z" fill={palette.lacquer} />
      <Path d="M120 55l-9-9a5.5 5.5 0 0 1 9-7 5.5 5.5 0 0 1 9 7z" fill={palette.paper} stroke="none" />
      <Sparkle x={62} y={32} />
      <Sparkle x={162} y={32} scale={0.6} />
    </>
  );
}

export function PlaylistScene(): ReactNode {
  return (
    <>
      <Circle cx={124} cy={90} r={42} fill={palette.vinyl} />
      {[22, 29, 36].map((radius) => (
        <Circle
          key={radius}
          cx={124}
          cy={90}
          r={radius}
          stroke={palette.paper}
          strokeOpacity={0.18}
          strokeWidth={1}
        />
      ))}
      <Circle cx={124} cy={90} r={14} fill={palette.lacquer} />
      <Circle cx={124} cy={90} r={2.5} fill={palette.paper} stroke="none" />
      <G transform="rotate(-4 74 90)">
        <Rect x={30} y={46} width={86} height={86} rx={3} fill={palette.peach} />
        <Circle cx={88} cy={74} r={12} fill={palette.sun} stroke="none" />
        <Path d="M30 102q22-22 44-6t42-2v38H30z" fill={palette.sage} />
        <Path d="M30 116q26-14 46-2t40-2v20H30z" fill={palette.enamel} />
      </G>
      <G stroke={palette.brassDark} fill={palette.brassDark} strokeWidth={2}>
        <Path d="M146 38V20l16-4v18" fill="none" />
        <Circle cx={142.5} cy={38} r={3.5} />
        <Circle cx={158.5} cy={34} r={3.5} />
      </G>
      <Sparkle x={116} y={26} scale={0.7} />
    </>
  );
}

export function SearchScene(): ReactNode {
  return (
    <>
      <G transform="rotate(-6 84 82)">
        <Rect x={46} y={32} width={78} height={100} rx={4} fill={palette.paper} />
        <Path d="M58 50h30" stroke={palette.lacquer} strokeWidth={3} />
        <Path d="M58 66h52M58 78h52M58 90h44M58 102h50M58 114h26" strokeOpacity={0.35} />
      </G>
      <Rect
        x={140}
        y={96}
        width={13}
        height={42}
        rx={6}
        fill={palette.enamel}
        transform="rotate(-42 146 117)"
      />
      <Circle cx={116} cy={82} r={31} fill={palette.brass} />
      <Circle cx={116} cy={82} r={24} fill={palette.sea} />
      <Path d="M100 78a17 17 0 0 1 13-12" stroke={palette.paper} strokeWidth={3} />
      <Sparkle x={160} y={40} />
      <Sparkle x={30} y={70} scale={0.6} />
    </>
  );
}

export function TrashScene(): ReactNode {
  return (
    <>
      <Path d="M62 62l10 68q28 9 56 0l10-68z" fill={palette.kraft} />
      <Path
        d="M78 68l5 64M93 70l1 64M107 70l-1 64M122 68l-5 64M65 84q35 12 70 0M68 102q32 11 64 0M70 118q30 10 60 0"
        strokeOpacity={0.4}
      />
      <Ellipse cx={100} cy={61} rx={41} ry={11} fill={palette.brass} />
      <Ellipse cx={100} cy={61} rx={33} ry={6} fill={palette.ink} />
      <Path d="M104 36q6-2 12-8" stroke={palette.brassDark} strokeDasharray="1 5" />
      <Path d="M124 24l46-12-22 32-8-12z" fill={palette.paper} />
      <Path d="M170 12l-30 20-1 10 5-5" fill={palette.parchment} />
      <Sparkle x={44} y={50} />
      <Sparkle x={160} y={96} scale={0.7} />
    </>
  );
}

export function MutedScene(): ReactNode {
  return (
    <>
      <Path d="M150 16a20 20 0 1 0 20 30 17 17 0 0 1-20-30z" fill={palette.brass} />
      <G transform="rotate(-5 96 96)">
        <Rect x={42} y={60} width={108} height={70} rx={4} fill={palette.parchment} />
        <Path d="M44 128l38-36M148 128l-38-36" strokeOpacity={0.4} />
        <Path d="M43 61l53 42 53-42z" fill={palette.paper} />
        <Circle cx={96} cy={101} r={13} fill={palette.lacquer} />
        <Path d="M96 108l-6-6a3.7 3.7 0 0 1 6-4.6 3.7 3.7 0 0 1 6 4.6z" fill={palette.peach} stroke="none" />
      </G>
      <Sparkle x={108} y={30} scale={0.8} />
      <Sparkle x={52} y={38} scale={0.55} />
    </>
  );
}

export function ErrorScene(): ReactNode {
  return (
    <>
      <Path d="M46 70h96l16 62H34z" fill={palette.paper} />
      <Path d="M54 84h40M52 96h30" strokeOpacity={0.35} />
      <Path d="M104 96q12 2 8 10t10 8 6 10-24 0-30 0 2-13 16-5 12-10z" fill={palette.night} stroke="none" />
      <Circle cx={62} cy={114} r={3} fill={palette.night} stroke="none" />
      <G transform="rotate(-112 132 68)">
        <Path d="M122 46h20v8q14 2 14 16v18q0 6-6 6h-36q-6 0-6-6V70q0-14 14-16z" fill={palette.enamel} />
        <Rect x={119} y={39} width={26} height={9} rx={3} fill={palette.brass} />
        <Rect x={118} y={66} width={28} height={18} rx={2} fill={palette.parchment} />
      </G>
      <Path d="M103 80q-6 6-4 18" stroke={palette.night} strokeWidth={5} />
      <Path d="M70 46l-6-10M84 40V28M58 56l-10-4" stroke={palette.lacquer} strokeWidth={2.5} />
    </>
  );
}

export function ArchiveScene(): ReactNode {
  return (
    <>
      <Print x={78} y={64} rotation={-12} scale={0.8} skyColor={palette.sea} />
      <Print x={120} y={60} rotation={9} scale={0.85} />
      <Rect x={48} y={80} width={104} height={54} rx={4} fill={palette.enamel} />
      <Rect x={43} y={74} width={114} height={14} rx={3} fill={palette.sage} />
      <Rect x={80} y={99} width={40} height={22} rx={3} fill={palette.brass} />
      <Rect x={86} y={104} width={28} height={12} rx={1} fill={palette.paper} />
      <Path d="M92 110h16" strokeOpacity={0.5} />
      <Sparkle x={168} y={46} />
      <Sparkle x={32} y={54} scale={0.6} />
    </>
  );
}
