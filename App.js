import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import FormatterProvider from './components/FormatterProvider';
import { DeviceServicesContext } from './context/DeviceServicesContext';
import { i18n } from './locales/i18n';
import AppRoot from './navigation/AppRoot';
import RecoveryBoundary from './navigation/RecoveryBoundary';
import { createAppStore } from './store/createAppStore';

export default function App({ repository, deviceServices }) {
  const [store] = useState(() =>
    createAppStore({ repository, deviceServices }),
  );

  return (
    <GestureHandlerRootView>
      {/* The header is green in both themes. */}
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <DeviceServicesContext value={deviceServices}>
          <I18nextProvider i18n={i18n}>
            <Provider store={store}>
              <FormatterProvider>
                <RecoveryBoundary>
                  <AppRoot />
                </RecoveryBoundary>
              </FormatterProvider>
            </Provider>
          </I18nextProvider>
        </DeviceServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
