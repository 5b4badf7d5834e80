import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { LazyMediaSources } from '@/components/media/chooseMedia';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import type { PreparedMedia } from '@/lib/media/prepared';

import { StoryPreview } from './StoryPreview';

const TITLE = 'New Story';

export function NewStoryScreen(): ReactElement {
  const [media, setMedia] = useState<PreparedMedia | null>(null);
  if (media) {
    return (
      <Page title={TITLE} column="full" edgeToEdge>
        <StoryPreview media={media} onDiscard={() => setMedia(null)} />
      </Page>
    );
  }
  return (
    <Page title={TITLE} column="form">
      <PageHeader title={TITLE} />
      <ScrollView>
        <EmptyState
          icon="camera-iris"
          color="violet"
          title="Share a moment"
          message="Only your followers see it, for 24 hours."
        />
        <LazyMediaSources purpose="story" onChosen={setMedia} />
      </ScrollView>
    </Page>
  );
}
