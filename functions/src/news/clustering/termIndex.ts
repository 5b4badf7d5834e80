import type { TermWeights } from './similarity';
import { termsOf } from './terms';

const PROBED_TERMS = 16;
const PROBED_ITEMS = 30;

/** An inverted index of headlines, which also knows how rare each term is among them. */
export class TermIndex<Item extends { title: string }> {
  private readonly terms = new Map<Item, string[]>();
  private readonly postings = new Map<string, Item[]>();
  private readonly vectors = new Map<Item, TermWeights>();

  add(item: Item): void {
    const terms = termsOf(item.title);
    this.terms.set(item, terms);
    for (const term of terms) {
      const items = this.postings.get(term);
      if (items) items.push(item);
      else this.postings.set(term, [item]);
    }
    this.vectors.clear();
  }

  remove(item: Item): void {
    for (const term of this.terms.get(item) ?? []) {
      const items = this.itemsWith(term);
      items.splice(items.indexOf(item), 1);
      if (items.length === 0) this.postings.delete(term);
    }
    this.terms.delete(item);
    this.vectors.clear();
  }

  /** The item's terms, weighted by their rarity at this moment, scaled to length 1. */
  vectorOf(item: Item): TermWeights {
    const known = this.vectors.get(item);
    if (known) return known;
    const weights = (this.terms.get(item) ?? []).map((term) => [term, this.rarity(term)] as const);
    const length = Math.hypot(...weights.map(([, weight]) => weight));
    const vector = new Map(weights.map(([term, weight]) => [term, weight / length]));
    this.vectors.set(item, vector);
    return vector;
  }

  /** Visits the newest items that have the heaviest of `weights`. The work does not grow with the index. */
  probe(weights: TermWeights, visit: (item: Item, strength: number) => void): void {
    const heaviest = [...weights]
      .filter(([term]) => this.itemsWith(term).length > 1)
      .sort(([, a], [, b]) => b - a)
      .slice(0, PROBED_TERMS);
    for (const [term, weight] of heaviest) {
      const strength = weight * this.rarity(term);
      for (const item of this.itemsWith(term).slice(-PROBED_ITEMS)) visit(item, strength);
    }
  }

  private itemsWith(term: string): Item[] {
    return this.postings.get(term) ?? [];
  }

  private rarity(term: string): number {
    return Math.log((this.terms.size + 2000) / (this.itemsWith(term).length + 3));
  }
}
