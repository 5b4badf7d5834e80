import { MAX_VOICE_SEC } from '@/domain/chat/message';
import { waveformOf } from '@/domain/chat/waveform';
import { SECOND_MS } from '@/domain/time';
import type { Recorder } from '@/lib/device/recorder';

import type { Attachment } from './attachments';

const SAMPLE_EVERY_MS = 100;
/** A shorter press is a tap, which records hands-free for those who cannot hold. */
const HOLD_MS = 300;
const SHORTEST_MS = 500;

export interface VoiceState {
  /** `kept` is a recording that something other than the person ended, waiting for Send or Discard. */
  phase: 'idle' | 'starting' | 'recording' | 'stopping' | 'kept';
  handsFree: boolean;
  durationMs: number;
  levels: number[];
}

export interface VoiceHost {
  onChange(state: VoiceState): void;
  onSend(note: Attachment): void;
  onRefused(): void;
  onProblem(message: string): void;
}

export const VOICE_IDLE: VoiceState = { phase: 'idle', handsFree: false, durationMs: 0, levels: [] };

/** The recording of voice messages, from a press of the microphone to Send or Discard. */
export class VoiceTake {
  private state = VOICE_IDLE;
  private pressedAt = 0;
  private wanted = false;
  private sampler: ReturnType<typeof setInterval> | undefined;
  private kept: Attachment | null = null;

  constructor(
    private readonly recorder: Recorder,
    private readonly host: VoiceHost,
  ) {}

  async press(): Promise<void> {
    if (this.state.phase !== 'idle') return;
    this.pressedAt = performance.now();
    this.wanted = true;
    this.change({ phase: 'starting' });
    try {
      const allowed = await this.recorder.ask();
      if (!allowed) this.host.onRefused();
      // A finger comes off the button in order to answer the system's question.
      if (!allowed || !this.wanted) return this.change(VOICE_IDLE);
      await this.recorder.start();
    } catch {
      return this.fail('Couldn’t start recording. Another app may be using the microphone.');
    }
    this.change({ phase: 'recording' });
    if (this.wanted) this.sampler = setInterval(() => this.sample(), SAMPLE_EVERY_MS);
    else await this.end('discard');
  }

  async release(): Promise<void> {
    if (this.state.phase !== 'starting' && this.state.phase !== 'recording') return;
    if (performance.now() - this.pressedAt < HOLD_MS) this.change({ handsFree: true });
    else await this.end('send');
  }

  async end(outcome: 'send' | 'keep' | 'discard'): Promise<void> {
    this.wanted = false;
    if (this.state.phase === 'recording') await this.stop(outcome === 'discard');
    const note = this.kept;
    if (!note || outcome === 'keep') return;
    this.kept = null;
    this.change(VOICE_IDLE);
    if (outcome === 'send') this.host.onSend(note);
  }

  /** The chat has closed. Stops the microphone, and hands over what was neither sent nor discarded. */
  async leave(): Promise<Attachment | null> {
    await this.end('keep');
    return this.kept;
  }

  private change(changes: Partial<VoiceState>): void {
    this.state = { ...this.state, ...changes };
    this.host.onChange(this.state);
  }

  private fail(message: string): void {
    this.change(VOICE_IDLE);
    this.host.onProblem(message);
  }

  private sample(): void {
    const { isRecording, durationMillis, metering = -Infinity } = this.recorder.status();
    // A recorder that has been stopped reports no length.
    const durationMs = Math.max(this.state.durationMs, durationMillis);
    this.change({ durationMs, levels: [...this.state.levels, metering] });
    if (!isRecording || durationMs >= MAX_VOICE_SEC * SECOND_MS) void this.end('keep');
  }

  private async stop(discard: boolean): Promise<void> {
    clearInterval(this.sampler);
    this.change({ phase: 'stopping' });
    const { durationMs, levels } = this.state;
    const file = await this.recorder.stop().catch(() => null);
    if (discard) return this.change(VOICE_IDLE);
    if (durationMs < SHORTEST_MS) return this.fail('That was too short. Hold the microphone while you speak.');
    if (!file) return this.fail('The recording couldn’t be saved.');
    const durationSec = Math.min(MAX_VOICE_SEC, Math.round(durationMs / SECOND_MS));
    this.kept = { file, thumbnail: null, body: { kind: 'voice', durationSec, waveform: waveformOf(levels) } };
    this.change({ phase: 'kept' });
  }
}
