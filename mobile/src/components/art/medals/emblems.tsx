import { Circle, Ellipse, G, Path } from 'react-native-svg';

// Each emblem is centred on the origin and fits a circle of radius 28.

export const EMBLEM_COLORS = {
  white: '#FFFFFF',
  gold: '#FFD54A',
  darkGold: '#F0A01A',
  green: '#A6F08A',
  paleBlue: '#BFEFFF',
  blue: '#6CD0F5',
  pink: '#FF6B9D',
  dark: '#3B1226',
};

export interface EmblemProps {
  colors: typeof EMBLEM_COLORS;
}

export function SproutEmblem({ colors }: EmblemProps) {
  return (
    <>
      <Path d="M0 18V2q0-6 5-11" fill="none" stroke={colors.white} strokeWidth={4} />
      <Path d="M1-3C-1-17 9-23 21-21 22-9 14-1 1-3Z" fill={colors.white} />
      <Path d="M-1 5C0-7-9-13-21-11-21 0-13 7-1 5Z" fill={colors.green} />
      <Path d="M-14 22q14-13 28 0Z" fill={colors.gold} stroke={colors.gold} strokeWidth={3} />
    </>
  );
}

export function BeeEmblem({ colors }: EmblemProps) {
  return (
    <G transform="rotate(-12)">
      <Ellipse cx={-8} cy={-13} rx={7} ry={11} transform="rotate(-28 -8 -13)" fill={colors.paleBlue} />
      <Ellipse cx={5} cy={-14} rx={7.5} ry={12} transform="rotate(16 5 -14)" fill={colors.white} />
      <Path d="M-18 3l-8 4 8 4Z" fill={colors.dark} />
      <Path
        d="M-6 -7h15a14 14 0 0 1 14 14v0a14 14 0 0 1 -14 14h-15a14 14 0 0 1 -14 -14v0a14 14 0 0 1 14 -14Z"
        fill={colors.gold}
      />
      <Path d="M-9-6.7q-5 13.7 0 27.4l5 .3q-5-14 0-28ZM2-7q-5 14 0 28h5q-5-14 0-28Z" fill={colors.dark} />
      <Circle cx={15} cy={4} r={2.2} fill={colors.dark} />
      <Path d="M12 11q3 3 6 0" fill="none" stroke={colors.dark} strokeWidth={1.8} />
    </G>
  );
}

export function RocketEmblem({ colors }: EmblemProps) {
  return (
    <G transform="rotate(42)">
      <Path d="M-6 13q-2 9 6 16 8-7 6-16Z" fill={colors.gold} />
      <Path d="M-9-1q-10 6-9 19l11-6ZM9-1q10 6 9 19L7 12Z" fill={colors.pink} />
      <Path d="M0-28C12-18 14-1 8 14H-8C-14-1-12-18 0-28Z" fill={colors.white} />
      <Path d="M0-28q6 5 8.5 12h-17Q-6-23 0-28Z" fill={colors.pink} />
      <Circle cy={-4} r={5} fill={colors.blue} stroke={colors.dark} strokeWidth={2} />
    </G>
  );
}

export function CrownEmblem({ colors }: EmblemProps) {
  return (
    <>
      <Path
        d="M-17 12-21-10-9 0 0-17 9 0 21-10 17 12Z"
        fill={colors.gold}
        stroke={colors.gold}
        strokeWidth={3}
      />
      <Path
        d="M-16 11h32a3 3 0 0 1 3 3v2a3 3 0 0 1 -3 3h-32a3 3 0 0 1 -3 -3v-2a3 3 0 0 1 3 -3Z"
        fill={colors.darkGold}
      />
      <Circle cx={-21} cy={-12} r={3.5} fill={colors.white} />
      <Circle cy={-20} r={4} fill={colors.white} />
      <Circle cx={21} cy={-12} r={3.5} fill={colors.white} />
      <Path d="M0-3l4 5.5L0 8l-4-5.5Z" fill={colors.pink} />
    </>
  );
}

export function BoltEmblem({ colors }: EmblemProps) {
  return (
    <>
      <Path d="M6-24-14 4H-2L-6 24 14-5H2Z" fill={colors.gold} stroke={colors.gold} strokeWidth={4} />
      <Path d="M-14-15l-4-4M-19-6l-5-1M14 13l4 4M19 4l5 1" stroke={colors.white} strokeWidth={3} />
    </>
  );
}

