/** Where the service worker tells open tabs the subject of a notification that she tapped. */
export const TAP_CHANNEL = 'hair/notification-taps';
