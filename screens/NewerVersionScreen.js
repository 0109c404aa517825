import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import SnakeIllustration from '../components/SnakeIllustration';

/** Replaces the app while the stored data has a newer schemaVersion. */
export default function NewerVersionScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('common.appName')} />}>
      <ScrollContent>
        <EmptyState
          illustration={<SnakeIllustration speciesId="milk-snake" />}
          title={t('backup.newerVersion.title')}
          message={t('backup.newerVersion.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
