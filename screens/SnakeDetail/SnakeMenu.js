import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import { useCsvExport } from '../../hooks/useCsvExport';
import { findGuide } from '../../services/guideService';

/** The header's menu button and its sheet. */
export default function SnakeMenu({ snake, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exportCsv } = useCsvExport();
  const [isOpen, setIsOpen] = useState(false);
  const { id: snakeId, speciesId, name } = snake;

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
              {renderItem('delete', 'trash-outline', onDelete)}
            </RowGroup>
          </ScrollContent>
        </BottomSheet>
      )}
    </>
  );
}
