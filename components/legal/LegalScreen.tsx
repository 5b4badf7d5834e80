import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { useRuntime } from '@/lib/store/hooks';

import { GUIDELINES } from './guidelines';
import { LEGAL_LINKS, type LegalText } from './legalLinks';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

const TEXTS: Record<string, LegalText> = {
  [routes.terms]: TERMS,
  [routes.privacy]: PRIVACY,
  [routes.guidelines]: GUIDELINES,
};

export function LegalScreen({ path }: { path: string }): ReactElement {
  const { contactEmail } = useRuntime();
  const title = LEGAL_LINKS.find(({ href }) => href === path)?.title;
  if (!title) return <NotFoundScreen />;

  const sections = {
    ...TEXTS[path],
    Contact: [`Questions, appeals and requests about your data go to ${contactEmail}.`],
  };
  return (
    <Page title={title}>
      <PageHeader title={title} />
      <ScrollView contentContainerClassName="gap-6 px-6 pb-10 pt-2">
        {Object.entries(sections).map(([heading, paragraphs]) => (
          <View key={heading} className="gap-2">
            <Txt variant="heading" role="heading" aria-level={2}>
              {heading}
            </Txt>
            {paragraphs.map((paragraph) => (
              <Txt key={paragraph} color="soft" selectable>
                {paragraph}
              </Txt>
            ))}
          </View>
        ))}
        <Card>
          {LEGAL_LINKS.filter(({ href }) => href !== path).map((other) => (
            <MenuRow key={other.href} icon={other.icon} color="violet" title={other.title} href={other.href} />
          ))}
        </Card>
      </ScrollView>
    </Page>
  );
}
