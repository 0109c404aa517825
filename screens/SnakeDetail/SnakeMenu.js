import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import BottomSheet from '../../components/BottomSheet';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import { useConfirm } from '../../hooks/useConfirm';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useSave } from '../../hooks/useSave';
import { findGuide } from '../../services/guideService';
import { deleteSnake } from '../../store/snakeThunks';

/** The header's menu button and its sheet. */
export default function SnakeMenu({ snake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { save } = useSave();
  const { exportCsv } = useCsvExport();
  const [isOpen, setIsOpen] = useState(false);
  const { id: snakeId, speciesId, name } = snake;

  async function confirmAndDelete() {
    const isConfirmed = await confirm('snake.delete', {
      params: { name },
      isDestructive: true,
    });
    if (isConfirmed && (await save(() => dispatch(deleteSnake(snakeId))))) {
      navigation.goBack();
    }
  }

  function renderItem(key, icon, action) {
    function selectItem() {
      setIsOpen(false);
      action();
    }
    return (
      <ListRow
        icon={icon}
        title={t(`snake.menu.${key}`)}
        isDestructive={key === 'delete'}
        onPress={selectItem}
      />
    );
  }

  const renderLink = (key, icon, route, params = { snakeId }) =>
    renderItem(key, icon, () => navigation.navigate(route, params));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="onBrand"
        label={t('snake.menu.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={name} onDismiss={() => setIsOpen(false)}>
          <ScrollContent>
            <RowGroup>
              {renderLink('editSnake', 'create-outline', 'EditSnake')}
              {renderLink('editHabitat', 'thermometer-outline', 'EditHabitat')}
              {renderLink('healthNotes', 'medkit-outline', 'HealthNotes')}
              {findGuide(speciesId) &&
                renderLink('guide', 'book-outline', 'Guide', { speciesId })}
              {renderItem('shareHistory', 'share-outline', () =>
                exportCsv(snakeId),
              )}
              {renderLink('addAnother', 'copy-outline', 'AddSnake', {
                templateId: snakeId,
              })}
            </RowGroup>
            <RowGroup>
              {!snake.archive &&
                renderLink('archive', 'archive-outline', 'ArchiveSnake')}
              {renderItem('delete', 'trash-outline', confirmAndDelete)}
            </RowGroup>
          </ScrollContent>
        </BottomSheet>
      )}
    </>
  );
}
