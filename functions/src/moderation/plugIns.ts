import type { ReportTargetType } from '@/domain/moderation/target';
import type { Moderated, ServerContext } from '@/functions/src/core/feature';

export function plugInFor({ features }: ServerContext, type: ReportTargetType): Moderated {
  const [plugIn] = features.flatMap(({ moderated }) => moderated?.[type] ?? []);
  if (!plugIn) throw new Error(`No feature moderates a ${type}.`);
  return plugIn;
}
