import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { NewsItem } from '@/domain/news/news';

import { SourceLine } from './SourceLine';

/** One outlet's headline on a timeline, joined to the row below it. It opens the article. */
export function ArticleRow({ article }: { article: NewsItem }): ReactElement {
  return (
    <Tap href={article.url} testID="news-article" className="flex-row gap-3 px-4 py-3 web:hover:bg-white/[0.03]">
      <View className="absolute -bottom-2 left-[35px] top-14 w-0.5 rounded-full bg-line" />
      <View aria-hidden className="h-10 w-10 items-center justify-center rounded-xl border border-line bg-raised">
        <Txt variant="heading" maxFontSizeMultiplier={1.3} className="uppercase">
          {article.domain.charAt(0)}
        </Txt>
      </View>
      <View className="flex-1 gap-0.5">
        <SourceLine domain={article.domain} time={article.publishedAt} />
        <Txt weight="strong" directionOf={article.title}>
          {article.title}
        </Txt>
      </View>
      <Icon name="open-in-new" size={17} color="faint" />
    </Tap>
  );
}
