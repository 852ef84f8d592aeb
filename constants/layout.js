/**
 * A style for a row whose children take the width of their content. Unlike CSS, React Native gives
 * the row's whole width to a child that contains growing views, such as a SegmentedControl, unless
 * the row has `overflow: 'scroll'`. A View does not scroll on a phone.
 */
export const CONTENT_SIZED_CHILDREN = { overflow: 'scroll' };
