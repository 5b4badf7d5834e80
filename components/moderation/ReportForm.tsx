import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import {
  MAX_NOTE_CHARS,
  REASON_LABELS,
  REPORT_REASONS,
  type ReportReason,
  REPORTS_KEPT_DAYS,
} from '@/domain/moderation/report';
import type { ReportTarget } from '@/domain/moderation/target';
import { countGraphemes, fitsLimit } from '@/domain/text/graphemes';
import { sendReport } from '@/lib/moderation/sendReport';
import { useAttempt } from '@/lib/store/useAttempt';
import type { ColorName } from '@/lib/theme/tokens';

const REASON_ROWS: Record<ReportReason, { icon: IconName; color: ColorName; detail: string }> = {
  spam: { icon: 'bullhorn-outline', color: 'alert', detail: 'Scams, fake accounts or unwanted adverts' },
  abuse: { icon: 'hand-back-left-outline', color: 'bad', detail: 'Harassment, hate or threats' },
  false_info: { icon: 'text-box-remove-outline', color: 'violet', detail: 'Untrue in a way that could do harm' },
  other: { icon: 'dots-horizontal', color: 'link', detail: 'Anything else against the guidelines' },
};

export function ReportForm({ target, onSent }: { target: ReportTarget; onSent(): void }): ReactElement {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const [run, busy] = useAttempt();
  const noteFits = fitsLimit(note, MAX_NOTE_CHARS);
  const copied = target.targetType === 'message' ? 'this message and the few before it' : 'what you report';

  async function send(): Promise<void> {
    if (reason && (await run(sendReport(target, { reason, note }), 'Report sent. Thank you.'))) onSent();
  }

  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label="Reason" className="px-1">
        {REPORT_REASONS.map((option) => (
          <MenuRow
            key={option}
            {...REASON_ROWS[option]}
            role="radio"
            title={REASON_LABELS[option]}
            aria-checked={option === reason}
            end={
              option === reason ? (
                <Icon name="radiobox-marked" color="link" />
              ) : (
                <Icon name="radiobox-blank" color="faint" />
              )
            }
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <View className="gap-3 px-5 pb-2">
        <TextField
          multiline
          label="Details (optional)"
          value={note}
          onChangeText={setNote}
          aside={<CharacterCounter count={countGraphemes(note)} max={MAX_NOTE_CHARS} />}
          error={noteFits ? undefined : `Use at most ${MAX_NOTE_CHARS} characters.`}
        />
        <Txt variant="meta" color="soft">
          Moderators get a copy of {copied}, and keep it for {REPORTS_KEPT_DAYS} days after their review. Its author
          isn’t told who reported it.
        </Txt>
        <Button title="Send report" disabled={!reason || !noteFits} busy={busy} onPress={() => void send()} />
      </View>
    </View>
  );
}
