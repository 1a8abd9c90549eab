/** Builders for the subset of the Lottie format that the celebrations use. Times are frame numbers. */

const FRAME_RATE = 60;

/** Cubic Bézier control points. */
const EASINGS = {
  linear: [0.33, 0.33, 0.67, 0.67],
  easeIn: [0.5, 0, 0.9, 0.7],
  easeOut: [0.1, 0.7, 0.3, 1],
  easeInOut: [0.45, 0, 0.55, 1],
} as const;

/** `easing` applies from this keyframe to the next. */
export type Keyframe = [frame: number, value: number | number[], easing?: keyof typeof EASINGS];

type Property = number | Keyframe[];

export interface Layer {
  shapes: object[];
  x: Property;
  y: Property;
  /** Pairs of horizontal and vertical percentages. */
  scale: Keyframe[];
  rotation: Property;
  opacity: Property;
}

function buildConstant(value: number | number[]) {
  return { a: 0, k: value };
}

function buildProperty(property: Property) {
  if (typeof property === 'number') return buildConstant(Math.round(property));

  const keyframes = property.map(([frame, value, easing = 'linear']) => {
    const [outX, outY, inX, inY] = EASINGS[easing];
    return {
      t: Math.round(frame),
      s: [value].flat().map(Math.round),
      o: { x: outX, y: outY },
      i: { x: inX, y: inY },
    };
  });
  return { a: 1, k: keyframes };
}

function buildColor(hexColor: string) {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
  return buildConstant([...channels.map((channel) => Number(channel.toFixed(3))), 1]);
}

export function buildRectangle(width: number, height: number) {
  return { ty: 'rc', d: 1, p: buildConstant([0, 0]), s: buildConstant([width, height]), r: buildConstant(3) };
}

export function buildCircle(diameter: number) {
  return { ty: 'el', d: 1, p: buildConstant([0, 0]), s: buildConstant([diameter, diameter]) };
}

export function buildStar(pointCount: number, outerRadius: number, innerRadius: number) {
  return {
    ty: 'sr',
    sy: 1,
    d: 1,
    p: buildConstant([0, 0]),
    r: buildConstant(0),
    pt: buildConstant(pointCount),
    or: buildConstant(outerRadius),
    ir: buildConstant(innerRadius),
    os: buildConstant(20),
    is: buildConstant(0),
  };
}

export function buildFill(hexColor: string) {
  return { ty: 'fl', c: buildColor(hexColor), o: buildConstant(100), r: 1 };
}

export function buildStroke(hexColor: string, width: number) {
  return { ty: 'st', c: buildColor(hexColor), o: buildConstant(100), w: buildConstant(width), lc: 2, lj: 2 };
}

interface AnimationOptions {
  size: number;
  frameCount: number;
  layers: Layer[];
}

export function buildAnimation({ size, frameCount, layers }: AnimationOptions) {
  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    ip: 0,
    op: frameCount,
    w: size,
    h: size,
    assets: [],
    layers: layers.map((layer, index) => ({
      ty: 4,
      nm: `layer${index}`,
      ind: index + 1,
      ip: 0,
      op: frameCount,
      st: 0,
      ks: {
        a: buildConstant([0, 0]),
        p: { s: true, x: buildProperty(layer.x), y: buildProperty(layer.y) },
        s: buildProperty(layer.scale),
        r: buildProperty(layer.rotation),
        o: buildProperty(layer.opacity),
      },
      shapes: layer.shapes,
    })),
  };
}
