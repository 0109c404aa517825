import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useColors } from '../hooks/useColors';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function SwipeAction({ icon, label, background, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      focusable={false}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color="onBrand" />
      <AppText
        variant="caption"
        color="onBrand"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** The buttons behind a LogRow; `progress` is the swipe's shared value. */
export default function SwipeActions({ progress, onEdit, onDelete }) {
  const { t } = useTranslation();
  // Behind a closed row, the buttons would tint the card's rounded corners.
  const visibility = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <Animated.View aria-hidden style={[styles.actions, visibility]}>
      <SwipeAction
        icon="create-outline"
        label={t('common.edit')}
        background="brand"
        onPress={onEdit}
      />
      <SwipeAction
        icon="trash-outline"
        label={t('common.delete')}
        background="destructive"
        onPress={onDelete}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: 72, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
