import { useTranslation } from 'react-i18next';
import Chip from './Chip';

export default function StatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip tone={status} label={t(`common.status.${status}`)} />;
}
