import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

/**
 * The scrolling body of `form`. It scrolls to the first error after a failed
 * validation, and to the focused field when the keyboard shrinks it.
 */
export default function FormContent({ form, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffset = useRef(0);

  const scrollTo = y => scrollViewRef.current?.scrollTo({ y: Math.max(0, y) });

  function measureField({ containerRef }, onMeasured) {
    containerRef.current.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => onMeasured({ top: y, bottom: y + height }),
    );
  }

  function revealFocusedField({ nativeEvent: { layout } }) {
    const handle = [...form.fieldHandles.values()].find(({ inputRef }) =>
      inputRef.current?.isFocused(),
    );
    if (!handle) {
      return;
    }
    measureField(handle, ({ bottom }) => {
      const requiredOffset = bottom + SPACING.lg - layout.height;
      if (requiredOffset > scrollOffset.current) {
        scrollTo(requiredOffset);
      }
    });
  }

  const revealFirstError = useEffectEvent(() => {
    const name = [...form.fieldHandles.keys()].find(form.getError);
    if (name) {
      AccessibilityInfo.announceForAccessibility(form.getError(name));
      measureField(form.fieldHandles.get(name), ({ top }) =>
        scrollTo(top - 2 * SPACING.xxl),
      );
    }
  });

  useEffect(() => {
    if (form.failureCount > 0) {
      revealFirstError();
    }
  }, [form.failureCount]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) =>
        (scrollOffset.current = nativeEvent.contentOffset.y)
      }
      scrollEventThrottle={100}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
