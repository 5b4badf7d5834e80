import { byPublication } from '@/domain/news/order';
import { HOUR_MS } from '@/domain/time';

import { type Headline, type Profile, similarity, toProfile } from './similarity';
import { type Term, TermIndex } from './termIndex';

/** The similarity at which headlines are of one event, while no more than `FEW_EVENTS` are open. */
const SAME_EVENT = 0.165;
const FEW_EVENTS = 200;
/** A match of this many times the threshold is beyond doubt. */
const SURE = 2;
/** A story that runs for weeks gets a new cluster this often, and so can break again. */
const LONGEST_EVENT_MS = 48 * HOUR_MS;
/** The headlines of a larger group get no second look. */
const SETTLED_SIZE = 30;
/** How many groups are compared in full with one that seeks a match, and how many headlines stand for each. */
const CANDIDATES = 8;
const SAMPLE_SIZE = 48;

/** The headlines of one event, in order of publication. It is never changed, only replaced. */
type Group<Item> = readonly Item[];

interface Match<Item> {
  group: Group<Item>;
  score: number;
}

function spanOf(a: Group<Headline>, b: Group<Headline>): number {
  const times = [a[0], a.at(-1), b[0], b.at(-1)].map((headline) => headline?.publishedAt ?? NaN);
  return Math.max(...times) - Math.min(...times);
}

/**
 * Groups headlines by event as they arrive. Each new one is joined to its nearest group, groups that have grown alike
 * merge, and the headlines around it get a second look, since an event's first reports were placed with the least to
 * go on. Every step looks at a bounded number of headlines, so the cost of one does not grow with the window.
 */
export class Clusterer<Item extends Headline> {
  private readonly index = new TermIndex<Item>();
  private readonly groupByItem = new Map<Item, Group<Item>>();
  private readonly groups = new Set<Group<Item>>();
  private profiles = new Map<Group<Item>, Profile<Term<Item>>>();

  /** Starts from `items`, in the order in which they were added, grouped as `groupKeyOf` says. */
  constructor(items: readonly Item[], groupKeyOf: (item: Item) => string) {
    const byKey = new Map(items.map((item) => [groupKeyOf(item), [] as Item[]]));
    for (const item of items) {
      this.index.add(item);
      byKey.get(groupKeyOf(item))?.push(item);
    }
    for (const members of byKey.values()) this.form(members);
  }

  events(): Group<Item>[] {
    return [...this.groups];
  }

  add(item: Item): void {
    this.index.add(item);
    this.form([item]);
  }

  remove(item: Item): void {
    this.index.remove(item);
    this.detach(item);
  }

  replace(earlier: Item, item: Item): void {
    this.index.add(item);
    this.form([...this.groupOf(earlier), item]);
    this.remove(earlier);
  }

  /** Finds the events of items just added or replaced, and returns every group that is different for it. */
  regroup(fresh: readonly Item[]): Group<Item>[] {
    // The surest joins come first, so that the doubtful ones are judged against fuller groups.
    for (const threshold of [SURE * this.threshold(), this.threshold()]) {
      const settled = new Set<Group<Item>>();
      for (const item of fresh)
        if (!settled.has(this.groupOf(item))) settled.add(this.grow(this.groupOf(item), threshold));
    }
    const affected = [...fresh];
    for (const item of this.groupsOf(fresh)
      .filter(({ length }) => length <= SETTLED_SIZE)
      .flat()) {
      const before = this.groupOf(item);
      if (this.reconsider(item)) affected.push(...before);
    }
    this.profiles = new Map();
    return this.groupsOf(affected);
  }

  /** The more events there are, the better the best match that is mere chance. */
  private threshold(): number {
    return SAME_EVENT * Math.max(1, Math.log(this.groups.size) / Math.log(FEW_EVENTS));
  }

  private grow(group: Group<Item>, threshold: number): Group<Item> {
    const match = this.nearest(this.profileOf(group), group);
    return match && match.score >= threshold ? this.grow(this.form([...group, ...match.group]), threshold) : group;
  }

  /** Moves an item that fits another group better, or no longer fits its own. What was announced as breaking stays. */
  private reconsider(item: Item): boolean {
    const group = this.groupOf(item);
    if (group.length === 1 || item.breaking) return false;
    const alone = this.describe([item]);
    const fit = similarity(alone, this.describe(group.filter((other) => other !== item)));
    if (fit >= SURE * this.threshold()) return false;
    const match = this.nearest(alone, group);
    const better = match && match.score >= this.threshold() && match.score > fit ? match.group : null;
    if (!better && fit >= this.threshold()) return false;
    this.detach(item);
    this.form([...(better ?? []), item]);
    return true;
  }

  private nearest(profile: Profile<Term<Item>>, own: Group<Item>): Match<Item> | undefined {
    const hints = new Map<Group<Item>, number>();
    this.index.probe(profile.centroid, (item, strength) => {
      const group = this.groupOf(item);
      if (group !== own) hints.set(group, (hints.get(group) ?? 0) + strength / Math.sqrt(group.length));
    });
    return [...hints]
      .filter(([group]) => spanOf(own, group) <= LONGEST_EVENT_MS)
      .sort((a, b) => b[1] - a[1])
      .slice(0, CANDIDATES)
      .map(([group]) => ({ group, score: similarity(profile, this.profileOf(group)) }))
      .sort((a, b) => b.score - a.score)[0];
  }

  private profileOf(group: Group<Item>): Profile<Term<Item>> {
    const profile = this.profiles.get(group) ?? this.describe(group);
    this.profiles.set(group, profile);
    return profile;
  }

  private describe(items: readonly Item[]): Profile<Term<Item>> {
    const step = Math.ceil(items.length / SAMPLE_SIZE);
    const sample = items.filter((_, i) => i % step === 0);
    return toProfile(sample, this.index.centroidOf(sample));
  }

  private groupOf(item: Item): Group<Item> {
    return this.groupByItem.get(item) ?? [];
  }

  private groupsOf(items: readonly Item[]): Group<Item>[] {
    return [...new Set(items.map((item) => this.groupOf(item)))];
  }

  /** Makes one group of `members`, in place of those that they were in. */
  private form(members: Item[]): Group<Item> {
    for (const item of members.sort(byPublication)) {
      this.groups.delete(this.groupOf(item));
      this.groupByItem.set(item, members);
    }
    if (members.length > 0) this.groups.add(members);
    return members;
  }

  private detach(item: Item): void {
    const group = this.groupOf(item);
    this.groups.delete(group);
    this.groupByItem.delete(item);
    this.form(group.filter((other) => other !== item));
  }
}
