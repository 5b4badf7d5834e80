import { type ReactElement, useState } from 'react';

import { AuditEntries } from '@/console/audit/AuditEntries';
import { Problem } from '@/console/parts/Outcome';
import { Tag } from '@/console/parts/Tag';
import { Written } from '@/console/parts/Written';
import { useAction } from '@/console/requests';
import type { AccountRecord } from '@/domain/moderation/calls';
import { type Badge, BADGE_LABELS, BADGES, nameOf } from '@/domain/people/user';
import { counted } from '@/lib/format/count';
import { fullTime } from '@/lib/format/time';

interface AccountProps {
  account: AccountRecord;
  onChanged(): void;
}

function AccountActions({ account: { user, state }, onChanged }: AccountProps): ReactElement {
  const [note, setNote] = useState('');
  const { run, busy, problem } = useAction(onChanged);
  const suspended = state === 'suspended';
  const setBadge = (badge: Badge | null): void => run(({ call }) => call('setBadge', { userId: user.id, badge }));
  const toggleSuspension = (): void =>
    run(({ call }) => call('setSuspended', { userId: user.id, suspended: !suspended, note }).then(() => setNote('')));

  return (
    <fieldset disabled={busy} className="stack divided">
      <div role="group" aria-label="Badge" className="row">
        {[null, ...BADGES].map((badge) => (
          <button key={badge} className="chip" aria-pressed={badge === user.badge} onClick={() => setBadge(badge)}>
            {badge ? BADGE_LABELS[badge] : 'No badge'}
          </button>
        ))}
      </div>
      <div className="row fields">
        <label className="grow">
          Note on the suspension
          <input value={note} onChange={({ target }) => setNote(target.value)} />
        </label>
        <button className={suspended ? undefined : 'danger'} onClick={toggleSuspension}>
          {suspended ? 'Lift suspension' : 'Suspend account'}
        </button>
      </div>
      <Problem problem={problem} />
    </fieldset>
  );
}

export function AccountCard({ account, onChanged }: AccountProps): ReactElement {
  const { user, state, isStaff, history } = account;
  return (
    <section aria-label="Account" className="card stack">
      <div className="row">
        <h2 dir="auto">{nameOf(user)}</h2>
        <p role="status" className="row end">
          {isStaff && <Tag color="link">Staff</Tag>}
          <Tag color={state === 'active' ? 'good' : 'bad'}>{state}</Tag>
        </p>
      </div>
      {state !== 'deleted' && (
        <>
          <p className="soft small">
            @{user.handle} · {counted(user.followerCount, 'follower')} · Joined {fullTime(user.createdAt)}
          </p>
          <Written text={user.bio} />
          <AccountActions account={account} onChanged={onChanged} />
        </>
      )}
      {history.items.length > 0 && (
        <div className="stack tight divided">
          <h3 className="label">Latest staff actions</h3>
          <AuditEntries page={history} />
        </div>
      )}
    </section>
  );
}
