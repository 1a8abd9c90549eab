import { createContext, useContext, type ReactNode } from 'react';

/** Content that must stay visible while a native modal covers the screen that renders it. */
export const ModalOverlayContext = createContext<ReactNode>(null);

/** Every `Modal` renders this as its last child. */
export function ModalOverlay() {
  return useContext(ModalOverlayContext);
}
