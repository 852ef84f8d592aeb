import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins conditional class names. Of two classes that set the same property, the later one wins. */
export const mergeClassNames = (...classNames) => twMerge(clsx(classNames));
