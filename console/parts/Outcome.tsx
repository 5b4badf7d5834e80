import type { ReactElement, ReactNode } from 'react';

import type { Answer, Paged } from '@/console/requests';

export function Problem({ problem }: { problem?: string | null }): ReactElement | null {
  return problem ? (
    <p role="alert" className="problem">
      {problem}
    </p>
  ) : null;
}

/** Draws an answer's value once it has one, and until then the wait or the failure. */
export function Outcome<Value>({
  of: { value, problem, reload },
  children,
}: {
  of: Answer<Value>;
  children(value: Value): ReactNode;
}): ReactNode {
  if (value !== undefined) return children(value);
  return problem ? (
    <div className="row">
      <Problem problem={problem} />
      <button onClick={reload}>Try again</button>
    </div>
  ) : (
    <p role="status" className="blank">
      Loading…
    </p>
  );
}

export function Pager({ of: { previous, next } }: { of: Paged<unknown> }): ReactElement | null {
  if (!previous && !next) return null;
  return (
    <div className="row">
      <button disabled={!previous} onClick={previous}>
        Previous
      </button>
      <button disabled={!next} onClick={next}>
        Next
      </button>
    </div>
  );
}
