import type { Child } from '../../domain/entities';
import { useTheme } from '../../theme/ThemeProvider';
import { GlossyGlyph } from './GlossyGlyph';

export type ChildAppearance = Pick<Child, 'avatarId' | 'color'>;
export type ChildIdentity = ChildAppearance & Pick<Child, 'id' | 'name'>;

interface ChildAvatarProps {
  child: ChildAppearance;
  size?: number;
}

export function ChildAvatar({ child, size = 44 }: ChildAvatarProps) {
  const { solid } = useTheme().getHue(child.color);
  return <GlossyGlyph name={child.avatarId} backgroundColor={solid} size={size} borderRadius={size / 2} />;
}
