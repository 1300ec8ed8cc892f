import { createObservable } from '@hair/client';

/** Carries her email from signing in to resetting. As a param it would be in the address, and the browser's history. */
export const typedEmail = createObservable('');
