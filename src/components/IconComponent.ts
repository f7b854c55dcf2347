import type { LucideIcon } from 'lucide-react-native';

export type IconComponent = LucideIcon;
