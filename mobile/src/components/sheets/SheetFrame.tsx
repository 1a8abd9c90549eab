import { useState, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { SnackbarOutlet } from '../snackbar/SnackbarOutlet';
import { TopOverlay } from '../snackbar/TopOverlay';
import { DiscardConfirmation } from './DiscardConfirmation';
import { ModalOverlay } from './ModalOverlay';
import { SHEET_QUESTION_ID, SHEET_TITLE_ID, SheetContext } from './SheetContext';
import { useSheetAnimation } from './useSheetAnimation';

interface SheetFrameProps {
  /** Called after the user has dismissed the sheet. It must unmount the frame. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. iOS presents one modal at a time, so a sheet with several
 * steps keeps one frame and swaps the `SheetContent` or `ConfirmContent` inside it.
 */
export function SheetFrame({ onClose, children }: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animation = useSheetAnimation();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  const closeSheet = () => {
    Keyboard.dismiss();
    setIsClosing(true);
    animation.animateExit(onClose);
  };

  const requestClose = () => {
    if (isClosing) return;
    Keyboard.dismiss();
    if (hasUnsavedChanges) {
      // Dismissing the question itself returns to the form.
      setIsConfirmingDiscard(!isConfirmingDiscard);
      animation.animateEntry();
    } else {
      closeSheet();
    }
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={`${SHEET_TITLE_ID} ${SHEET_QUESTION_ID}`}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={requestClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, { paddingTop: insets.top }]}>
        <Animated.View aria-hidden style={[styles.backdrop, animation.backdropStyle]}>
          <Pressable accessible={false} tabIndex={-1} onPress={requestClose} style={styles.root} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents={isClosing ? 'none' : 'box-none'}
          style={styles.panelArea}
        >
          <GestureDetector gesture={animation.createSwipeGesture(requestClose)}>
            <Animated.View
              onAccessibilityEscape={requestClose}
              onLayout={animation.measurePanel}
              style={[styles.panel, { paddingBottom: insets.bottom }, animation.panelStyle]}
            >
              <View style={styles.handle} />
              <View style={isConfirmingDiscard ? styles.hiddenContent : styles.content}>
                <SheetContext value={{ requestClose, closeSheet, setHasUnsavedChanges }}>
                  {children}
                </SheetContext>
              </View>
              {isConfirmingDiscard && (
                <DiscardConfirmation onDiscard={closeSheet} onCancel={() => setIsConfirmingDiscard(false)} />
              )}
            </Animated.View>
          </GestureDetector>
        </KeyboardAvoidingView>
        <TopOverlay>{!isClosing && <SnackbarOutlet />}</TopOverlay>
        <ModalOverlay />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, layout, radius, spacing }) => ({
  root: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panelArea: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: spacing.xxl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.sheetMaxWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  content: { flexShrink: 1 },
  hiddenContent: { display: 'none' },
}));
