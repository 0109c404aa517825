import { useDispatch } from 'react-redux';
import DatedReasonScreen from '../components/DatedReasonScreen';
import { useHistory } from '../hooks/useHistory';
import { ARCHIVE_REASONS } from '../services/recordTypes';
import { updateSnake } from '../store/snakeThunks';

export default function ArchiveSnakeScreen({ route }) {
  const dispatch = useDispatch();
  const { snake } = useHistory(route.params.snakeId);

  const archiveSnake = archive =>
    dispatch(updateSnake(snake.id, { snakeFields: { archive } }));

  return (
    <DatedReasonScreen
      snake={snake}
      reasons={ARCHIVE_REASONS}
      textKey="snake.archive"
      onSave={archiveSnake}
    />
  );
}
