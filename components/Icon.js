import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useColors } from '../hooks/useColors';

/** A decorative Ionicon; `color` is a palette token. */
export default function Icon({ name, size = 20, color = 'text' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
