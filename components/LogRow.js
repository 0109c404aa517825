import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useColors } from '../hooks/useColors';
import { useDeleteLog } from '../hooks/useDeleteLog';
import { SPACING } from '../theme/metrics';
import ListRow from './ListRow';
import { LOG_APPEARANCE } from './logTypes';
import SwipeActions from './SwipeActions';

// Leaves the screen's left edge to the iOS back swipe.
const SWIPE_HIT_SLOP = { left: -SPACING.xl };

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

  const renderActions = progress => (
    <SwipeActions
      progress={progress}
      onEdit={editRecord}
      onDelete={deleteRecord}
    />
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
