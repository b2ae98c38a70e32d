import Ionicons from '@expo/vector-icons/Ionicons';
import { useLook } from '../../context/LookContext';

export default function Icon({ name, size = 22, tone = 'ink', style }) {
  const { colors } = useLook();
  return <Ionicons name={name} size={size} color={colors[tone]} style={style} aria-hidden />;
}
