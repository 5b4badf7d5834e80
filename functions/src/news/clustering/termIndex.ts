import { isEveryday, termsOf } from './terms';

const PROBED_TERMS = 16;
const PROBED_ITEMS = 30;
/** Rarity starts as if every term had been used this often in this many headlines, so a near-empty index is sane. */
const PRIOR_USES = 3;
const PRIOR_HEADLINES = 1000;
const EVERYDAY_WEIGHT = 0.75;

export interface Term<Item> {
  text: string;
  everyday: boolean;
  /** Those that have it, oldest first. */
  items: Item[];
}

export type TermWeights<Item> = ReadonlyMap<Term<Item>, number>;

/** An inverted index of headlines, which also knows how rare each term is among them. */
export class TermIndex<Item extends { title: string }> {
  private readonly vocabulary = new Map<string, Term<Item>>();
  private readonly termsByItem = new Map<Item, Term<Item>[]>();

  add(item: Item): void {
    const terms = termsOf(item.title).map(
      (text): Term<Item> => this.vocabulary.get(text) ?? { text, everyday: isEveryday(text), items: [] },
    );
    this.termsByItem.set(item, terms);
    for (const term of terms) {
      this.vocabulary.set(term.text, term);
      term.items.push(item);
    }
  }

  remove(item: Item): void {
    for (const { text, items } of this.termsByItem.get(item) ?? []) {
      items.splice(items.indexOf(item), 1);
      if (items.length === 0) this.vocabulary.delete(text);
    }
    this.termsByItem.delete(item);
  }

  /** The mean of the items' vectors. Each weighs its terms by their rarity now, and has length 1 but for everyday ones. */
  centroidOf(items: readonly Item[]): TermWeights<Item> {
    const centroid = new Map<Term<Item>, number>();
    for (const item of items) {
      const terms = this.termsByItem.get(item) ?? [];
      const length = Math.sqrt(terms.reduce((sum, term) => sum + this.rarity(term) ** 2, 0));
      for (const term of terms) {
        const weight = (term.everyday ? EVERYDAY_WEIGHT : 1) * (this.rarity(term) / length);
        centroid.set(term, (centroid.get(term) ?? 0) + weight / items.length);
      }
    }
    return centroid;
  }

  /** Visits the newest items that have the heaviest of `weights`. The work does not grow with the index. */
  probe(weights: TermWeights<Item>, visit: (item: Item, strength: number) => void): void {
    const heaviest = [...weights]
      .filter(([term]) => term.items.length > 1)
      .sort((a, b) => b[1] - a[1])
      .slice(0, PROBED_TERMS);
    for (const [term, weight] of heaviest) {
      const strength = weight * this.rarity(term);
      for (const item of term.items.slice(-PROBED_ITEMS)) visit(item, strength);
    }
  }

  private rarity(term: Term<Item>): number {
    return Math.log((this.termsByItem.size + PRIOR_HEADLINES) / (term.items.length + PRIOR_USES));
  }
}
