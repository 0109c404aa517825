import { useTranslation } from 'react-i18next';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import AboutCard from './AboutCard';
import DataRows from './DataRows';
import ReminderRows from './ReminderRows';
import TemperatureUnitRow from './TemperatureUnitRow';

export default function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen
      isTab
      header={
        <ScreenHeader
          title={t('settings.title')}
          subtitle={t('settings.subtitle')}
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          <TemperatureUnitRow />
          <ReminderRows />
        </RowGroup>
        <SectionTitle>{t('settings.yourData')}</SectionTitle>
        <DataRows />
        <SectionTitle>{t('settings.about.title')}</SectionTitle>
        <AboutCard />
      </ScrollContent>
    </Screen>
  );
}
