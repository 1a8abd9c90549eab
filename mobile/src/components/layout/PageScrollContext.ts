import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { createRequiredContext } from '../../utils/createRequiredContext';

/** The scroll view of the enclosing scrollable `Page`. */
export const [PageScrollContext, usePageScrollRef] =
  createRequiredContext<RefObject<ScrollView | null>>('PageScrollContext');
