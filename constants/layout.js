import { Platform } from 'react-native';

/**
 * A style for a parent whose children take the size of their content along its main axis. Unlike
 * CSS, React Native gives all available space to a view that contains a growing child, such as a
 * ScrollView, unless its parent has `overflow: 'scroll'`. A View does not scroll on a phone.
 */
export const CONTENT_SIZED_CHILDREN = Platform.select({ native: { overflow: 'scroll' } });
