import type { ComponentType } from 'react';
import type { BadgeId } from '../../../domain/badges';
import type { HueName } from '../../../domain/entities';
import {
  BeeEmblem,
  BoltEmblem,
  CoinsEmblem,
  CrownEmblem,
  FlameEmblem,
  GemEmblem,
  GiftEmblem,
  HandEmblem,
  MountainEmblem,
  RocketEmblem,
  ShootingStarEmblem,
  SproutEmblem,
  type EmblemProps,
} from './emblems';

/** Joins `vertexCount` points of a circle with `segmentCommand`, an SVG path command without its end point. */
function buildRadialPath(vertexCount: number, radius: number, segmentCommand: string): string {
  const vertices = Array.from({ length: vertexCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${vertices.join(segmentCommand)}Z`;
}

const CIRCLE_PATH = buildRadialPath(2, 41, 'A41 41 0 0 1 ');
const HEXAGON_PATH = buildRadialPath(6, 46, 'L');
const SHIELD_PATH = 'M0-44Q18-35 39-35V0C39 24 20 38 0 46-20 38-39 24-39 0V-35Q-18-35 0-44Z';

/** Centred on the origin. `innerPath` is scaled down when it is drawn. */
const SHAPES = {
  circle: { outerPath: CIRCLE_PATH, innerPath: CIRCLE_PATH },
  rosette: { outerPath: buildRadialPath(12, 40, 'A13 13 0 0 1 '), innerPath: CIRCLE_PATH },
  hexagon: { outerPath: HEXAGON_PATH, innerPath: HEXAGON_PATH },
  shield: { outerPath: SHIELD_PATH, innerPath: SHIELD_PATH },
};

const BRONZE = { rim: '#F2B07B', edge: '#C47A42' };
const SILVER = { rim: '#D5DEEA', edge: '#9AA9BF' };
const GOLD = { rim: '#FFC838', edge: '#E59A00' };

interface MedalDesign {
  shape: typeof SHAPES.circle;
  metal: typeof GOLD;
  hue: HueName;
  Emblem: ComponentType<EmblemProps>;
}

export const MEDAL_DESIGNS: Record<BadgeId, MedalDesign> = {
  'first-task': { shape: SHAPES.rosette, metal: GOLD, hue: 'green', Emblem: SproutEmblem },
  'tasks-25': { shape: SHAPES.rosette, metal: BRONZE, hue: 'blue', Emblem: BeeEmblem },
  'tasks-100': { shape: SHAPES.rosette, metal: SILVER, hue: 'violet', Emblem: RocketEmblem },
  'tasks-500': { shape: SHAPES.rosette, metal: GOLD, hue: 'coral', Emblem: CrownEmblem },
  'streak-3': { shape: SHAPES.shield, metal: BRONZE, hue: 'teal', Emblem: BoltEmblem },
  'streak-7': { shape: SHAPES.shield, metal: SILVER, hue: 'coral', Emblem: FlameEmblem },
  'streak-30': { shape: SHAPES.shield, metal: GOLD, hue: 'violet', Emblem: MountainEmblem },
  'five-in-a-day': { shape: SHAPES.circle, metal: GOLD, hue: 'orange', Emblem: HandEmblem },
  'earned-250': { shape: SHAPES.hexagon, metal: SILVER, hue: 'green', Emblem: CoinsEmblem },
  'earned-2500': { shape: SHAPES.hexagon, metal: GOLD, hue: 'violet', Emblem: GemEmblem },
  'first-reward': { shape: SHAPES.circle, metal: GOLD, hue: 'pink', Emblem: GiftEmblem },
  'first-bonus': { shape: SHAPES.circle, metal: SILVER, hue: 'blue', Emblem: ShootingStarEmblem },
};
