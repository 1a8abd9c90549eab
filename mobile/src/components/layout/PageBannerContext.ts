import { createContext, type ReactNode } from 'react';

/** A banner that every `Page` below the provider renders under its header. */
export const PageBannerContext = createContext<ReactNode>(null);
