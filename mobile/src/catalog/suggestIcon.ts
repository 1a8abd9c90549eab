import { ICON_GROUPS, type CatalogIcon, type CatalogIconName } from './icons';

const MIN_WORD_LENGTH = 3;
const IGNORED_WORDS = new Set(['the', 'and', 'for', 'out', 'your', 'with', 'time']);

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[^a-z]+/)
    .filter((word) => word.length >= MIN_WORD_LENGTH && !IGNORED_WORDS.has(word))
    .map((word) => word.replace(/s$/, ''));
}

/** A word of the icon's label outweighs one keyword, but not two. */
function scoreIcon({ label, keywords }: CatalogIcon, titleWords: Set<string>): number {
  const countMatches = (text: string) => splitWords(text).filter((word) => titleWords.has(word)).length;
  return 1.5 * countMatches(label) + countMatches(keywords);
}

/** Returns the icon that best matches the words of `title`, if any matches. */
export function suggestIcon(title: string): CatalogIconName | undefined {
  const titleWords = new Set(splitWords(title));
  const icons = ICON_GROUPS.flatMap((group) => group.icons);
  const scores = icons.map((icon) => scoreIcon(icon, titleWords));
  const maxScore = Math.max(...scores);
  return maxScore > 0 ? icons[scores.indexOf(maxScore)]?.name : undefined;
}
