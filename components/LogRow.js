import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useColors } from '../hooks/useColors';
import { useDeleteLog } from '../hooks/useDeleteLog';
import { SPACING } from '../theme/metrics';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';
import AppText from './AppText';
import Icon from './Icon';
import ListRow from './ListRow';
import { LOG_APPEARANCE } from './logTypes';
import Touchable from './Touchable';

// Leaves the screen's left edge to the iOS back swipe.
const SWIPE_HIT_SLOP = { left: -SPACING.xl };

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

/**
 * A ListRow for one log `record`. A tap edits it and a swipe reveals Edit and
 * Delete, which screen readers get as accessibility actions.
 */
export default function LogRow({ type, record, ...listRowProps }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteLog();
  const swipeableRef = useRef(null);
  const isSwiped = useRef(false);

  function editRecord() {
    swipeableRef.current.close();
    navigation.navigate(LOG_APPEARANCE[type].route, {
      snakeId: record.snakeId,
      recordId: record.id,
    });
  }

  // A press that turned into a swipe must not open the form on release.
  function handlePress() {
    if (!isSwiped.current) {
      editRecord();
    }
    isSwiped.current = false;
  }

  const deleteRecord = () => deleteWithUndo(type, record);

  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      <SwipeAction
        icon="create-outline"
        label={t('common.edit')}
        background="brand"
        onPress={editRecord}
      />
      <SwipeAction
        icon="trash-outline"
        label={t('common.delete')}
        background="destructive"
        onPress={deleteRecord}
      />
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      overshootRight={false}
      hitSlop={SWIPE_HIT_SLOP}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <ListRow
        onPress={handlePress}
        accessibilityActions={[
          { name: 'edit', label: t('common.edit') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? deleteRecord() : editRecord()
        }
        subtitleLineCount={2}
        {...listRowProps}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: 72, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
