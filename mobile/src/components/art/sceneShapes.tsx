import { Circle, G, Path } from 'react-native-svg';

interface Position {
  x: number;
  y: number;
}

// The hills repeat to the left of the view box, so that they span a container of any aspect ratio.
const REPEAT_COUNT = 8;
const HILLS_START_X = -390 * REPEAT_COUNT;
const BACK_HILL_PATH = `M${HILLS_START_X} 200V168${'q70-26 195 0q125 26 195 0'.repeat(REPEAT_COUNT)}q70-26 150-6t240-34v72Z`;
const FRONT_HILL_PATH = `M${HILLS_START_X} 200V184${'q110-16 195 0q85 16 195 0'.repeat(REPEAT_COUNT)}q110-16 200-2t190-18v36Z`;

export function Hills({ backColor, frontColor }: { backColor: string; frontColor: string }) {
  return (
    <>
      <Path d={BACK_HILL_PATH} fill={backColor} />
      <Path d={FRONT_HILL_PATH} fill={frontColor} />
    </>
  );
}

export function Cloud({ opacity }: { opacity: number }) {
  return (
    <Path d="M206 58a10 10 0 0 1 2-20 16 16 0 0 1 29-2 11 11 0 1 1 5 22Z" fill="#FFFFFF" opacity={opacity} />
  );
}

export function Sparkles() {
  return (
    <>
      <Path d="M252 106q0 6 6 6-6 0-6 6 0-6-6-6 6 0 6-6Z" fill="#FFFFFF" opacity={0.6} />
      <Path d="M258 80q0 4 4 4-4 0-4 4 0-4-4-4 4 0 4-4Z" fill="#FFC838" opacity={0.9} />
      <Path d="M190 10q0 4 4 4-4 0-4 4 0-4-4-4 4 0 4-4Z" fill="#FFFFFF" opacity={0.4} />
    </>
  );
}

export function BerryBush({ x, y }: Position) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle cx={-16} cy={8} r={14} fill="#7A1850" />
      <Circle r={19} fill="#7A1850" />
      <Circle cx={18} cy={8} r={13} fill="#7A1850" />
      <Path d="M-26 12h52v20h-52Z" fill="#7A1850" />
      <Circle cx={-10} cy={2} r={3.5} fill="#FF8FB8" />
      <Circle cx={4} cy={-8} r={3.5} fill="#FFC838" />
      <Circle cx={14} cy={5} r={3.5} fill="#FF8FB8" />
    </G>
  );
}

export function Tree({ x, y, scale, color }: Position & { scale: number; color: string }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-60 16-34H9L23-10H4V2H-4V-10H-23L-9-34H-16Z"
      fill={color}
      stroke={color}
      strokeWidth={4}
      strokeLinejoin="round"
    />
  );
}

export function Lollipop({ x, y, radius, color }: Position & { radius: number; color: string }) {
  return (
    <G transform={`translate(${x} ${y})`} fill="none" strokeLinecap="round">
      <Path d="M0 0v56" stroke="#FFE3F1" strokeWidth={4} />
      <Circle r={radius} fill={color} />
      <Circle r={radius * 0.55} stroke="#FFFFFF" strokeWidth={3} strokeDasharray={[radius * 2.4, 40]} />
    </G>
  );
}
