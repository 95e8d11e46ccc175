import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Navigation from 'lucide-react-native/icons/navigation';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import type { Factor } from '../domain/weights';
import { useTheme } from './theme';

const ICON_BY_FACTOR: Record<Factor, LucideIcon> = {
  snow: Snowflake,
  weather: Sun,
  price: Ticket,
  lodging: BedDouble,
  distance: Navigation,
};

export function FactorIcon({ factor, size }: { factor: Factor; size: number }): ReactElement {
  const { color } = useTheme();
  const Icon = ICON_BY_FACTOR[factor];
  return <Icon size={size} color={color.factor[factor]} />;
}
