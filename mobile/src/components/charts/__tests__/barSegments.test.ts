import { stackSegments } from '../barSegments';

const layout = { getY: (value: number) => 100 - value };

function stackValues(values: number[]) {
  const segments = values.map((value) => ({ value, color: 'green' }));
  return stackSegments(segments, layout).map(({ y, height }) => ({ y, height }));
}

it('ends each segment at the running total', () => {
  expect(stackValues([30, 20])).toEqual([
    { y: 70, height: 30 },
    { y: 50, height: 18.5 },
  ]);
});

it('omits a segment of zero', () => {
  expect(stackValues([0, 20])).toEqual([{ y: 80, height: 20 }]);
});

it('keeps a very small segment visible', () => {
  expect(stackValues([90, 0.1])[1]?.height).toBe(2);
});
