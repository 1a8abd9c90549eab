/** The picture on each key of a pre-reader's PIN pad. A child learns a PIN by these, so they never change. */
export const PIN_PICTURES = {
  '1': { label: 'Apple', icon: 'food-apple', hue: 'coral' },
  '2': { label: 'Fish', icon: 'fish', hue: 'blue' },
  '3': { label: 'Star', icon: 'star', hue: 'gold' },
  '4': { label: 'Car', icon: 'car-side', hue: 'violet' },
  '5': { label: 'Flower', icon: 'flower', hue: 'pink' },
  '6': { label: 'Tree', icon: 'pine-tree', hue: 'green' },
  '7': { label: 'Duck', icon: 'duck', hue: 'orange' },
  '8': { label: 'Boat', icon: 'sail-boat', hue: 'teal' },
  '9': { label: 'Heart', icon: 'heart', hue: 'coral' },
  '0': { label: 'House', icon: 'home', hue: 'blue' },
} as const;

export type Digit = keyof typeof PIN_PICTURES;

export function isDigit(character: string): character is Digit {
  return character in PIN_PICTURES;
}
