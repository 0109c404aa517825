import { useDispatch } from 'react-redux';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useConfirm } from '../../hooks/useConfirm';
import { useSave } from '../../hooks/useSave';
import { deleteSnake } from '../../store/snakeThunks';

export function useDeleteSnake() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const closeScreen = useCloseScreen();
  const { save, isSaving } = useSave();

  async function confirmAndDelete({ id, name }) {
    const isConfirmed = await confirm('snake.delete', {
      params: { name },
      isDestructive: true,
    });
    if (isConfirmed && (await save(() => dispatch(deleteSnake(id))))) {
      closeScreen();
    }
  }

  return { confirmAndDelete, isDeleting: isSaving };
}
