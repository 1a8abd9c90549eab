import { GlossyIconTile, IconTile } from '../../../components/display/IconTile';
import { useChildHome } from '../ChildHomeProvider';

/** A catalog icon in the style of the child's display mode. */
export function ChildIconTile({ icon, size }: { icon: string; size: number }) {
  const { displayMode } = useChildHome();
  return displayMode === 'teen' ? (
    <IconTile icon={icon} size={size} />
  ) : (
    <GlossyIconTile icon={icon} size={size} />
  );
}
