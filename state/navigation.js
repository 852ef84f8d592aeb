import { observable } from '@legendapp/state';

import { session$ } from './session';

/** The `{ groupId, href }` that `openGroup` has requested and that is not shown yet, or null. */
export const groupDestination$ = observable(null);

session$.userId.onChange(() => groupDestination$.set(null));
