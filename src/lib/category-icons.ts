import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Disc3 from 'lucide-react-native/icons/disc-3';
import MapPin from 'lucide-react-native/icons/map-pin';
import Podcast from 'lucide-react-native/icons/podcast';
import Tv from 'lucide-react-native/icons/tv';

import type { Category } from '@/domain/records';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  movie: Clapperboard,
  tv: Tv,
  book: BookOpen,
  music: Disc3,
  podcast: Podcast,
  place: MapPin,
};
