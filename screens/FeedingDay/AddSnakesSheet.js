import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import SnakeChecklist from '../../components/SnakeChecklist';

export default function AddSnakesSheet({
  snakes,
  addedIds,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(addedIds);

  function applySelection() {
    onChange(selectedIds);
    onClose();
  }

  return (
    <BottomSheet
      isTall
      title={t('feedingDay.addTitle')}
      onDismiss={onClose}
      footer={<Button label={t('common.done')} onPress={applySelection} />}
    >
      <SnakeChecklist
        snakes={snakes}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
    </BottomSheet>
  );
}
