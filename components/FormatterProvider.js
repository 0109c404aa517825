import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { FormatterContext } from '../context/FormatterContext';
import { createFormatter } from '../services/formatter';
import { selectSettings, selectToday } from '../store/selectors';

/** Shares one formatter, because its Intl objects are slow to create. */
export default function FormatterProvider({ children }) {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const tempUnit = useSelector(state => selectSettings(state).tempUnit);
  const today = useSelector(selectToday);
  const formatter = useMemo(
    () =>
      createFormatter({ t, tempUnit, today, ...system.getRegionalSettings() }),
    [t, tempUnit, today, system],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
