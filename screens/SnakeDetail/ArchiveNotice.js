import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useFormatter } from '../../hooks/useFormatter';
import { useSave } from '../../hooks/useSave';
import { updateSnake } from '../../store/snakeThunks';

export default function ArchiveNotice({ snake }) {
  const { t, formatDate } = useFormatter();
  const dispatch = useDispatch();
  const { save, isSaving } = useSave();
  const { reason, date } = snake.archive;

  const unarchiveSnake = () =>
    save(() =>
      dispatch(updateSnake(snake.id, { snakeFields: { archive: null } })),
    );

  return (
    <Notice
      tone="info"
      title={t(`snake.archive.reasons.${reason}.since`, {
        date: formatDate(date),
      })}
      message={t('snake.archive.notice')}
    >
      <Button
        isCompact
        label={t('snake.archive.bringBack')}
        isBusy={isSaving}
        onPress={unarchiveSnake}
      />
    </Notice>
  );
}
