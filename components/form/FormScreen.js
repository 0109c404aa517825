import { useNavigation } from '@react-navigation/native';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import FormContent from './FormContent';

export default function FormScreen({
  form,
  title,
  trailing,
  footer,
  children,
}) {
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          trailing={trailing}
          onBack={() => navigation.goBack()}
        />
      }
      footer={footer}
    >
      <FormContent form={form}>{children}</FormContent>
    </Screen>
  );
}
