import type { ReactElement } from 'react';

import { Person } from '@/console/parts/Person';
import { Tag } from '@/console/parts/Tag';
import { Written } from '@/console/parts/Written';
import type { CaseFile } from '@/domain/moderation/calls';
import { type ReportedContent, TARGET_NOUNS } from '@/domain/moderation/target';
import { fullTime } from '@/lib/format/time';

const STATUS_COLORS = { open: 'alert', hidden: 'bad', closed: 'good' } as const;

/** Folded away, so that a moderator chooses when to look. */
function Attachment({
  media,
  url,
}: {
  media: NonNullable<ReportedContent['media']>;
  url: string | null;
}): ReactElement {
  if (!url) return <p className="soft small">Its {media.type} has since been deleted.</p>;
  return (
    <details>
      <summary>Show {media.type}</summary>
      {media.type === 'image' && <img src={url} alt="What was reported" loading="lazy" />}
      {media.type === 'video' && <video src={url} controls preload="metadata" />}
      {media.type === 'audio' && <audio src={url} controls preload="metadata" />}
    </details>
  );
}

export function Evidence({ file: { case: reported, users, author, mediaUrl } }: { file: CaseFile }): ReactElement {
  const { copy, status, targetType, expiresAt } = reported;
  return (
    <>
      <div className="row">
        <h2>Reported {TARGET_NOUNS[targetType]}</h2>
        <p role="status" className="row end">
          <Tag color={STATUS_COLORS[status]}>{status}</Tag>
        </p>
      </div>
      {copy?.context.map(({ authorId, text }, index) => (
        <blockquote key={index} className="context small">
          <Person id={authorId} among={users} />
          <Written soft text={text} />
        </blockquote>
      ))}
      {copy && (
        <blockquote className="reported stack tight">
          <p className="row">
            <Person id={copy.authorId} among={[author.user]} />
            <span className="soft small end">{fullTime(copy.createdAt)}</span>
          </p>
          <Written text={copy.text} />
          {copy.media && <Attachment media={copy.media} url={mediaUrl} />}
        </blockquote>
      )}
      <p className="soft small">
        {copy && expiresAt
          ? `A staff-only copy, as it was when reported. Kept until ${fullTime(expiresAt)}.`
          : 'The staff-only copy has expired.'}
      </p>
    </>
  );
}
