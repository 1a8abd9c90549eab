import type { ComponentType } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { ThemeName } from '../../domain/entities';
import { BerryBush, Cloud, Hills, Lollipop, Sparkles, Tree } from './sceneShapes';

export const SCENE_VIEW_BOX = '0 0 390 200';

export const SCENES: Record<ThemeName, ComponentType> = {
  berry: BerryScene,
  ocean: OceanScene,
  forest: ForestScene,
  sunset: SunsetScene,
  space: SpaceScene,
  candy: CandyScene,
};

function BerryScene() {
  return (
    <>
      <Sparkles />
      <Cloud opacity={0.12} />
      <BerryBush x={236} y={156} />
      <BerryBush x={378} y={122} />
      <Hills backColor="#A82260" frontColor="#8A1F5C" />
    </>
  );
}

function OceanScene() {
  return (
    <>
      <G fill="#FFFFFF" fillOpacity={0.2}>
        <Circle cx={252} cy={78} r={7} />
        <Circle cx={246} cy={24} r={4} />
        <Circle cx={352} cy={82} r={6} />
        <Circle cx={244} cy={104} r={4} />
      </G>
      <Path
        d="M240 180q-12-18 0-32t-2-30M372 150q12-20 0-36t4-34"
        fill="none"
        stroke="#2BC4A8"
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M208 48q16-14 30 0-14 14-30 0l-9 8V40Z" fill="#FFC838" />
      <Circle cx={230} cy={47} r={1.4} fill="#0A4A85" />
      <Hills backColor="#0A659C" frontColor="#0A4A85" />
    </>
  );
}

function ForestScene() {
  return (
    <>
      <Circle cx={356} cy={92} r={22} fill="#FFE28A" />
      <Cloud opacity={0.14} />
      <Tree x={232} y={170} scale={0.9} color="#14543F" />
      <Tree x={374} y={140} scale={1.1} color="#14543F" />
      <Tree x={262} y={166} scale={0.6} color="#4CC26B" />
      <Hills backColor="#1C6E42" frontColor="#14543F" />
    </>
  );
}

function SunsetScene() {
  return (
    <>
      <Circle cx={322} cy={134} r={72} fill="#FFC838" opacity={0.14} />
      <Circle cx={322} cy={134} r={54} fill="#FFC838" opacity={0.9} />
      <Cloud opacity={0.18} />
      <Path
        d="M236 84q6-7 11 0 5-7 11 0"
        fill="none"
        stroke="#FFE9DB"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Hills backColor="#A8332F" frontColor="#86203F" />
    </>
  );
}

function SpaceScene() {
  return (
    <>
      <Sparkles />
      <G transform="translate(230 48) rotate(-20)">
        <Circle r={15} fill="#FFB066" />
        <Ellipse rx={26} ry={6} fill="none" stroke="#FFE28A" strokeWidth={3} />
      </G>
      <Circle cx={372} cy={84} r={8} fill="#7FE0DA" />
      <Hills backColor="#372C9E" frontColor="#261E78" />
      <Ellipse cx={236} cy={190} rx={14} ry={4} fill="#1C1657" />
    </>
  );
}

function CandyScene() {
  return (
    <>
      <Sparkles />
      <Cloud opacity={0.16} />
      <Lollipop x={242} y={140} radius={15} color="#2BC4C4" />
      <Lollipop x={374} y={92} radius={20} color="#FFC838" />
      <Hills backColor="#9B2FA8" frontColor="#7A2AA8" />
    </>
  );
}
