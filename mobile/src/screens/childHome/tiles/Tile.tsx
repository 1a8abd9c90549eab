import { formatCredits } from '../../../domain/currency';
import type { Usage } from '../../../domain/usageLimits';
import { useChildHome } from '../ChildHomeProvider';
import { PreReaderTile } from './PreReaderTile';
import { ReadAloudButton } from './ReadAloudButton';
import { StandardTile } from './StandardTile';
import { TeenTile } from './TeenTile';
import type { TileContentProps } from './tileProps';
import { UndoButton } from './UndoButton';

const TILE_LAYOUTS = { preReader: PreReaderTile, standard: StandardTile, teen: TeenTile };

interface TileProps extends TileContentProps {
  isLocked?: boolean;
  /** The completion or request that the tile offers to undo, for as long as the child may. */
  latestUsage: Usage | undefined;
  onPress: () => void;
}

/** A task or a reward, in the layout of the child's display mode. */
export function Tile({ isLocked = false, latestUsage, onPress, ...content }: TileProps) {
  const { currency, displayMode } = useChildHome();
  const { title, amount, appearance, statuses } = content;
  const Layout = TILE_LAYOUTS[displayMode];
  const description = [title, formatCredits(amount, currency), ...statuses.map(({ text }) => text)].join(
    ', ',
  );

  return (
    <Layout
      {...content}
      accessibilityLabel={content.actionLabel ? `${description}, ${content.actionLabel}` : description}
      isDisabled={isLocked || appearance !== 'available'}
      onPress={onPress}
      secondaryButtons={
        <>
          {displayMode === 'preReader' && <ReadAloudButton title={title} text={description} />}
          {latestUsage && !isLocked && <UndoButton title={title} usage={latestUsage} />}
        </>
      }
    />
  );
}
