import { type ReactElement, useCallback, useState } from 'react';

import { links } from '@/console/links';
import { Outcome, Problem } from '@/console/parts/Outcome';
import { useAnswer } from '@/console/requests';
import { handleProblem, normalizeHandle } from '@/domain/account/handle';

import { AccountCard } from './AccountCard';

function FoundAccount({ handle }: { handle: string }): ReactElement {
  const answer = useAnswer(useCallback((call) => call('findAccount', { handle }), [handle]));
  return <Outcome of={answer}>{(account) => <AccountCard account={account} onChanged={answer.reload} />}</Outcome>;
}

export function AccountsPage({ handle }: { handle: string }): ReactElement {
  const [typed, setTyped] = useState(handle);
  const [problem, setProblem] = useState<string | null>(null);

  function find(): void {
    const wanted = normalizeHandle(typed);
    const fault = handleProblem(wanted);
    setProblem(fault);
    if (!fault) location.hash = links.account(wanted);
  }

  return (
    <div className="stack column">
      <form role="search" className="row fields" action={find}>
        <label className="grow">
          Handle
          <input
            value={typed}
            autoCapitalize="none"
            spellCheck={false}
            onChange={({ target }) => setTyped(target.value)}
          />
        </label>
        <button className="main">Find</button>
      </form>
      <Problem problem={problem} />
      {handle ? (
        <FoundAccount handle={handle} />
      ) : (
        <p className="blank">Find an account to give it a badge, suspend it or see what staff have done.</p>
      )}
    </div>
  );
}
