import { useDispatch } from 'react-redux';
import DatedReasonScreen from '../components/DatedReasonScreen';
import { useHistory } from '../hooks/useHistory';
import { listPauseReasons } from '../services/feedingScheduleService';
import { updateSnake } from '../store/snakeThunks';

export default function PauseFeedingScreen({ route }) {
  const dispatch = useDispatch();
  const { snake } = useHistory(route.params.snakeId);

  function pauseFeeding({ reason, date }) {
    const feedingPause = { reason, startDate: date, endDate: null };
    return dispatch(updateSnake(snake.id, { snakeFields: { feedingPause } }));
  }

  return (
    <DatedReasonScreen
      snake={snake}
      reasons={listPauseReasons(snake)}
      textKey="snake.pause"
      onSave={pauseFeeding}
    />
  );
}
