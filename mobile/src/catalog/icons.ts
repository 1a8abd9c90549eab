import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { HueName } from '../domain/entities';

export type CatalogIconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface CatalogIcon {
  name: CatalogIconName;
  hue: HueName;
  label: string;
  /** Search terms in addition to the label, separated by spaces. */
  keywords: string;
}

interface IconGroup {
  title: string;
  icons: CatalogIcon[];
}

function defineIcon(name: CatalogIconName, hue: HueName, label: string, keywords: string): CatalogIcon {
  return { name, hue, label, keywords };
}

const DEFAULT_ICON = defineIcon('star', 'gold', 'Star', 'bonus special favourite');

export const ICON_GROUPS: IconGroup[] = [
  {
    title: 'Home',
    icons: [
      defineIcon('bed', 'violet', 'Bed', 'make bedroom sheets'),
      defineIcon('toy-brick', 'coral', 'Toys', 'tidy bricks lego playroom'),
      defineIcon('broom', 'orange', 'Broom', 'sweep clean tidy room floor'),
      defineIcon('vacuum', 'blue', 'Vacuum', 'hoover clean carpet floor'),
      defineIcon('spray-bottle', 'teal', 'Cleaning spray', 'wipe dust bathroom'),
      defineIcon('trash-can', 'green', 'Bin', 'rubbish trash garbage'),
      defineIcon('recycle', 'green', 'Recycling', 'bins sort'),
      defineIcon('washing-machine', 'blue', 'Laundry', 'washing clothes'),
      defineIcon('hanger', 'pink', 'Hanger', 'clothes wardrobe coat fold'),
      defineIcon('sofa', 'orange', 'Sofa', 'living room lounge tidy'),
      defineIcon('watering-can', 'teal', 'Watering can', 'plants water garden'),
      defineIcon('flower', 'pink', 'Flower', 'garden weeding plants'),
      defineIcon('leaf', 'green', 'Leaf', 'rake garden nature'),
      defineIcon('mower', 'green', 'Lawnmower', 'grass mow garden'),
      defineIcon('car-wash', 'blue', 'Car wash', 'clean'),
      defineIcon('paw', 'green', 'Paw', 'pet feed dog cat animal'),
      defineIcon('dog-side', 'orange', 'Dog', 'walk pet'),
      defineIcon('fishbowl', 'blue', 'Fish bowl', 'pet feed tank'),
    ],
  },
  {
    title: 'Kitchen',
    icons: [
      defineIcon('silverware-clean', 'teal', 'Dishes', 'wash up plates cutlery'),
      defineIcon('dishwasher', 'blue', 'Dishwasher', 'empty load dishes'),
      defineIcon('silverware-fork-knife', 'gold', 'Cutlery', 'set lay clear table dinner meal restaurant'),
      defineIcon('chef-hat', 'coral', "Chef's hat", 'cook bake dinner'),
      defineIcon('pot-steam', 'orange', 'Pot', 'cook soup meal'),
      defineIcon('food-apple', 'coral', 'Apple', 'fruit lunch snack healthy'),
      defineIcon('carrot', 'orange', 'Carrot', 'vegetables eat healthy'),
      defineIcon('bread-slice', 'gold', 'Bread', 'breakfast toast sandwich lunch'),
      defineIcon('cup-water', 'blue', 'Water', 'drink glass'),
      defineIcon('cart', 'green', 'Trolley', 'shopping groceries'),
    ],
  },
  {
    title: 'Daily routine',
    icons: [
      defineIcon('toothbrush-paste', 'teal', 'Toothbrush', 'brush teeth'),
      defineIcon('tshirt-crew', 'orange', 'T-shirt', 'get dressed clothes pyjamas'),
      defineIcon('shoe-sneaker', 'coral', 'Shoe', 'trainers laces'),
      defineIcon('shower-head', 'blue', 'Shower', 'wash hair'),
      defineIcon('bathtub', 'blue', 'Bath', 'wash'),
      defineIcon('hand-wash', 'teal', 'Washing hands', 'soap clean'),
      defineIcon('toilet', 'violet', 'Toilet', 'potty loo bathroom'),
      defineIcon('hair-dryer', 'pink', 'Hairdryer', 'brush comb'),
      defineIcon('pill', 'coral', 'Medicine', 'vitamins tablet'),
      defineIcon('alarm', 'gold', 'Alarm clock', 'wake up morning on time'),
      defineIcon('sleep', 'violet', 'Sleep', 'bedtime nap night lie-in'),
      defineIcon('bag-personal', 'coral', 'School bag', 'pack backpack rucksack'),
    ],
  },
  {
    title: 'Learning',
    icons: [
      defineIcon('book-open-page-variant', 'blue', 'Book', 'reading story'),
      defineIcon('bookshelf', 'orange', 'Bookshelf', 'library books reading'),
      defineIcon('pencil', 'gold', 'Pencil', 'homework writing'),
      defineIcon('calculator-variant', 'teal', 'Maths', 'sums times tables numbers'),
      defineIcon('alphabetical-variant', 'pink', 'Letters', 'spelling phonics words abc'),
      defineIcon('school', 'violet', 'School', 'study revision exam test'),
      defineIcon('translate', 'blue', 'Languages', 'french spanish vocabulary'),
      defineIcon('flask', 'green', 'Science', 'experiment chemistry'),
      defineIcon('laptop', 'violet', 'Laptop', 'computer coding typing screen'),
      defineIcon('guitar-acoustic', 'orange', 'Guitar', 'instrument music practise'),
      defineIcon('piano', 'violet', 'Piano', 'instrument music keyboard practise'),
      defineIcon('violin', 'coral', 'Violin', 'instrument music practise'),
      defineIcon('palette', 'pink', 'Paints', 'art draw colour'),
      defineIcon('content-cut', 'teal', 'Scissors', 'craft make'),
    ],
  },
  {
    title: 'Outdoors and sport',
    icons: [
      defineIcon('tree', 'green', 'Tree', 'outdoor play outside park'),
      defineIcon('soccer', 'green', 'Football', 'soccer sport ball training'),
      defineIcon('basketball', 'orange', 'Basketball', 'netball sport ball'),
      defineIcon('tennis', 'gold', 'Tennis', 'sport racket'),
      defineIcon('bike', 'coral', 'Bike', 'cycle ride scooter'),
      defineIcon('swim', 'blue', 'Swimming', 'pool lesson'),
      defineIcon('run', 'teal', 'Running', 'exercise walk move'),
      defineIcon('yoga', 'violet', 'Yoga', 'stretch gymnastics dance'),
      defineIcon('karate', 'coral', 'Martial arts', 'karate judo'),
      defineIcon('slide', 'gold', 'Playground', 'park slide'),
      defineIcon('tent', 'teal', 'Tent', 'camping den'),
      defineIcon('beach', 'gold', 'Beach', 'holiday day out trip'),
    ],
  },
  {
    title: 'Kindness',
    icons: [
      defineIcon('hand-heart', 'pink', 'Kindness', 'good deed help care'),
      defineIcon('heart', 'coral', 'Heart', 'love hug'),
      defineIcon('account-group', 'violet', 'Family', 'friends sibling together sleepover'),
      defineIcon('handshake', 'orange', 'Handshake', 'share teamwork sorry'),
      defineIcon('emoticon-happy', 'gold', 'Smile', 'manners happy polite'),
      defineIcon('phone', 'green', 'Phone call', 'grandparents ring'),
      defineIcon('email-heart-outline', 'pink', 'Card', 'letter thank you'),
    ],
  },
  {
    title: 'Treats',
    icons: [
      defineIcon('controller', 'blue', 'Video games', 'console gaming screen time'),
      defineIcon('television-classic', 'violet', 'TV', 'television show cartoon screen time'),
      defineIcon('tablet', 'teal', 'Tablet', 'ipad screen time'),
      defineIcon('movie-open', 'coral', 'Movie', 'film cinema'),
      defineIcon('popcorn', 'gold', 'Popcorn', 'cinema film snack'),
      defineIcon('puzzle', 'green', 'Puzzle', 'board game jigsaw'),
      defineIcon('dice-5', 'coral', 'Dice', 'board game'),
      defineIcon('headphones', 'violet', 'Headphones', 'music audiobook'),
      defineIcon('ice-cream', 'pink', 'Ice cream', 'dessert pudding treat'),
      defineIcon('candy', 'coral', 'Sweet', 'candy chocolate treat'),
      defineIcon('cupcake', 'pink', 'Cupcake', 'bake cake dessert'),
      defineIcon('pizza', 'orange', 'Pizza', 'takeaway dinner'),
      defineIcon('weather-night', 'violet', 'Moon', 'stay up late night bedtime'),
      defineIcon('ticket', 'orange', 'Ticket', 'day out trip zoo show'),
      defineIcon('gift', 'pink', 'Gift', 'present surprise reward'),
      defineIcon('teddy-bear', 'gold', 'Teddy', 'toy'),
      defineIcon('shopping', 'teal', 'Shopping bag', 'buy clothes'),
      defineIcon('piggy-bank', 'green', 'Piggy bank', 'pocket money cash save'),
      defineIcon('trophy', 'gold', 'Trophy', 'prize win'),
      DEFAULT_ICON,
    ],
  },
  {
    title: 'House rules',
    icons: [
      defineIcon('hand-back-right', 'coral', 'Stop', 'hitting fighting hand'),
      defineIcon('bullhorn', 'orange', 'Shouting', 'noise loud yelling'),
      defineIcon('chat-alert', 'pink', 'Rude words', 'swearing answering back unkind lying'),
      defineIcon('emoticon-angry', 'coral', 'Temper', 'angry tantrum cross'),
      defineIcon('ear-hearing', 'teal', 'Listening', 'ignoring ear'),
      defineIcon('clock-alert', 'gold', 'Late', 'curfew time'),
      defineIcon('cellphone-off', 'violet', 'No phone', 'screens device'),
      defineIcon('door', 'blue', 'Door', 'slamming knock'),
      defineIcon('delete-variant', 'green', 'Mess', 'untidy litter'),
      defineIcon('alert-circle', 'coral', 'Warning', 'rule other'),
    ],
  },
];

const ICONS = ICON_GROUPS.flatMap((group) => group.icons);
const ICONS_BY_NAME: ReadonlyMap<string, CatalogIcon> = new Map(ICONS.map((icon) => [icon.name, icon]));

/** Returns a default icon for a `name` that is not in the catalog, such as one from a newer app version. */
export function getCatalogIcon(name: string): CatalogIcon {
  return ICONS_BY_NAME.get(name) ?? DEFAULT_ICON;
}

/** Returns the icons whose label or keywords contain every word of `query`, ignoring case. */
export function searchIcons(query: string): CatalogIcon[] {
  const words = query.trim().toLowerCase().split(/\s+/);
  return ICONS.filter((icon) => {
    const searchText = `${icon.label} ${icon.keywords}`.toLowerCase();
    return words.every((word) => searchText.includes(word));
  });
}
