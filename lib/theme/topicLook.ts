import type { Topic } from '@/domain/topics';

import type { IconName } from './iconName';
import type { ColorName } from './tokens';

export const TOPIC_LOOK: Record<Topic, { icon: IconName; color: ColorName }> = {
  politics: { icon: 'bank-outline', color: 'violet' },
  technology: { icon: 'laptop', color: 'link' },
  sports: { icon: 'soccer', color: 'good' },
  entertainment: { icon: 'movie-open-outline', color: 'heart' },
  business: { icon: 'chart-line', color: 'alert' },
  science: { icon: 'flask-outline', color: 'mint' },
  weather: { icon: 'weather-partly-rainy', color: 'link' },
  emergencies: { icon: 'alert-outline', color: 'bad' },
  community: { icon: 'home-group', color: 'orange' },
};
