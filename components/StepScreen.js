import { useNavigation } from '@react-navigation/native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/** Steps replace each other without navigation, so each has an `announcement`. */
export default function StepScreen({ title, announcement, footer, children }) {
  const navigation = useNavigation();
  useAnnouncement(announcement);

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
