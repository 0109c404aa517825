import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import { selectArchivedHistories } from '../../store/selectors';

export default function ArchiveLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(state => selectArchivedHistories(state).length);

  if (count === 0) {
    return null;
  }
  return (
    <Button
      isCompact
      variant="text"
      icon="archive-outline"
      label={t('overview.archived', { count })}
      onPress={() => navigation.navigate('ArchivedSnakes')}
    />
  );
}
