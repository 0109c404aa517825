import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import Field from '../../components/form/Field';
import PickerInput from '../../components/form/PickerInput';
import SnakeChecklist from '../../components/SnakeChecklist';
import { useFormField } from '../../hooks/useFormField';

/** Chooses which of `snakes` go in the `form` value `snakeIds`. */
export default function SnakesField({ form, snakes }) {
  const { t } = useTranslation();
  const {
    containerRef,
    value: snakeIds,
    error,
    setValue,
  } = useFormField(form, 'snakeIds');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  const label = t('logs.readings.snakes');
  const firstSnake = snakes.find(snake => snakeIds.includes(snake.id));
  const text =
    firstSnake &&
    t('logs.readings.chosenSnakes', {
      name: firstSnake.name,
      count: snakeIds.length - 1,
    });

  return (
    <Field
      ref={containerRef}
      label={label}
      hint={t('logs.readings.snakesHint')}
      error={error}
    >
      <PickerInput
        label={label}
        text={text}
        placeholder={t('logs.readings.chooseSnakes')}
        icon="add-circle-outline"
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          isTall
          title={t('logs.readings.chooseSnakes')}
          onDismiss={closeSheet}
          footer={
            <Button
              label={t('logs.readings.doneChoosing', {
                count: snakeIds.length,
              })}
              onPress={closeSheet}
            />
          }
        >
          <SnakeChecklist
            snakes={snakes}
            selectedIds={snakeIds}
            onChange={setValue}
          />
        </BottomSheet>
      )}
    </Field>
  );
}
