import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../context/DeviceServicesContext';
import BottomSheet from './BottomSheet';
import Button from './Button';

// The device's picker renders Sheet, so these props reach it through a context.
const SheetPropsContext = createContext(null);

function Sheet({ onConfirm, children }) {
  const { t } = useTranslation();
  const { title, onDismiss } = useContext(SheetPropsContext);
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} onPress={onConfirm} />}
    >
      {children}
    </BottomSheet>
  );
}

/** Mount it to open the device's date or time picker. */
export default function DateTimePicker(pickerProps) {
  const { DatePicker } = useDeviceServices();
  return (
    <SheetPropsContext value={pickerProps}>
      <DatePicker {...pickerProps} Sheet={Sheet} />
    </SheetPropsContext>
  );
}
