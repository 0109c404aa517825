import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SnakeIllustration from '../../components/SnakeIllustration';
import StorageBanner from '../../components/StorageBanner';
import { selectLoadStatus } from '../../store/selectors';
import ArchiveLink from './ArchiveLink';

export default function EmptyOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Snakes that could not be read must not be reported as "No snakes yet".
  const isDamaged = useSelector(selectLoadStatus) === 'damaged';

  return (
    <Screen
      isTab
      header={
        <ScreenHeader
          title={t('common.appName')}
          subtitle={t('overview.tagline')}
        />
      }
    >
      <ScrollContent>
        {isDamaged ? (
          <StorageBanner />
        ) : (
          <EmptyState
            illustration={<SnakeIllustration />}
            title={t('overview.empty.title')}
            message={t('overview.empty.message')}
          >
            <Button
              label={t('snake.add.title')}
              onPress={() => navigation.navigate('AddSnake')}
            />
            <Button
              isCompact
              variant="text"
              label={t('overview.empty.restore')}
              onPress={() => navigation.navigate('Restore')}
            />
            <ArchiveLink />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
