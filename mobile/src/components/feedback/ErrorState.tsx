import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = "That didn't load", message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState isCompact pose="sleep" title={title} message={message}>
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