export function FlameEmblem({ colors }: EmblemProps) {
  return (
    <>
      <Path
        d="M0-27C3-15 18-10 18 6a18 18 0 0 1-36 0c0-7 3-12 7-16q1 6 4 7C-9-13-6-22 0-27Z"
        fill={colors.gold}
      />
      <Path d="M1-3C3 4 9 7 9 14a9 9 0 0 1-18 0C-9 7-2 5 1-3Z" fill={colors.white} />
    </>
  );
}

export function MountainEmblem({ colors }: EmblemProps) {
  return (
    <>
      <Path d="M-4-9v-17" stroke={colors.white} strokeWidth={2.5} />
      <Path d="M-3-27l16 5-16 6Z" fill={colors.gold} />
      <Path d="M1 17 12-1 22 17Z" fill={colors.paleBlue} stroke={colors.paleBlue} strokeWidth={3} />
      <Path d="M-22 17-4-10 14 17Z" fill={colors.blue} stroke={colors.blue} strokeWidth={3} />
      <Path d="M-4-10 3 .5 0 3-4 0-8 3-11 .5Z" fill={colors.white} stroke={colors.white} strokeWidth={3} />
    </>
  );
}

export function HandEmblem({ colors }: EmblemProps) {
  return (
    <>
      <Path d="M-7 4-11-17M0 0v-22M7 2l4-20M11 8l9-16M-6 15-20 3" stroke={colors.white} strokeWidth={7.5} />
      <Circle cx={1.5} cy={9} r={14} fill={colors.white} />
      <Path d="M1.5 16c-12-7-5-15 0-9 5-6 12 2 0 9Z" fill={colors.pink} />
    </>
  );
}

export function CoinsEmblem({ colors }: EmblemProps) {
  return (
    <>
      {[11, 3, -5, -13].map((y) => (
        <G key={y} transform={`translate(-7 ${y})`}>
          <Path d="M-14-2v5a14 6 0 0 0 28 0v-5Z" fill={colors.darkGold} />
          <Ellipse cy={-2} rx={14} ry={6} fill={colors.gold} />
        </G>
      ))}
      <Circle cx={11} cy={8} r={13} fill={colors.gold} stroke={colors.darkGold} strokeWidth={2.5} />
      <Path d="M11 0l2.4 5 5.4.7-4 3.8 1 5.3-4.8-2.6-4.8 2.6 1-5.3-4-3.8 5.4-.7Z" fill={colors.white} />
    </>
  );
}

export function GemEmblem({ colors }: EmblemProps) {
  return (
    <>
      <Path d="M-14-17h28L24-4 0 24-24-4Z" fill={colors.blue} stroke={colors.blue} strokeWidth={2} />
      <Path d="M-14-17-9-4H-24ZM14-17 9-4H24ZM-9-4H9L0 24Z" fill={colors.paleBlue} />
      <Path d="M0-17 9-4H-9Z" fill={colors.white} />
      <Path d="M20 8q0 5 5 5-5 0-5 5 0-5-5-5 5 0 5-5Z" fill={colors.gold} />
    </>
  );
}

export function GiftEmblem({ colors }: EmblemProps) {
  return (
    <>
      <Path
        d="M0-11C-4-26-20-20-11-12ZM0-11C4-26 20-20 11-12Z"
        fill="none"
        stroke={colors.gold}
        strokeWidth={4}
      />
      <Path
        d="M-12 -4h24a4 4 0 0 1 4 4v17a4 4 0 0 1 -4 4h-24a4 4 0 0 1 -4 -4v-17a4 4 0 0 1 4 -4Z"
        fill={colors.paleBlue}
      />
      <Path
        d="M-16 -11h32a3 3 0 0 1 3 3v5a3 3 0 0 1 -3 3h-32a3 3 0 0 1 -3 -3v-5a3 3 0 0 1 3 -3Z"
        fill={colors.white}
      />
      <Path d="M-4 -11h8v32h-8Z" fill={colors.gold} />
    </>
  );
}

export function ShootingStarEmblem({ colors }: EmblemProps) {
  return (
    <>
      <Path d="M-11 0-23 9M-8 10-19 19M2 14-8 23" stroke={colors.white} strokeWidth={3.5} />
      <G transform="translate(6 -5) rotate(12)">
        <Path
          d="M0-17 5-6.5 16-5 8 3 10 14 0 8.5-10 14-8 3-16-5-5-6.5Z"
          fill={colors.gold}
          stroke={colors.gold}
          strokeWidth={4}
        />
        <Path d="M-4-3v1.5M4-3v1.5M-2.5 2.5q2.5 2.5 5 0" fill="none" stroke={colors.dark} strokeWidth={2} />
      </G>
    </>
  );
}
