import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFormatter } from '../../hooks/useFormatter';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import {
  canBeAdded,
  getMeal,
  getSnakeId,
  listFeedingEntries,
} from '../../services/feedingDayService';
import { addLogs } from '../../store/logThunks';
import { showUndoToast } from '../../components/toast';
import AddSnakesSheet from './AddSnakesSheet';
import FeedingList from './FeedingList';
import MealSheet from './MealSheet';
import NothingDue from './NothingDue';
import { useFeedingDay } from './useFeedingDay';

export default function FeedingDayScreen() {
  const { t, today } = useFormatter();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const dispatch = useDispatch();
  const { save, isSaving } = useSave();
  const feedingDay = useFeedingDay();
  const { allSummaries, listedSummaries, draft } = feedingDay;
  const [editedSummary, setEditedSummary] = useState(null);
  const [isAdding, setIsAdding] = useState(false);

  const entries = listFeedingEntries(listedSummaries, draft, today);
  const count = entries.length;
  const isEmpty = listedSummaries.length === 0;
  const addableSnakes = allSummaries
    .filter(canBeAdded)
    .map(({ history }) => history.snake);
  const openAddSheet =
    addableSnakes.length > 0 ? () => setIsAdding(true) : null;

  // Skips are never stored, so they alone are no reason to ask.
  const allowLeave = useLeaveGuard({
    isDirty:
      count > 0 ||
      draft.addedIds.length > 0 ||
      Object.keys(draft.meals).length > 0,
  });

  const saveFeedings = () =>
    save(async () => {
      await dispatch(addLogs('feedings', entries, { isUndoable: true }));
      showUndoToast(t('feedingDay.saved', { count }));
      allowLeave();
      closeScreen();
    });

  const header = (
    <ScreenHeader
      title={t('feedingDay.title')}
      onBack={() => navigation.goBack()}
      trailing={
        !isEmpty &&
        openAddSheet && (
          <IconButton
            icon="add"
            color="onBrand"
            label={t('feedingDay.add')}
            onPress={openAddSheet}
          />
        )
      }
    />
  );
  const footer = !isEmpty && (
    <Button
      label={
        count > 0 ? t('feedingDay.save', { count }) : t('feedingDay.saveNone')
      }
      isDisabled={count === 0}
      isBusy={isSaving}
      onPress={saveFeedings}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {isEmpty ? (
        <NothingDue summaries={allSummaries} onAdd={openAddSheet} />
      ) : (
        <FeedingList feedingDay={feedingDay} onEditMeal={setEditedSummary} />
      )}
      {editedSummary && (
        <MealSheet
          history={editedSummary.history}
          meal={getMeal(editedSummary, draft)}
          onChange={meal => feedingDay.setMeal(getSnakeId(editedSummary), meal)}
          onClose={() => setEditedSummary(null)}
        />
      )}
      {isAdding && (
        <AddSnakesSheet
          snakes={addableSnakes}
          addedIds={draft.addedIds}
          onChange={feedingDay.setAddedIds}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
