import type { ReactElement } from 'react';

import { MemberShell } from '@/components/shell/MemberShell';
import { SessionGate } from '@/components/shell/SessionGate';

export default function MemberLayout(): ReactElement {
  return (
    <SessionGate stage="member">
      <MemberShell />
    </SessionGate>
  );
}
