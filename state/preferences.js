import { observable } from '@legendapp/state';

import { session$ } from './session';

/**
 * The unsaved `{ memberId, weekdayRank, seen }` by group id. It outlives a change of group, which
 * discards the state of every screen, but not the session.
 */
export const preferenceDrafts$ = observable({});

session$.userId.onChange(() => preferenceDrafts$.set({}));
