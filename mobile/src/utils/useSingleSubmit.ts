import { useRef } from 'react';

export interface Mutation<Input, Result> {
  mutate: (input: Input, callbacks: { onSuccess: (result: Result) => void; onError: () => void }) => void;
}

/** Returns a function that runs `mutation`. Further calls are ignored unless it fails, so a double tap writes once. */
export function useSingleSubmit<Input, Result>(
  mutation: Mutation<Input, Result>,
  onSuccess: (result: Result) => void,
) {
  const isSubmittedRef = useRef(false);

  return function submitInput(input: Input): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    mutation.mutate(input, {
      onSuccess,
      onError: () => {
        isSubmittedRef.current = false;
      },
    });
  };
}
