import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';
import { TONES } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A tinted message. Give it either `onPress` or buttons as `children`. */
export default function Notice({
  tone,
  title,
  message,
  children,
  ...containerProps
}) {
  const colors = useColors();
  const { icon, text, background } = TONES[tone];
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  // On a phone, the role alone makes a screen reader say nothing.
  useAnnouncement(
    containerProps.role === 'alert' ? `${title}. ${message}` : null,
  );

  return (
    <Container
      style={[styles.notice, { backgroundColor: colors[background] }]}
      {...containerProps}
    >
      <View style={styles.summary}>
        <Icon name={icon} size={22} color={text} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="strong" color={text} style={styles.title}>
              {title}
            </AppText>
            {isPressable && (
              <Icon name="chevron-forward" size={18} color={text} />
            )}
          </View>
          {Boolean(message) && <AppText>{message}</AppText>}
        </View>
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.sm,
    padding: SPACING.md + 2,
    borderRadius: RADIUS.card,
  },
  summary: { flexDirection: 'row', gap: SPACING.sm + 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minWidth: 0 },
  text: { flex: 1, gap: 2 },
});
