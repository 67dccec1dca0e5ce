import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Meh from 'lucide-react-native/icons/meh';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import type { Verdict } from '@/domain/records';

export const VERDICT_ICONS: Record<Verdict, LucideIcon> = {
  loved: Heart,
  liked: ThumbsUp,
  notForMe: Meh,
};
