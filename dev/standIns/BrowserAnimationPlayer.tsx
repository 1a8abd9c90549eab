import type { AnimationPlayerProps } from '@tallyberry/mobile/src/services/types';
import lottie from 'lottie-web/build/player/lottie_light';
import { useCallback } from 'react';
import { View } from 'react-native';

const ASPECT_RATIO_MODES = { contain: 'xMidYMid meet', cover: 'xMidYMid slice' };

/** The browser player of lottie-react-native loads its renderer from a CDN; this one is bundled. */
export function BrowserAnimationPlayer({ source, resizeMode, style }: AnimationPlayerProps) {
  const mountAnimation = useCallback(
    (container: HTMLDivElement) => {
      const animation = lottie.loadAnimation({
        container,
        // lottie-web mutates the document that it receives.
        animationData: structuredClone(source),
        loop: false,
        rendererSettings: { preserveAspectRatio: ASPECT_RATIO_MODES[resizeMode] },
      });
      return () => animation.destroy();
    },
    [source, resizeMode],
  );

  return (
    <View style={style}>
      <div ref={mountAnimation} style={{ position: 'absolute', inset: 0 }} />
    </View>
  );
}
