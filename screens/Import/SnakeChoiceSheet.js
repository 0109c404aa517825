import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
import {
  getCreationChoice,
  getNewSnakeFormValues,
  validateNewSnakeForm,
} from '../../services/csv/newSnakeForm';
import NewSnakeFields from './NewSnakeFields';
import SnakeOptions from './SnakeOptions';

/**
 * Decides what becomes of one file snake, or creates several alike.
 * `onChoose` receives a function from each file snake to its choice.
 */
export default function SnakeChoiceSheet({ fileSnakes, onChoose, onDismiss }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [fileSnake] = fileSnakes;
  const isBulk = fileSnakes.length > 1;
  const [isCreating, setIsCreating] = useState(isBulk);
  const { snakeFields, habitatFields } =
    fileSnake.choice?.action === 'create' ? fileSnake.choice : fileSnake;
  const form = useForm({
    getFormValues: getNewSnakeFormValues,
    validateForm: (values, context) =>
      validateNewSnakeForm(values, { ...context, isBulk }),
    fields: isBulk ? null : { ...habitatFields, ...snakeFields },
  });

  const skipSnakes = () => onChoose(() => ({ action: 'skip' }));

  function createSnakes() {
    const fields = form.validate();
    if (fields) {
      onChoose(target => getCreationChoice(target, fields));
    }
  }

  async function confirmDismissal() {
    if (
      !form.isDirty ||
      (await confirm('common.discard', { isDestructive: true }))
    ) {
      onDismiss();
    }
  }

  const title = isCreating
    ? t('csv.newSnake.title', { count: fileSnakes.length })
    : fileSnake.name || t('csv.snakes.unnamed.title');

  return (
    <BottomSheet
      isTall
      title={title}
      onDismiss={confirmDismissal}
      footer={
        isCreating && <Button label={t('common.done')} onPress={createSnakes} />
      }
    >
      {isCreating ? (
        <NewSnakeFields form={form} isBulk={isBulk} onSkip={skipSnakes} />
      ) : (
        <SnakeOptions
          fileSnake={fileSnake}
          onCreate={() => setIsCreating(true)}
          onMatch={snakeId => onChoose(() => ({ action: 'match', snakeId }))}
          onSkip={skipSnakes}
        />
      )}
    </BottomSheet>
  );
}
