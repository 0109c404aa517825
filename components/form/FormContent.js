import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

/** The scrolling body of `form`. A failed validation reveals the first error. */
export default function FormContent({ form, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const revealFirstError = useEffectEvent(() => {
    const name = [...form.fieldHandles.keys()].find(form.getError);
    if (!name) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(form.getError(name));
    const { containerRef } = form.fieldHandles.get(name);
    containerRef.current.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - 2 * SPACING.xxl) }),
    );
  });

  useEffect(() => {
    if (form.failureCount > 0) {
      revealFirstError();
    }
  }, [form.failureCount]);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
