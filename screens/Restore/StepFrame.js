import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';

/** Steps replace each other without navigation, so each has an `announcement`. */
export default function StepFrame({ announcement, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('backup.restore.title')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={footer}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
