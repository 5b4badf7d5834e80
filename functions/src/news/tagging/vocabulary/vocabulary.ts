/**
 * The words of one topic, each field a comma-separated list.
 *
 * A lower-case term also matches its inflections ("flood": floods, flooded), but never a shorter form ("earnings" is
 * not "earns"). A capitalised word is a name, and matches only itself with its capital.
 */
export interface Vocabulary {
  /** What publishers call the section, in a feed's categories or a link's path. */
  sections: string;
  /** Hardly ever used of anything else. */
  sure: string;
  /** Enough alone, unless another topic has as much. */
  likely: string;
  /** Names that are also everyday words: likely where the capital shows that it is the name, and else a hint. */
  doubleNames: string;
  /** Counts only beside other evidence. */
  hints: string;
}
