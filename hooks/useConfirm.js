import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../context/DeviceServicesContext';

/**
 * Returns `confirm(key, { params, isDestructive })`, which resolves to the
 * keeper's answer. The translation `key` has the children `title`, `message`,
 * `confirm` and, optionally, `cancel`.
 */
export function useConfirm() {
  const { t } = useTranslation();
  const { dialogs } = useDeviceServices();

  return useCallback(
    (key, { params, isDestructive = false } = {}) =>
      dialogs.confirm({
        title: t(`${key}.title`, params),
        message: t(`${key}.message`, params),
        confirmLabel: t(`${key}.confirm`, params),
        cancelLabel: t([`${key}.cancel`, 'common.cancel'], params),
        isDestructive,
      }),
    [dialogs, t],
  );
}
