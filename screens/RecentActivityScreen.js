import { useTranslation } from 'react-i18next';
import ActivityList from '../components/ActivityList';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';

export default function RecentActivityScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('overview.activity.title')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <ScrollContent>
        <ActivityList />
      </ScrollContent>
    </Screen>
  );
}
