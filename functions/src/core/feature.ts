import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { MemoryOption } from 'firebase-functions/options';
import type { ZodType } from 'zod';

import type { CallInput, CallName, CallOutput } from '@/domain/calls';
import type { MediaKind } from '@/domain/media/media';
import type { ReportedContent, ReportTargetType } from '@/domain/moderation/target';

import type { ServerServices } from './services';

/** What every handler receives. Handlers are plain functions of it, so tests and the dev runner call them directly. */
export interface ServerContext extends ServerServices {
  db: Firestore;
  auth: Auth;
  features: readonly Feature[];
}

/**
 * Who may call: anyone with a token, an active account, an active account whose writes are not paused, or staff.
 */
export type Access = 'signedIn' | 'member' | 'writer' | 'staff';

export interface Callable<Name extends CallName> {
  access: Access;
  input: ZodType<CallInput<Name>>;
  memory?: MemoryOption;
  run(ctx: ServerContext, uid: string, input: CallInput<Name>): Promise<CallOutput<Name>>;
}

/** One write to a document. It may arrive twice, late or out of order, so decide from a fresh read. */
export interface Change<Doc> {
  id: string;
  path: string;
  before: Doc | null;
  after: Doc | null;
}

export interface Trigger<Doc = unknown> {
  /** The collection’s path: `chirps`, or `conversations/{conversationId}/messages`. */
  collection: string;
  run(ctx: ServerContext, change: Change<Doc>): Promise<void>;
}

/** A job may be killed at any point, and the next run must finish its work. */
export interface Job {
  everyMinutes: number;
  /** Skip a run that starts while another is under way. */
  exclusive?: boolean;
  memory?: MemoryOption;
  run(ctx: ServerContext): Promise<void>;
}

/** How one kind of content plugs into reports and the console. Each method is safe to repeat. */
export interface Moderated {
  /** The staff-only copy kept with a report, or null if `reporterId` could never have seen the target. */
  capture(ctx: ServerContext, targetId: string, reporterId: string): Promise<ReportedContent | null>;
  /** Moves the content out of every document that clients can read. */
  hide(ctx: ServerContext, targetId: string): Promise<void>;
  /** Undoes `hide`. Content that its author has deleted stays deleted. */
  restore(ctx: ServerContext, targetId: string): Promise<void>;
}

/** All that a feature adds to the server. */
export interface Feature {
  calls?: { [Name in CallName]?: Callable<Name> };
  triggers?: Record<string, Trigger>;
  jobs?: Record<string, Job>;
  moderated?: Partial<Record<ReportTargetType, Moderated>>;
  /** Whether some document still needs an uploaded file. Files that none needs are swept. */
  usesMedia?: Partial<Record<MediaKind, (ctx: ServerContext, key: string) => Promise<boolean>>>;
  /** Erases what the feature holds of a deleted account. It is repeated until it has once run to its end. */
  erase?(ctx: ServerContext, uid: string): Promise<void>;
}
