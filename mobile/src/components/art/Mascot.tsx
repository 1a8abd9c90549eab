import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export type MascotPose = 'wave' | 'cheer' | 'sleep';

const FACE_COLOR = '#3B1226';
const FACE_STROKE = { fill: 'none', stroke: FACE_COLOR, strokeWidth: 3.5, strokeLinecap: 'round' } as const;

const POSES = {
  wave: { armsPath: 'M22 78q-9 5-10 14M98 70q12-6 14-20', Face: SmilingFace },
  cheer: { armsPath: 'M22 68Q9 60 7 44M98 68q13-8 15-24', Face: LaughingFace },
  sleep: { armsPath: 'M22 80q-7 6-6 14M98 80q7 6 6 14', Face: SleepingFace },
};

interface MascotProps {
  pose: MascotPose;
  size: number;
}

export const Mascot = memo(function Mascot({ pose, size }: MascotProps) {
  const { armsPath, Face } = POSES[pose];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Path d={armsPath} fill="none" stroke="#F0508A" strokeWidth={8} strokeLinecap="round" />
        <Body />
        <Face />
      </Svg>
    </View>
  );
});

function Body() {
  return (
    <>
      <Ellipse cx={47} cy={111} rx={9} ry={5} fill="#C92A6A" />
      <Ellipse cx={73} cy={111} rx={9} ry={5} fill="#C92A6A" />
      <Path d="M60 29c25 0 42 15 42 38 0 24-19 43-42 43S18 91 18 67c0-23 17-38 42-38Z" fill="#FF6B9D" />
      <Path d="M100 55c7 30-14 55-40 55-13 0-25-6-32-15 30 15 70-2 72-40Z" fill="#F0508A" />
      <Ellipse cx={35} cy={48} rx={8} ry={4.5} transform="rotate(-38 35 48)" fill="#FFB8D1" />
      <Ellipse cx={35} cy={76} rx={7} ry={4.5} fill="#FFA3C2" />
      <Ellipse cx={85} cy={76} rx={7} ry={4.5} fill="#FFA3C2" />
      <Path d="M60 34C50 20 36 20 27 27c8 12 22 13 33 7Z" fill="#2F9E4F" />
      <Path d="M60 34c10-14 24-14 33-7-8 12-22 13-33 7Z" fill="#2F9E4F" />
      <Path d="M60 36c-10-8-9-21 1-29 9 9 8 21-1 29Z" fill="#4CC26B" />
    </>
  );
}

function SmilingFace() {
  return (
    <>
      <Ellipse cx={46} cy={64} rx={5.5} ry={7} fill={FACE_COLOR} />
      <Ellipse cx={74} cy={64} rx={5.5} ry={7} fill={FACE_COLOR} />
      <Circle cx={48} cy={61} r={2.2} fill="#FFFFFF" />
      <Circle cx={76} cy={61} r={2.2} fill="#FFFFFF" />
      <Path d="M52 78q8 8 16 0" {...FACE_STROKE} />
    </>
  );
}

function LaughingFace() {
  return (
    <>
      <Path d="M39 66q7-10 14 0M67 66q7-10 14 0" {...FACE_STROKE} strokeWidth={4} />
      <Path
        d="M50 76h20c0 8-4 13-10 13s-10-5-10-13Z"
        fill={FACE_COLOR}
        stroke={FACE_COLOR}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M54 86c3-4 9-4 12 0-3 4-9 4-12 0Z" fill="#FF8FA8" />
    </>
  );
}

function SleepingFace() {
  return (
    <>
      <Path d="M39 65q7 7 14 0M67 65q7 7 14 0" {...FACE_STROKE} />
      <Ellipse cx={60} cy={82} rx={4} ry={3.5} fill={FACE_COLOR} />
    </>
  );
}
