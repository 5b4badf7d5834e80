.list {
  /* Out of the flow and contained, so that a change to a row lays out nothing beyond the list. */
  position: absolute;
  inset: 0;
  contain: strict;
  overflow: hidden auto;
  /* The list holds the reader's place by itself, since not every browser does. */
  overflow-anchor: none;
  will-change: scroll-position;
}

/* Otherwise its spinner costs work in every frame of a scroll, even out of sight. */
.list-footer {
  content-visibility: auto;
  contain-intrinsic-size: auto 96px;
}
