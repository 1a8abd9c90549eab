import {
  buildAnimation,
  buildCircle,
  buildFill,
  buildRectangle,
  buildStar,
  buildStroke,
  type Keyframe,
  type Layer,
} from './lottie';

const GOLD = '#FFC838';
const CONFETTI_COLORS = [GOLD, '#FF6B9D', '#3FB6FF', '#4CD47A', '#FF8F3F', '#B388FF', '#2BD4C4'];
const CONFETTI_GEOMETRIES = [
  buildRectangle(10, 17),
  buildCircle(11),
  buildStar(5, 11, 5),
  buildRectangle(7, 18),
];
const CONFETTI_SHAPES = CONFETTI_GEOMETRIES.flatMap((geometry) =>
  CONFETTI_COLORS.map((color) => [geometry, buildFill(color)]),
);

/**
 * Returns the `index`th value of a low-discrepancy sequence over [min, max). The values look random,
 * cover the range evenly and are the same on every run. Each `prime` gives an independent sequence.
 */
function sampleRange(index: number, prime: number, min: number, max: number): number {
  return min + (((index + 1) * Math.sqrt(prime)) % 1) * (max - min);
}

function buildFadeOut(startFrame: number, endFrame: number): Keyframe[] {
  return [
    [startFrame, 100],
    [endFrame, 0],
  ];
}

/** Oscillates the vertical scale, which looks like rotation about the horizontal axis. */
function buildFlipScale(startFrame: number, periodFrames: number, keyframeCount: number): Keyframe[] {
  return Array.from({ length: keyframeCount }, (_, index) => [
    startFrame + index * periodFrames,
    [100, index % 2 === 0 ? 100 : 45],
    'easeInOut',
  ]);
}

function buildRing(center: number, diameter: number, startFrame: number): Layer {
  return {
    shapes: [buildCircle(diameter), buildStroke(GOLD, 7)],
    x: center,
    y: center,
    scale: [
      [startFrame, [0, 0], 'easeOut'],
      [startFrame + 36, [100, 100]],
    ],
    rotation: 0,
    opacity: buildFadeOut(startFrame + 6, startFrame + 28),
  };
}

/** Confetti that leaves the centre in every direction, then falls. */
export function buildTileConfetti() {
  const size = 360;
  const center = size / 2;
  const frameCount = 84;
  const pieces = CONFETTI_SHAPES.map((shapes, index): Layer => {
    const angle = sampleRange(index, 2, 0, 2 * Math.PI);
    const distance = sampleRange(index, 3, 70, 155);
    const apexY = center - 40 + Math.sin(angle) * distance * 0.8;
    return {
      shapes,
      x: [
        [0, center, 'easeOut'],
        [50, center + Math.cos(angle) * distance],
      ],
      y: [
        [0, center, 'easeOut'],
        [28, apexY, 'easeIn'],
        [frameCount, apexY + 80],
      ],
      scale: [
        [0, [0, 0], 'easeOut'],
        [8, [130, 130]],
        ...buildFlipScale(24, sampleRange(index, 5, 12, 20), 5),
      ],
      rotation: [
        [0, 0],
        [frameCount, sampleRange(index, 7, -420, 420)],
      ],
      opacity: buildFadeOut(sampleRange(index, 11, 52, 68), frameCount - 2),
    };
  });
  return buildAnimation({ size, frameCount, layers: [...pieces, buildRing(center, 210, 0)] });
}

/** Two rings, and a few gold sparkles that rise. */
export function buildApprovalSparkles() {
  const size = 240;
  const center = size / 2;
  const sparkles = Array.from({ length: 9 }, (_, index): Layer => {
    const startFrame = index * 3;
    const endFrame = startFrame + 44;
    const scale = sampleRange(index, 5, 60, 125);
    return {
      shapes: [buildStar(4, 14, 4), buildFill(index % 3 === 0 ? '#FF8F3F' : GOLD)],
      x: center + sampleRange(index, 2, -75, 75),
      y: [
        [startFrame, center + 30, 'easeOut'],
        [endFrame, sampleRange(index, 3, 20, 100)],
      ],
      scale: [
        [startFrame, [0, 0], 'easeOut'],
        [startFrame + 14, [scale, scale]],
      ],
      rotation: [
        [startFrame, -45],
        [endFrame, 45],
      ],
      opacity: buildFadeOut(endFrame - 16, endFrame),
    };
  });
  const rings = [buildRing(center, 150, 0), buildRing(center, 110, 12)];
  return buildAnimation({ size, frameCount: 72, layers: [...sparkles, ...rings] });
}

/** Confetti that falls from the top edge. The canvas is square, so that it covers either orientation. */
export function buildScreenConfetti() {
  const size = 780;
  const frameCount = 210;
  const allShapes = Array.from({ length: 4 }, () => CONFETTI_SHAPES).flat();
  const layers = allShapes.map((shapes, index): Layer => {
    const startX = sampleRange(index, 2, 0, size);
    const startFrame = sampleRange(index, 19, 0, 80);
    const endFrame = startFrame + sampleRange(index, 5, 104, 128);
    return {
      shapes,
      x: [
        [startFrame, startX, 'easeInOut'],
        [endFrame, startX + sampleRange(index, 7, -110, 110)],
      ],
      y: [
        [startFrame, -20],
        [startFrame + 24, sampleRange(index, 17, 120, 300)],
        [endFrame, size + 20],
      ],
      scale: buildFlipScale(startFrame, sampleRange(index, 11, 22, 32), 6),
      rotation: [
        [startFrame, 0],
        [endFrame, sampleRange(index, 13, -720, 720)],
      ],
      opacity: 100,
    };
  });
  return buildAnimation({ size, frameCount, layers });
}
