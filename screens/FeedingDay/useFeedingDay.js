import { useCallback, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import {
  EMPTY_DRAFT,
  filterListedSummaries,
  markAllAccepted,
  replaceAddedIds,
} from '../../services/feedingDayService';
import { selectActiveHistories, selectSummary } from '../../store/selectors';

const selectSummariesByName = state =>
  selectActiveHistories(state).map(({ snake }) =>
    selectSummary(state, snake.id),
  );

/** Holds the unsaved draft. `setChoice` is stable, for the memoized rows. */
export function useFeedingDay() {
  const allSummaries = useSelector(selectSummariesByName, shallowEqual);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const listedSummaries = filterListedSummaries(allSummaries, draft);

  const setChoice = useCallback((snakeId, choice) => {
    setDraft(current => ({
      ...current,
      choices: { ...current.choices, [snakeId]: choice },
    }));
  }, []);

  function setMeal(snakeId, meal) {
    setDraft(current => ({
      ...current,
      meals: { ...current.meals, [snakeId]: meal },
    }));
  }

  return {
    allSummaries,
    listedSummaries,
    draft,
    setChoice,
    setMeal,
    setAddedIds: addedIds =>
      setDraft(current => replaceAddedIds(current, addedIds)),
    acceptAll: () =>
      setDraft(current => markAllAccepted(current, listedSummaries)),
  };
}
