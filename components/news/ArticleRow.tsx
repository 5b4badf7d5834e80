import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { NewsItem } from '@/domain/news/news';

import { SourceLine } from './SourceLine';

/** One outlet's headline, which opens its article. */
export function ArticleRow({ article }: { article: NewsItem }): ReactElement {
  return (
    <Tap
      href={article.url}
      testID="news-article"
      className="flex-row items-center gap-3 border-t border-line px-4 py-3 web:hover:bg-white/[0.03]"
    >
      <View className="flex-1 gap-1">
        <SourceLine domain={article.domain} time={article.publishedAt} />
        <Txt directionOf={article.title}>{article.title}</Txt>
      </View>
      <Icon name="open-in-new" size={18} color="faint" />
    </Tap>
  );
}
